import type { CaptureMode, StorageDestination } from '@/domain/take/take';
import { updateSettings } from '@/store/settings';

import { chooseReactionClip, oneStandingScene, retargetTake, skipCaptureTime } from './app-actions';
import type { MemoryDatabases } from './memory-databases';
import { FAKE_DRIVE } from '../../fakes/fake-storage';
import { launchRecorder, type RecorderApp } from '../../support/workflows/launch-recorder';
import { killProcess } from '../../support/workflows/launch-workflows';

/** What the user expects of the app, derived from the actions alone. */
export interface Model {
  mode: CaptureMode;
  destination: StorageDestination;
  isRecording: boolean;
  isDriveConnected: boolean;
  hasOwnedPro: boolean;
  deletedTakeIds: string[];
}

export interface Simulation {
  app: RecorderApp;
  model: Model;
  databases: MemoryDatabases;
}

/** Random values, of which each action uses those that it needs. */
export interface ActionInput {
  mode: CaptureMode;
  destination: StorageDestination;
  takeIndex: number;
  writeCount: number;
}

/** An action must not await the app's promises, which never settle after a kill. */
type Action = (simulation: Simulation, input: ActionInput) => Promise<void> | void;

function isRecordingToDrive({ destination, mode }: Model): boolean {
  return destination === 'external' && mode !== 'photo' && mode !== 'timelapse';
}

export function applySettings({ app, model: { mode, destination } }: Simulation): void {
  updateSettings(app.store, { mode, destination, driveBookmark: FAKE_DRIVE.bookmark });
  if (mode === 'reaction') void chooseReactionClip(app);
}

export async function relaunchApp(simulation: Simulation): Promise<void> {
  const services = killProcess(simulation.app.services);
  services.setScene(oneStandingScene);
  simulation.databases.attachTo(services);
  if (simulation.model.isDriveConnected) services.storage.connectDrive();
  simulation.app = await launchRecorder({ services });
  simulation.model.isRecording = false;
  applySettings(simulation);
  await jest.advanceTimersByTimeAsync(0);
}

function pressShutter({ app, model }: Simulation): void {
  const hasDestination = model.isDriveConnected || !isRecordingToDrive(model);
  model.isRecording = !model.isRecording && hasDestination && model.mode !== 'photo';
  app.recorder.pressShutter();
}

/** Leaves a take running that is long enough to be charged. */
async function extendTake(simulation: Simulation): Promise<void> {
  if (!simulation.model.isRecording) pressShutter(simulation);
  await jest.advanceTimersByTimeAsync(600);
  await skipCaptureTime(10_000);
}

function createTakeAction(runAction: (simulation: Simulation, takeId: string) => unknown): Action {
  return (simulation, { takeIndex }) => {
    const takeIds = simulation.app.getTakeIds().sort().reverse();
    const takeId = takeIds[takeIndex % takeIds.length];
    if (takeId) void runAction(simulation, takeId);
  };
}

export const ACTIONS = {
  pressShutter,
  extendTake,
  async recordTake(simulation) {
    await extendTake(simulation);
    if (simulation.model.isRecording) pressShutter(simulation);
  },
  waitForRender: () => jest.advanceTimersByTimeAsync(1000),
  changeSettings(simulation, { mode, destination }) {
    if (simulation.model.isRecording) return;
    Object.assign(simulation.model, { mode, destination });
    applySettings(simulation);
  },
  relaunchApp,
  scheduleKill: ({ app }, { writeCount }) => app.services.process.killAfterWrites(writeCount),
  toggleDrive({ app, model }) {
    model.isDriveConnected = !model.isDriveConnected;
    model.isRecording &&= !isRecordingToDrive(model);
    if (model.isDriveConnected) app.services.storage.connectDrive();
    else app.services.storage.disconnectDrive();
  },
  failWriter({ app, model }) {
    model.isRecording = false;
    app.services.camera.failWriter();
  },
  failRender: ({ app }) => app.services.mediaProcessor.failNextRender('ERR_PROCESSING_FAILED'),
  passMidnight({ app }) {
    const { clock } = app.services;
    clock.setTimeMs(new Date(clock.getTimeMs()).setHours(24, 0, 0, 0));
  },
  buyPro({ app, model }) {
    model.hasOwnedPro = true;
    app.services.purchases.setOwnership('purchase');
  },
  revokePro: ({ app }) => app.services.purchases.setOwnership('not_owned'),
  requestVertical: createTakeAction(({ app }, takeId) => app.processing.requestVertical(takeId)),
  cancelVertical: createTakeAction(({ app }, takeId) => app.processing.cancelVertical(takeId)),
  retryTake: createTakeAction(({ app }, takeId) => app.processing.retryTake(takeId)),
  retargetTake: createTakeAction(
    ({ app }, takeId) => app.getTake(takeId)?.hasFollowedVertical && retargetTake(app, takeId),
  ),
  saveVertical: createTakeAction(({ app }, takeId) =>
    app.takeActions.saveToPhotoLibrary(takeId, 'vertical'),
  ),
  deleteTake: createTakeAction(({ app, model }, takeId) => {
    if (takeId !== app.recorder.state.getState().takeId) model.deletedTakeIds.push(takeId);
    return app.takeActions.deleteTakes([takeId]);
  }),
} satisfies Record<string, Action>;

export type ActionName = keyof typeof ACTIONS;
