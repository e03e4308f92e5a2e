import {
  encodeDescriptor,
  registerScene,
  type VideoDescriptor,
} from '../../../test/fakes/media/media-descriptor';
import { oneWalkerScene } from '../../../test/fakes/scenes';
import {
  finishProcessing,
  launchRecorder,
  relaunchRecorder,
} from '../../../test/support/workflows/launch-recorder';

function encodeVideo(overrides: Partial<VideoDescriptor> = {}) {
  return encodeDescriptor({
    type: 'video',
    durationMs: 12_000,
    width: 1920,
    height: 1080,
    fps: 30,
    codec: 'h264',
    colorProfile: 'sdr',
    logGamut: null,
    hasAudio: true,
    shots: [
      { fromMs: 0, position: 'back', sceneId: registerScene(oneWalkerScene), sceneOffsetMs: 0 },
    ],
    isFinalized: true,
    plan: null,
    ...overrides,
  });
}

async function importBytes(bytes: Uint8Array) {
  const app = await launchRecorder();
  app.services.videoPicker.setNextVideo(bytes);
  const takeId = await app.importVideo();
  await finishProcessing();
  return { app, takeId };
}

async function importAndMakeVertical(overrides: Partial<VideoDescriptor> = {}) {
  const { app, takeId } = await importBytes(encodeVideo(overrides));
  await app.processing.requestVertical(takeId!);
  await finishProcessing();
  return { app, take: app.getTake(takeId!) };
}

it.each<[string, Partial<VideoDescriptor>]>([
  ['an ordinary', {}],
  ['a silent', { hasAudio: false }],
  ['a variable-frame-rate', { fps: 23.7 }],
  ['a 4:3', { width: 1440 }],
  ['an unknown-codec', { codec: null }],
])('makes a followed vertical from %s video', async (_description, overrides) => {
  const { take } = await importAndMakeVertical(overrides);

  expect(take).toMatchObject({
    mode: 'imported',
    verticalStatus: 'ready',
    hasFollowedVertical: true,
  });
});

it('keeps the HDR of an imported video', async () => {
  const { app } = await importAndMakeVertical({ colorProfile: 'hdr10bit' });

  expect(app.services.mediaProcessor.renderPlans).toMatchObject([{ isHdr: true, codec: 'hevc' }]);
});

it('charges the vertical of an imported video to the daily quota', async () => {
  const { app } = await importAndMakeVertical();

  expect(app.isQuotaUsed()).toBe(true);
});

it('does not copy an imported video back to the photo library', async () => {
  const { app } = await importBytes(encodeVideo());

  expect(app.services.photoLibrary.listAssets()).toEqual([]);
});

it('refuses a portrait video with its cause', async () => {
  const { app } = await importBytes(encodeVideo({ width: 1080, height: 1920 }));

  expect(app.getMessages()).toEqual(['This video is already vertical. Choose a horizontal one.']);
});

it('refuses an unreadable file with its cause', async () => {
  const { app } = await importBytes(Uint8Array.of(1, 2, 3));

  expect(app.getMessages()).toEqual([expect.stringContaining('can’t be read')]);
});

it('keeps no copy of a refused video', async () => {
  const { app } = await importBytes(Uint8Array.of(1, 2, 3));

  expect(await app.services.files.listDirectory('takes')).toEqual(['library.db']);
});

it('shows no message when the picker is cancelled', async () => {
  const app = await launchRecorder();

  await app.importVideo();

  expect(app.getMessages()).toEqual([]);
});

it('keeps both videos when an import starts during another', async () => {
  const app = await launchRecorder();
  const { videoPicker, files } = app.services;
  const importFile = files.importFile.bind(files);
  jest.spyOn(files, 'importFile').mockImplementationOnce(async (uri, path) => {
    await importFile(uri, path);
    await new Promise((resolve) => setTimeout(resolve, 1000));
  });

  for (const durationMs of [3000, 4000]) {
    videoPicker.setNextVideo(encodeVideo({ durationMs }));
    void app.importVideo();
    await jest.advanceTimersByTimeAsync(100);
  }
  await finishProcessing();

  expect(app.getTakeIds().map((id) => app.getTake(id)?.durationSec)).toEqual([3, 4]);
});

it('withdraws the warning about a refused video when another is imported', async () => {
  const { app } = await importBytes(encodeVideo({ width: 1080, height: 1920 }));

  app.services.videoPicker.setNextVideo(encodeVideo());
  await app.importVideo();

  expect(app.getMessages()).toEqual([]);
});

it('deletes the copy of an interrupted import at the next launch', async () => {
  const firstApp = await launchRecorder();
  firstApp.services.videoPicker.setNextVideo(encodeVideo());
  jest
    .spyOn(firstApp.services.mediaProcessor, 'inspectMedia')
    .mockReturnValue(new Promise(() => undefined));
  void firstApp.importVideo();
  await jest.advanceTimersByTimeAsync(100);

  const app = await relaunchRecorder(firstApp);

  expect(await app.services.files.listDirectory('takes')).toEqual(['library.db']);
});
