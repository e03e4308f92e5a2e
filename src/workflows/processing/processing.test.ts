import { createVideoFile } from '../../../test/fakes/media/media-descriptor';
import { PHONES } from '../../../test/fakes/phones/phones';
import { finishProcessing, launchRecorder } from '../../../test/support/workflows/launch-recorder';
import { readVideo } from '../../../test/support/workflows/read-media';

it('makes a 1080x1920 vertical as long as the Follow take', async () => {
  const app = await launchRecorder();

  const takeId = await app.recordTake(15_000);

  const uri = await app.takeActions.getTakeUri(app.getTake(takeId)!, 'vertical');
  expect(readVideo(app.services, uri)).toMatchObject({
    width: 1080,
    height: 1920,
    durationMs: 15_000,
  });
});

it('logs each stage of an ordinary take, which has no analysis', async () => {
  const app = await launchRecorder();

  await app.recordTake(3000);

  const stages = app.diagnosticsLog.getEntries().stageTimings.map(({ stage }) => stage);
  expect(stages.join(' ')).toBe('inspect thumbnail publish plan charge render verify finish');
});

it('analyzes the file when nothing was detected while recording', async () => {
  const app = await launchRecorder({ phone: PHONES.android });

  const takeId = await app.recordTake(3000);

  expect(app.services.mediaProcessor.analyses).toHaveLength(1);
  expect(app.getTake(takeId)?.hasFollowedVertical).toBe(true);
});

it.each([
  ['an upright take', { orientation: 'portrait' }],
  ['a Video take', { settings: { mode: 'video' } }],
] as const)('makes no vertical for %s', async (_description, options) => {
  const app = await launchRecorder(options);

  const takeId = await app.recordTake(3000);

  expect(app.getTake(takeId)).toMatchObject({ status: 'ready', verticalStatus: 'none' });
});

it('makes the vertical of a Video take on request', async () => {
  const app = await launchRecorder({ settings: { mode: 'video' } });
  const takeId = await app.recordTake(3000);

  await app.processing.requestVertical(takeId);
  await finishProcessing();

  expect(app.getTake(takeId)).toMatchObject({ status: 'ready', verticalStatus: 'ready' });
});

it('publishes the crop path before the vertical exists', async () => {
  const app = await launchRecorder();

  const takeId = await app.recordUntilRendering(3000);

  expect(app.getTake(takeId)?.verticalPath).toBeNull();
  expect(app.processing.state.getState().cropPathRevisionByTakeId[takeId]).toBe(1);
  expect(await app.processing.loadCropPath(takeId)).not.toBeNull();
});

it('reports the progress of the render', async () => {
  const app = await launchRecorder();

  const takeId = await app.recordUntilRendering(3000);

  expect(app.processing.state.getState().progressByTakeId[takeId]).toBe(0.5);
});

it('finishes a take whose thumbnail fails', async () => {
  const app = await launchRecorder();
  jest.spyOn(app.services.mediaProcessor, 'createThumbnail').mockRejectedValue(new Error('failed'));

  const takeId = await app.recordTake(3000);

  expect(app.getTake(takeId)).toMatchObject({ status: 'ready', verticalStatus: 'ready' });
});

it('reports the space that a render needs', async () => {
  const app = await launchRecorder();
  const takeId = await app.startRecording(10_000);

  app.services.storage.setFreeBytes(10_000_000);
  await app.stopRecording();

  expect(app.getTake(takeId)?.errorMessage).toBe('Not enough storage. Free up 72 MB, then retry.');
});

it('counts the retimed video in the space that slow motion needs', async () => {
  const app = await launchRecorder({ settings: { mode: 'slowmo' } });
  const { mediaProcessor } = app.services;
  const inspectMedia = mediaProcessor.inspectMedia.bind(mediaProcessor);
  mediaProcessor.inspectMedia = async (uri) => ({
    ...(await inspectMedia(uri)),
    sizeBytes: 100_000_000,
  });
  const takeId = await app.startRecording(10_000);

  app.services.storage.setFreeBytes(10_000_000);
  await app.stopRecording();

  expect(app.getTake(takeId)?.errorMessage).toBe('Not enough storage. Free up 240 MB, then retry.');
});

it('keeps the old vertical when the new one is truncated', async () => {
  const app = await launchRecorder();
  const { mediaProcessor, disk, files } = app.services;
  const takeId = await app.recordTake(3000);
  jest.spyOn(mediaProcessor, 'renderVideo').mockImplementation((_jobId, _plan, outputUri) => {
    disk.writeFile(outputUri, createVideoFile({ width: 1080, height: 1920, durationMs: 1000 }));
    return Promise.resolve();
  });

  await app.processing.requestVertical(takeId);
  await finishProcessing();

  const take = app.getTake(takeId)!;
  expect(take.verticalStatus).toBe('failed');
  expect(readVideo(app.services, files.getUri(take.verticalPath!)).durationMs).toBe(3000);
});

it('makes the vertical of a failed take on retry', async () => {
  const app = await launchRecorder();
  app.services.mediaProcessor.failNextRender('ERR_PROCESSING_FAILED');
  const takeId = await app.recordTake(3000);
  expect(app.getTake(takeId)?.status).toBe('failed');

  await app.processing.retryTake(takeId);
  await finishProcessing();

  expect(app.getTake(takeId)).toMatchObject({ verticalStatus: 'ready', errorMessage: null });
});

it('leaves only the original after a cancelled render', async () => {
  const app = await launchRecorder();
  const takeId = await app.recordUntilRendering(3000);

  void app.processing.cancelVertical(takeId);
  await finishProcessing();

  expect(app.getTake(takeId)).toMatchObject({ status: 'ready', verticalStatus: 'none' });
  expect(await app.listTakeFiles(takeId)).not.toContain('work');
});
