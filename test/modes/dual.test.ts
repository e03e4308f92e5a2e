import { getCenterX } from '@/domain/tracking/box-geometry';

import { DRIVE_DIRECTORY_URI } from '../fakes/fake-disk';
import { DRIVE_SETTINGS, isOnDrive } from '../fakes/fake-storage';
import { sampleKeyframes } from '../fakes/media/sample-keyframes';
import {
  finishProcessing,
  launchRecorder,
  type RecorderApp,
  relaunchRecorder,
} from '../support/workflows/launch-recorder';
import { readSavedVideo } from '../support/workflows/read-media';

function getInsetCenterX({ services }: RecorderApp, tMs: number) {
  const { keyframeValues } = readSavedVideo(services).plan!.layers[1]!;
  return getCenterX(sampleKeyframes(keyframeValues, tMs).destinationRect);
}

it('replays a move of the inset after a kill', async () => {
  const app = await launchRecorder({ isPro: true, settings: { mode: 'dual' } });
  await app.startRecording(2000);
  app.inset.moveInset({ x: 0.7, y: 0.5 });
  await jest.advanceTimersByTimeAsync(3000);

  const relaunchedApp = await relaunchRecorder(app);
  await finishProcessing();

  expect(getInsetCenterX(relaunchedApp, 1900)).toBeCloseTo(0.2);
  expect(getInsetCenterX(relaunchedApp, 2100)).toBeCloseTo(0.7);
});

describe('with a drive as the destination', () => {
  async function recordToDrive() {
    const app = await launchRecorder({
      isPro: true,
      settings: { mode: 'dual', ...DRIVE_SETTINGS },
    });
    app.services.storage.connectDrive();
    await jest.advanceTimersByTimeAsync(0);
    return { app, takeId: await app.recordTake(3000) };
  }

  it('combines the two recordings from the drive', async () => {
    const { app, takeId } = await recordToDrive();

    const { layers } = app.services.mediaProcessor.renderPlans[0]!;
    expect(layers.map(({ sourceUri }) => isOnDrive(sourceUri))).toEqual([true, true]);
    expect(app.getTake(takeId)?.status).toBe('ready');
  });

  it('deletes both recordings with the take', async () => {
    const { app, takeId } = await recordToDrive();

    await app.takeActions.deleteTakes([takeId]);

    expect(app.services.disk.listUris(DRIVE_DIRECTORY_URI)).toEqual([]);
  });
});
