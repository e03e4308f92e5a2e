import { updateSettings } from '@/store/settings';

import { DRIVE_SETTINGS, isOnDrive } from '../fakes/fake-storage';
import { createVideoFile } from '../fakes/media/media-descriptor';
import { sampleKeyframes } from '../fakes/media/sample-keyframes';
import {
  finishProcessing,
  launchRecorder,
  type RecorderApp,
  relaunchRecorder,
} from '../support/workflows/launch-recorder';
import { readSavedVideo } from '../support/workflows/read-media';

async function chooseClip(app: RecorderApp, bytes: Uint8Array) {
  app.services.videoPicker.setNextVideo(bytes);
  await app.reactionClips.chooseClip();
  await jest.advanceTimersByTimeAsync(0);
}

async function launchWithClip(bytes = createVideoFile()) {
  const app = await launchRecorder({ settings: { mode: 'reaction' } });
  await chooseClip(app, bytes);
  return app;
}

function listClipFiles({ services }: RecorderApp) {
  return services.files.listDirectory('takes/reaction-clips');
}

it('films with the front camera', async () => {
  const { services } = await launchWithClip();

  expect(services.camera.getConfiguration()?.primarySource.lensId).toBe('front');
});

it('opens the picker instead of recording with no clip', async () => {
  const app = await launchRecorder({ settings: { mode: 'reaction' } });
  app.services.videoPicker.setNextVideo(createVideoFile());

  app.recorder.pressShutter();
  await finishProcessing();

  expect(app.getTakeIds()).toEqual([]);
  expect(await listClipFiles(app)).toHaveLength(1);
});

it('keeps the current clip when the new one is unreadable', async () => {
  const app = await launchWithClip();
  const clipFiles = await listClipFiles(app);

  await chooseClip(app, new Uint8Array([1, 2, 3]));

  expect(app.getMessages()).toEqual(['Couldn’t open that video. Try another.']);
  expect(await listClipFiles(app)).toEqual(clipFiles);
});

it('mixes in the sound of a clip that played on headphones', async () => {
  const app = await launchWithClip();
  app.services.camera.connectAudioInput({ id: 'headset', name: 'Headset', kind: 'wired' });

  await app.recordTake(3000);

  expect(readSavedVideo(app.services).plan?.audioSources).toHaveLength(2);
});

it('does not repeat the sound of a clip that the microphone heard', async () => {
  const app = await launchWithClip();

  await app.recordTake(3000);

  expect(readSavedVideo(app.services).plan?.audioSources).toHaveLength(1);
});

it('continues after the clip ends', async () => {
  const app = await launchWithClip(createVideoFile({ durationMs: 1000 }));

  await app.recordTake(3000);

  expect(readSavedVideo(app.services).durationMs).toBe(3000);
});

it('shows the whole of a square clip', async () => {
  const app = await launchWithClip(createVideoFile({ width: 1080, height: 1080 }));

  await app.recordTake(3000);

  const { keyframeValues } = readSavedVideo(app.services).plan!.layers[0]!;
  expect(sampleKeyframes(keyframeValues, 0)).toMatchObject({
    sourceRect: { width: 1, height: 1 },
    destinationRect: { width: 0.5625, height: 1 },
  });
});

it('combines a recording on the drive with the clip on the phone', async () => {
  const app = await launchWithClip();
  app.services.storage.connectDrive();
  updateSettings(app.store, DRIVE_SETTINGS);
  await jest.advanceTimersByTimeAsync(0);

  const takeId = await app.recordTake(3000);

  const { layers } = app.services.mediaProcessor.renderPlans[0]!;
  expect(layers.map(({ sourceUri }) => isOnDrive(sourceUri))).toEqual([false, true]);
  expect(app.getTake(takeId)?.status).toBe('ready');
});

it('keeps a replaced clip for the retry of a failed take', async () => {
  const app = await launchWithClip();
  app.services.mediaProcessor.failNextRender('ERR_PROCESSING_FAILED');
  const takeId = await app.recordTake(3000);
  await chooseClip(app, createVideoFile());

  await app.processing.retryTake(takeId);
  await finishProcessing();

  expect(app.getTake(takeId)?.status).toBe('ready');
});

it('deletes the clip of a finished take at the next launch', async () => {
  const app = await launchWithClip();
  await app.recordTake(3000);

  expect(await listClipFiles(await relaunchRecorder(app))).toEqual([]);
});
