import type { Settings } from '@/domain/settings/settings';

import type { CaptureRequest } from './capture-request';
import { resolveCaptureFormat } from './resolve-capture-format';
import { PHONES } from '../../../test/fakes/phones/phones';
import { createCaptureRequest } from '../../../test/support/domain/create-capture-request';

function resolveFormat(settings: Partial<Settings>, request?: Partial<CaptureRequest>) {
  return resolveCaptureFormat(createCaptureRequest(settings, request));
}

describe('video formats', () => {
  it('defaults to 4K at 30 fps in HEVC on the main lens', () => {
    expect(resolveFormat({})).toMatchObject({
      resolution: '4k',
      lens: { id: 'back-main' },
      configuration: { fps: 30, codec: 'hevc', colorProfile: 'sdr', stabilization: 'standard' },
    });
  });

  it('defaults to HD on a phone that does not recommend 4K', () => {
    expect(resolveFormat({}, PHONES.old)?.resolution).toBe('hd');
  });

  it('lowers the resolution to keep the frame rate', () => {
    expect(resolveFormat({ resolution: '4k', fps: 60 }, PHONES.old)).toMatchObject({
      resolution: 'hd',
      configuration: { fps: 60 },
    });
  });

  it('replaces a missing frame rate with the next lower one', () => {
    expect(resolveFormat({ fps: 50 }, PHONES.android)?.configuration.fps).toBe(30);
  });

  it('replaces a missing stabilization with the next weaker one', () => {
    const format = resolveFormat({ stabilization: 'extended', codec: 'prores_lt' });

    expect(format?.configuration.stabilization).toBe('cinematic');
  });

  it('encodes HDR in HEVC when H.264 is selected', () => {
    expect(resolveFormat({ colorProfile: 'hdr10bit', codec: 'h264' })?.configuration).toMatchObject(
      { colorProfile: 'hdr10bit', codec: 'hevc' },
    );
  });

  it('avoids a ProRes sensor mode for HEVC, in whatever order the lens reports its formats', () => {
    const lenses = PHONES.pro.capabilities.lenses.map((lens) => ({
      ...lens,
      videoFormats: [...lens.videoFormats].reverse(),
    }));

    const format = resolveFormat({}, { capabilities: { ...PHONES.pro.capabilities, lenses } });

    expect(format?.videoFormat.codecs).not.toContain('prores_hq');
  });

  it('records the full sensor in Open Gate', () => {
    expect(resolveFormat({ isOpenGate: true })?.videoFormat.height).toBe(3024);
  });

  it('does not apply stored Pro options on the free tier', () => {
    const settings = { isOpenGate: true, codec: 'prores_hq', colorProfile: 'log' } as const;

    expect(resolveFormat(settings, { isPro: false })).toMatchObject({
      resolution: '4k',
      configuration: { codec: 'hevc', colorProfile: 'sdr' },
    });
  });

  it.each([
    ['internal', 'hevc'],
    ['external', 'prores_hq'],
  ] as const)('encodes 4K 60 ProRes for destination=%s as %s', (destination, expectedCodec) => {
    const format = resolveFormat({ fps: 60, codec: 'prores_hq', destination });

    expect(format?.configuration.codec).toBe(expectedCodec);
  });

  it('avoids a format without frame analysis in Follow', () => {
    expect(resolveFormat({ mode: 'follow', fps: 120 }, PHONES.android)?.configuration.fps).toBe(60);
  });

  it('captures no audio without the microphone permission', () => {
    const format = resolveFormat({}, { isMicrophoneGranted: false });

    expect(format?.configuration.isAudioEnabled).toBe(false);
  });
});

describe('modes', () => {
  it('lowers Slow-mo to 120 fps on a phone without 240', () => {
    const format = resolveFormat({ mode: 'slowmo', slowmoFps: 240 }, PHONES.old);

    expect(format?.configuration.fps).toBe(120);
  });

  it('moves Slow-mo to a lens that has a high frame rate', () => {
    const lensPreference = { position: 'back', magnification: 0.6 } as const;

    const format = resolveFormat({ mode: 'slowmo' }, { ...PHONES.android, lensPreference });

    expect(format?.lens.id).toBe('back-main');
  });

  it('captures no audio in Slow-mo when its sound is off', () => {
    const format = resolveFormat({ mode: 'slowmo', slowmoAudio: 'off' });

    expect(format?.configuration.isAudioEnabled).toBe(false);
  });

  it('limits Vlog to a format that both cameras have', () => {
    expect(resolveFormat({ mode: 'vlog', resolution: '4k', fps: 60 }, PHONES.old)).toMatchObject({
      resolution: 'hd',
      configuration: { fps: 30, secondarySource: { lensId: 'front' } },
    });
  });

  it('streams both cameras in Vlog where the format allows it', () => {
    expect(resolveFormat({ mode: 'vlog', resolution: 'hd' })?.configuration.isMultiCamera).toBe(
      true,
    );
  });

  it('pairs the front camera with the main back lens in Dual', () => {
    const lensPreference = { position: 'front', magnification: 1 } as const;

    expect(resolveFormat({ mode: 'dual' }, { lensPreference })?.secondary?.lens.id).toBe(
      'back-main',
    );
  });

  it('uses a cinematic lens in Cinematic', () => {
    expect(resolveFormat({ mode: 'cinematic' })?.lens.id).toBe('back-main-cinematic');
  });

  it('saves JPEG photos on a phone without HEIF', () => {
    const capabilities = structuredClone(PHONES.android.capabilities);
    for (const lens of capabilities.lenses) lens.photo.fileTypes = ['jpeg'];

    const format = resolveFormat({ mode: 'photo', photoFileType: 'heif' }, { capabilities });

    expect(format?.configuration.photo?.fileType).toBe('jpeg');
  });

  it.each(['dual', 'cinematic'] as const)('returns null for %s on an old phone', (mode) => {
    expect(resolveFormat({ mode }, PHONES.old)).toBeNull();
  });

  it.each(['dual', 'cinematic'] as const)('returns null for %s on the free tier', (mode) => {
    expect(resolveFormat({ mode }, { isPro: false })).toBeNull();
  });
});

describe('rejected combinations', () => {
  it('downgrades stabilization before resolution', () => {
    const format = resolveCaptureFormat(
      createCaptureRequest({}),
      ({ resolution, configuration }) =>
        resolution === '4k' && configuration.stabilization !== 'off',
    );

    expect(format).toMatchObject({ resolution: '4k', configuration: { stabilization: 'off' } });
  });

  it('keeps the other options when only the resolution is refused', () => {
    const format = resolveCaptureFormat(
      createCaptureRequest({ fps: 60, colorProfile: 'hdr10bit' }),
      ({ resolution }) => resolution === '4k',
    );

    expect(format).toMatchObject({
      resolution: 'hd',
      configuration: { fps: 60, colorProfile: 'hdr10bit', stabilization: 'standard' },
    });
  });

  it('returns null when every downgrade is refused', () => {
    expect(resolveCaptureFormat(createCaptureRequest({}), () => true)).toBeNull();
  });
});
