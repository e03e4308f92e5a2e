import fc from 'fast-check';

import { MODES } from '@/domain/modes/modes';
import type { CaptureMode } from '@/domain/take/take';

import { oneStandingScene } from './support/app-actions';
import { type FaultName, FAULTS } from './support/faults';
import { listQuotaViolations, listTakes, listViolations } from './support/invariants';
import { createMemoryDatabases } from './support/memory-databases';
import {
  type ActionInput,
  type ActionName,
  ACTIONS,
  applySettings,
  relaunchApp,
  type Simulation,
} from './support/simulation';
import { watchCapturedFiles } from './support/watch-captured-files';
import { createFakeServices } from '../fakes/create-fake-services';
import { PHONES } from '../fakes/phones/phones';
import { launchRecorder, type RecorderApp } from '../support/workflows/launch-recorder';

const SEED = 1;
const SEQUENCE_COUNT = 1000;
/** The fake camera checks its limits at this interval. */
const STEP_MS = 100;

// The whole property is one test, which a loaded machine slows down several times.
jest.setTimeout(900_000);

interface Step extends ActionInput {
  actionName: ActionName;
  /** Begins at the same instant as the action ends. */
  faultName: FaultName | null;
}

const settingsArbitraries = {
  mode: fc.oneof(
    fc.constant<CaptureMode>('follow'),
    fc.constantFrom(...(Object.keys(MODES) as CaptureMode[])),
  ),
  destination: fc.constantFrom('internal', 'external'),
};

const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  ...settingsArbitraries,
  actionName: fc.oneof(
    { weight: 1, arbitrary: fc.constantFrom<ActionName>('recordTake', 'extendTake') },
    { weight: 3, arbitrary: fc.constantFrom(...(Object.keys(ACTIONS) as ActionName[])) },
  ),
  faultName: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: fc.constantFrom(...(Object.keys(FAULTS) as FaultName[])) },
  ),
  takeIndex: fc.nat(2),
  writeCount: fc.nat(40),
});

const sequenceArbitrary = fc.record({
  ...settingsArbitraries,
  phoneName: fc.constantFrom('pro', 'android'),
  steps: fc.array(stepArbitrary, { minLength: 1, maxLength: 12, size: 'max' }),
});

type Sequence = typeof sequenceArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

async function runFault({ app, model }: Simulation, faultName: FaultName) {
  model.isRecording = false;
  FAULTS[faultName](app.services, true);
  await jest.advanceTimersByTimeAsync(STEP_MS);
  FAULTS[faultName](app.services, false);
  await app.storageMonitor.refreshStatus();
}

async function runStep(simulation: Simulation, step: Step) {
  await ACTIONS[step.actionName](simulation, step);
  if (step.faultName) await runFault(simulation, step.faultName);
  await jest.advanceTimersByTimeAsync(STEP_MS);
  if (!simulation.app.services.process.isAlive()) await relaunchApp(simulation);

  const { app, model } = simulation;
  expect(app.recorder.state.getState().phase).toBe(model.isRecording ? 'recording' : 'idle');
  expect(listQuotaViolations(app)).toEqual([]);
}

/** Stops any take, connects the drive and retries each failure that the steps can have caused. */
async function finishAllWork({ app, model }: Simulation, maxRetryCount: number) {
  app.services.process.killAfterWrites(Infinity);
  app.services.storage.connectDrive();
  if (model.isRecording) app.recorder.pressShutter();
  app.cameraSession.setVisible(false);

  for (let retryCount = 0; retryCount <= maxRetryCount; retryCount++) {
    await jest.advanceTimersByTimeAsync(60_000);
    const failedTakes = listTakes(app).filter(({ status }) => status === 'failed');
    if (failedTakes.length === 0) return;
    for (const { id } of failedTakes) void app.processing.retryTake(id);
  }
}

function listUnchargedVerticals(app: RecorderApp) {
  return listTakes(app).filter(
    (take) => take.hasFollowedVertical && take.capturedDurationMs >= 10_000 && !take.followCounted,
  );
}

async function runSequence({ phoneName, mode, destination, steps }: Sequence) {
  jest.useFakeTimers();
  const services = createFakeServices({ phone: PHONES[phoneName], scene: oneStandingScene });
  const listCapturedFiles = watchCapturedFiles(services.disk);
  const databases = createMemoryDatabases();
  databases.attachTo(services);
  services.storage.connectDrive();
  const simulation: Simulation = {
    app: await launchRecorder({ services }),
    databases,
    model: {
      mode,
      destination,
      isRecording: false,
      isDriveConnected: true,
      hasOwnedPro: false,
      deletedTakeIds: [],
    },
  };
  applySettings(simulation);
  await jest.advanceTimersByTimeAsync(0);

  for (const step of steps) await runStep(simulation, step);
  await finishAllWork(simulation, steps.length);

  const { app, model } = simulation;
  expect(listViolations(app, listCapturedFiles(), model.deletedTakeIds)).toEqual([]);
  if (!model.hasOwnedPro) expect(listUnchargedVerticals(app)).toEqual([]);
  app.services.process.kill();
  databases.close();
}

it('keeps every take and charges each at most once in 1,000 random sequences', async () => {
  await fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), {
    seed: SEED,
    numRuns: SEQUENCE_COUNT,
    includeErrorInReport: true,
  });
});
