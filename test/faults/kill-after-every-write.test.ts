import type { Settings } from '@/domain/settings/settings';

import { chooseReactionClip, retargetTake, skipCaptureTime } from './support/app-actions';
import { listTakes, listViolations } from './support/invariants';
import { watchCapturedFiles } from './support/watch-captured-files';
import { DRIVE_SETTINGS } from '../fakes/fake-storage';
import { createVideoFile } from '../fakes/media/media-descriptor';
import { PHONES } from '../fakes/phones/phones';
import { twoStandingScene } from '../fakes/scenes';
import {
  finishProcessing,
  launchRecorder,
  type RecorderApp,
} from '../support/workflows/launch-recorder';
import { killProcess, type LaunchOptions } from '../support/workflows/launch-workflows';

interface Scenario {
  options?: LaunchOptions;
  prepareApp?: (app: RecorderApp) => Promise<unknown>;
  /** It must not await the app's promises, which never settle after the kill. */
  runFlow: (app: RecorderApp, takeId: string) => Promise<void> | void;
  isDeletion?: boolean;
}

/** Records 11 s, which is long enough to be charged, in three fragments. */
async function captureTake({ recorder, cameraSession }: RecorderApp) {
  recorder.pressShutter();
  // The camera then stops with the take, so that no later frame has to be simulated.
  cameraSession.setVisible(false);
  await jest.advanceTimersByTimeAsync(800);
  await skipCaptureTime(5000);
  await skipCaptureTime(5000);
  if (recorder.state.getState().phase === 'recording') recorder.pressShutter();
}

async function addFinishedTake(app: RecorderApp) {
  await captureTake(app);
  await finishProcessing();
}

async function runWithKill(scenario: Scenario, writeCount: number) {
  const firstApp = await launchRecorder({ scene: twoStandingScene, ...scenario.options });
  const listCapturedFiles = watchCapturedFiles(firstApp.services.disk);
  firstApp.services.storage.connectDrive();
  await jest.advanceTimersByTimeAsync(0);
  await scenario.prepareApp?.(firstApp);

  const { process } = firstApp.services;
  const [takeId = ''] = firstApp.getTakeIds();
  process.killAfterWrites(writeCount);
  await scenario.runFlow(firstApp, takeId);
  await finishProcessing();
  const wasKilled = !process.isAlive();

  const services = killProcess(firstApp.services);
  services.storage.connectDrive();
  const app = await launchRecorder({ services });
  app.cameraSession.setVisible(false);
  await finishProcessing();
  const violations = listViolations(app, listCapturedFiles(), scenario.isDeletion ? [takeId] : []);
  expect(violations.map((violation) => `${process.writeLog.at(-1)}: ${violation}`)).toEqual([]);
  return { wasKilled, takes: listTakes(app) };
}

/** Runs the flow once for each of its writes, and resolves with the takes after each relaunch. */
async function expectRecoveryAfterEveryWrite(scenario: Scenario) {
  const results = [await runWithKill(scenario, 0)];
  while (results.at(-1)!.wasKilled) results.push(await runWithKill(scenario, results.length));
  expect(results.length).toBeGreaterThan(3);
  return results.flatMap(({ takes }) => takes);
}

describe('after a kill at any write', () => {
  it('a Follow take has its vertical and one charge', async () => {
    const takes = await expectRecoveryAfterEveryWrite({ runFlow: captureTake });

    for (const { verticalStatus, followCounted, capturedDurationMs } of takes) {
      expect(verticalStatus).toBe('ready');
      expect(followCounted).toBe(capturedDurationMs >= 10_000);
    }
  });

  it.each<[string, Partial<Settings>, LaunchOptions?]>([
    ['Follow on a drive', DRIVE_SETTINGS, { isPro: false }],
    ['Follow on Android', {}, { isPro: false, phone: PHONES.android }],
    ['Video', { mode: 'video' }, {}],
    ['Vlog', { mode: 'vlog' }, {}],
    ['Cinematic', { mode: 'cinematic' }, {}],
    ['Slow-mo', { mode: 'slowmo' }, {}],
    ['Timelapse', { mode: 'timelapse' }, {}],
    ['Timelapse on Android', { mode: 'timelapse' }, { phone: PHONES.android }],
    ['Dual', { mode: 'dual' }, {}],
    ['Dual on a drive', { mode: 'dual', ...DRIVE_SETTINGS }, {}],
    ['Photo with RAW', { mode: 'photo', isRawPhoto: true }, {}],
  ])('a take in %s is recovered', async (_description, settings, options) => {
    await expectRecoveryAfterEveryWrite({
      options: { isPro: true, settings, ...options },
      runFlow: captureTake,
    });
  });

  it('a take in Reaction is recovered', async () => {
    await expectRecoveryAfterEveryWrite({
      options: { settings: { mode: 'reaction' } },
      prepareApp: chooseReactionClip,
      runFlow: captureTake,
    });
  });

  it('an imported video is recovered', async () => {
    await expectRecoveryAfterEveryWrite({
      runFlow(app) {
        app.services.videoPicker.setNextVideo(createVideoFile({ scene: twoStandingScene }));
        void app.importVideo();
      },
    });
  });

  it('a retargeted take has a vertical under its first charge', async () => {
    const takes = await expectRecoveryAfterEveryWrite({
      prepareApp: addFinishedTake,
      runFlow(app, takeId) {
        app.services.clock.setTimeMs(app.services.clock.getTimeMs() + 24 * 3_600_000);
        void retargetTake(app, takeId);
      },
    });

    for (const take of takes) {
      expect(take).toMatchObject({ verticalStatus: 'ready', followCounted: true });
    }
  });

  it('a vertical is marked as saved only when the photo library has it', async () => {
    await expectRecoveryAfterEveryWrite({
      prepareApp: addFinishedTake,
      runFlow: (app, takeId) => void app.takeActions.saveToPhotoLibrary(takeId, 'vertical'),
    });
  });

  it.each([
    ['on the phone', {}],
    ['on a drive', DRIVE_SETTINGS],
  ])('a deleted take %s is either whole or gone', async (_description, settings) => {
    await expectRecoveryAfterEveryWrite({
      options: { settings },
      prepareApp: addFinishedTake,
      runFlow: (app, takeId) => void app.takeActions.deleteTakes([takeId]),
      isDeletion: true,
    });
  });
});
