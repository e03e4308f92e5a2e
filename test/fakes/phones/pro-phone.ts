import type { Lens, PhotoCapabilities, VideoFormat } from '@capture-engine/contract';

import { createLens, createVideoFormat, type FakePhone } from './fake-phone';

const HDR: Partial<VideoFormat> = { codecs: ['hevc'], colorProfiles: ['hdr10bit'] };
/** The 10-bit 4:2:2 sensor modes, which alone offer ProRes and log. */
const PRORES: Partial<VideoFormat> = {
  codecs: ['hevc', 'prores_proxy', 'prores_lt', 'prores_422', 'prores_hq'],
  colorProfiles: ['sdr', 'hdr10bit', 'log'],
  logGamut: 'bt2020',
  stabilizations: ['off', 'standard', 'cinematic'],
};
const CINEMATIC: Partial<VideoFormat> = {
  codecs: ['hevc'],
  colorProfiles: ['sdr', 'hdr10bit'],
  stabilizations: ['off', 'standard', 'cinematic'],
  maxZoomFactor: 2,
};

const COMMON_FORMATS = [
  createVideoFormat('hd', 60, { supportsMultiCamera: true }),
  createVideoFormat('hd', 60, HDR),
  createVideoFormat('hd', 60, PRORES),
  createVideoFormat('hd', 120),
  createVideoFormat('4k', 60),
  createVideoFormat('4k', 60, HDR),
  createVideoFormat('4k', 60, PRORES),
];
const BACK_FORMATS = [
  ...COMMON_FORMATS,
  createVideoFormat('full_sensor', 30, { codecs: ['hevc'], stabilizations: ['off', 'standard'] }),
];
const BACK_PHOTO: PhotoCapabilities = {
  fileTypes: ['heif', 'jpeg'],
  supportsHighResolution: true,
  supportsRaw: true,
  maxLongShutterSec: 30,
};

const MAIN_LENS = createLens({
  id: 'back-main',
  magnification: 1,
  focalLengthMm: 24,
  photo: BACK_PHOTO,
  videoFormats: [
    ...BACK_FORMATS,
    createVideoFormat('hd', 240),
    createVideoFormat('4k', 120, { codecs: ['hevc'] }),
    createVideoFormat('4k', 120, { ...PRORES, stabilizations: ['off', 'standard'] }),
  ],
});
const FRONT_LENS = createLens({
  id: 'front',
  position: 'front',
  magnification: 1,
  focalLengthMm: 23,
  videoFormats: COMMON_FORMATS,
});

function createCinematicLens(lens: Lens): Lens {
  return {
    ...lens,
    id: `${lens.id}-cinematic`,
    videoFormats: [createVideoFormat('hd', 30, CINEMATIC), createVideoFormat('4k', 30, CINEMATIC)],
    supportsManualExposure: false,
    supportsManualWhiteBalance: false,
    supportsManualFocus: false,
    apertureRange: { min: 2, max: 16 },
  };
}

export const PRO_PHONE: FakePhone = {
  model: 'Recent Pro iPhone',
  osVersion: '26.0',
  platform: 'ios',
  capabilities: {
    lenses: [
      createLens({
        id: 'back-ultra-wide',
        magnification: 0.5,
        focalLengthMm: 13,
        photo: BACK_PHOTO,
        videoFormats: [...BACK_FORMATS, createVideoFormat('hd', 240)],
      }),
      MAIN_LENS,
      createLens({
        id: 'back-telephoto',
        magnification: 5,
        focalLengthMm: 120,
        photo: { ...BACK_PHOTO, supportsHighResolution: false },
        videoFormats: BACK_FORMATS,
      }),
      FRONT_LENS,
    ],
    cinematicLenses: [MAIN_LENS, FRONT_LENS].map(createCinematicLens),
    multiCameraLensPairs: ['back-ultra-wide', 'back-main', 'back-telephoto'].map((backLensId) => ({
      backLensId,
      frontLensId: 'front',
    })),
    recommends4k: true,
    maxInternalProResPixelRate: 3840 * 2160 * 30,
    reportsCameraButtonAsVolumeDown: true,
  },
};
