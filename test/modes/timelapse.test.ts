import { PHONES } from '../fakes/phones/phones';
import { launchRecorder } from '../support/workflows/launch-recorder';
import { readSavedVideo } from '../support/workflows/read-media';

describe.each(['pro', 'android'] as const)('on the %s phone', (phoneName) => {
  const options = { phone: PHONES[phoneName], settings: { mode: 'timelapse' } } as const;

  it('turns 30 s into 2 s of silent video', async () => {
    const app = await launchRecorder(options);

    await app.recordTake(30_000);

    expect(readSavedVideo(app.services)).toMatchObject({ durationMs: 2000, hasAudio: false });
  });

  it('plays 11 minutes at one even speed', async () => {
    const app = await launchRecorder(options);

    await app.recordTake(660_000);

    expect(readSavedVideo(app.services).durationMs).toBe(11_000);
  });
});

it.each([
  { isPro: true, durationMs: 1000 },
  { isPro: false, durationMs: 2000 },
])('applies a chosen interval only with Pro (isPro=$isPro)', async ({ isPro, durationMs }) => {
  const settings = { mode: 'timelapse', timelapseIntervalMs: 1000 } as const;
  const app = await launchRecorder({ isPro, settings });

  await app.recordTake(30_000);

  expect(readSavedVideo(app.services).durationMs).toBe(durationMs);
});

it('captures one frame for each long exposure', async () => {
  const app = await launchRecorder({ isPro: true, settings: { mode: 'timelapse' } });
  app.manualControls.setValue('shutter', 4);

  await app.recordTake(60_000);

  expect(readSavedVideo(app.services).durationMs).toBe(500);
});

describe('with an image sequence', () => {
  const options = { phone: PHONES.android, settings: { mode: 'timelapse' } } as const;

  it('deletes the stills once their video is verified', async () => {
    const app = await launchRecorder(options);

    const takeId = await app.recordTake(3000);

    expect(await app.listTakeFiles(takeId)).not.toContain('frames');
  });

  it('keeps the stills when the render fails', async () => {
    const app = await launchRecorder(options);
    app.services.mediaProcessor.failNextRender('ERR_PROCESSING_FAILED');

    const takeId = await app.recordTake(3000);

    expect(await app.services.files.listDirectory(`takes/${takeId}/frames`)).toHaveLength(6);
  });
});
