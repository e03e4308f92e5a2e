import { finishProcessing, launchRecorder } from '../support/workflows/launch-recorder';
import { readSavedVideo } from '../support/workflows/read-media';

it.each([
  { slowmoFps: 120, durationMs: 6000 },
  { slowmoFps: 240, durationMs: 12_000 },
] as const)('plays 3 s at $slowmoFps fps for $durationMs ms', async ({ slowmoFps, durationMs }) => {
  const app = await launchRecorder({ settings: { mode: 'slowmo', slowmoFps } });

  await app.recordTake(3000);

  expect(readSavedVideo(app.services)).toMatchObject({ durationMs, fps: 60, hasAudio: true });
});

it('has no sound when that is switched off', async () => {
  const app = await launchRecorder({ settings: { mode: 'slowmo', slowmoAudio: 'off' } });

  await app.recordTake(3000);

  expect(readSavedVideo(app.services).hasAudio).toBe(false);
});

describe('the vertical of a 7 s take', () => {
  async function saveVertical() {
    const app = await launchRecorder({ settings: { mode: 'slowmo' } });
    const takeId = await app.recordTake(7000);

    await app.processing.requestVertical(takeId);
    await finishProcessing();
    await app.takeActions.saveToPhotoLibrary(takeId, 'vertical');
    return app;
  }

  it('is slowed', async () => {
    const { services } = await saveVertical();

    expect(readSavedVideo(services)).toMatchObject({ durationMs: 14_000, width: 1080 });
  });

  it('counts only the captured time against the quota', async () => {
    const app = await saveVertical();

    expect(app.isQuotaUsed()).toBe(false);
  });
});
