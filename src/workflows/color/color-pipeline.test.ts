import type { Settings } from '@/domain/settings/settings';
import { updateSettings } from '@/store/settings';

import { resolveColorTableUri } from './resolve-color-table-uri';
import { createFakeServices } from '../../../test/fakes/create-fake-services';
import { finishProcessing, launchRecorder } from '../../../test/support/workflows/launch-recorder';
import { killProcess } from '../../../test/support/workflows/launch-workflows';
import { readVideo } from '../../../test/support/workflows/read-media';

const LOG_TABLE_PATH = 'color-tables/bt2020-v1.bin';
const LOG_TABLE_URI: unknown = expect.stringContaining(LOG_TABLE_PATH);

function launchWithFormat(settings: Partial<Settings>) {
  return launchRecorder({ isPro: true, settings });
}

describe('the cached table', () => {
  it('is written once', async () => {
    const { files } = createFakeServices();
    const writeFile = jest.spyOn(files, 'writeFile');

    await resolveColorTableUri(files, 'bt2020');
    await resolveColorTableUri(files, 'bt2020');

    expect(writeFile).toHaveBeenCalledTimes(1);
  });

  it('is rebuilt when its file is truncated', async () => {
    const { files } = createFakeServices();
    await files.writeFile(LOG_TABLE_PATH, new Uint8Array(16));

    await resolveColorTableUri(files, 'bt2020');

    expect(await files.getSizeBytes(LOG_TABLE_PATH)).toBe(574_992);
  });
});

describe('the preview', () => {
  it.each([
    ['sdr', null],
    ['log', LOG_TABLE_URI],
    ['hdr10bit', expect.stringContaining('color-tables/hlg-v1.bin')],
  ] as const)('has the table for colorProfile=%s', async (colorProfile, expectedUri) => {
    const { services } = await launchWithFormat({ colorProfile });

    expect(services.camera.getConfiguration()?.previewColorTableUri).toEqual(expectedUri);
  });

  it.each<Partial<Settings>>([{ mode: 'vlog' }, { mode: 'cinematic' }, { fps: 120 }])(
    'has the HDR table with %j',
    async (settings) => {
      const { services } = await launchWithFormat({ ...settings, colorProfile: 'hdr10bit' });

      expect(services.camera.getConfiguration()?.previewColorTableUri).toContain('hlg-v1.bin');
    },
  );

  it('keeps HDR on a camera that refuses a table', async () => {
    const { services, store } = await launchWithFormat({});
    services.camera.isConfigurationSupported = ({ previewColorTableUri }) =>
      Promise.resolve(previewColorTableUri === null);

    updateSettings(store, { colorProfile: 'hdr10bit' });
    await jest.advanceTimersByTimeAsync(0);

    expect(services.camera.getConfiguration()).toMatchObject({
      colorProfile: 'hdr10bit',
      previewColorTableUri: null,
    });
  });

  it('keeps log when the table cannot be written', async () => {
    const { services, store } = await launchWithFormat({});
    jest.spyOn(services.files, 'writeFile').mockRejectedValue(new Error('disk full'));

    updateSettings(store, { colorProfile: 'log' });
    await jest.advanceTimersByTimeAsync(0);

    expect(services.camera.getConfiguration()?.colorProfile).toBe('log');
  });
});

describe('a log take', () => {
  it('keeps its source in log', async () => {
    const { services, recordTake, getTake } = await launchWithFormat({ colorProfile: 'log' });

    const take = getTake(await recordTake(3000))!;

    expect(readVideo(services, services.files.getUri(take.sourcePath)).colorProfile).toBe('log');
  });

  it('gets its thumbnail through the table', async () => {
    const { services, recordTake } = await launchWithFormat({ colorProfile: 'log' });
    const createThumbnail = jest.spyOn(services.mediaProcessor, 'createThumbnail');

    await recordTake(3000);

    expect(createThumbnail.mock.lastCall?.[0].colorTableUri).toEqual(LOG_TABLE_URI);
  });

  it('is analyzed through the table after a recovery', async () => {
    const app = await launchWithFormat({ colorProfile: 'log' });
    await app.startRecording(5000);
    const services = killProcess(app.services);
    const analyzeVideo = jest.spyOn(services.mediaProcessor, 'analyzeVideo');

    await launchRecorder({ services });
    await finishProcessing();

    expect(analyzeVideo.mock.lastCall?.[1].colorTableUri).toEqual(LOG_TABLE_URI);
  });
});

it.each<[string, Partial<Settings>, object]>([
  [
    'HDR stays HDR in HEVC, also with H.264 selected',
    { colorProfile: 'hdr10bit', codec: 'h264' },
    { isHdr: true, codec: 'hevc', colorTableUri: null },
  ],
  [
    'log is converted to Rec.709',
    { colorProfile: 'log' },
    { isHdr: false, colorTableUri: LOG_TABLE_URI },
  ],
  ['ProRes is HEVC', { codec: 'prores_hq' }, { codec: 'hevc', width: 1080, height: 1920 }],
  ['Open Gate is 1440×2560', { isOpenGate: true }, { width: 1440, height: 2560 }],
])('the vertical of %s', async (_title, settings, expectedPlan) => {
  const { services, recordTake, getTake } = await launchWithFormat(settings);

  const take = getTake(await recordTake(3000))!;

  expect(readVideo(services, services.files.getUri(take.verticalPath!)).plan).toMatchObject(
    expectedPlan,
  );
});
