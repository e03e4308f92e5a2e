import type { VideoFormat } from '@capture-engine/contract';

import { createLens, createVideoFormat, type FakePhone } from './fake-phone';

const HDR: Partial<VideoFormat> = { codecs: ['hevc'], colorProfiles: ['hdr10bit'] };
const COMMON_FORMATS = [
  createVideoFormat('hd', 30, { supportsMultiCamera: true }),
  createVideoFormat('hd', 60),
  createVideoFormat('hd', 30, HDR),
  createVideoFormat('hd', 120),
  createVideoFormat('4k', 30),
  createVideoFormat('4k', 60, { codecs: ['hevc'], stabilizations: ['off', 'standard'] }),
  createVideoFormat('4k', 30, HDR),
];

/** No telephoto lens, log, ProRes, 48 MP or cinematic capture; HDR up to 30 fps. */
export const MID_RANGE_PHONE: FakePhone = {
  model: 'Mid-range iPhone',
  osVersion: '18.6',
  platform: 'ios',
  capabilities: {
    lenses: [
      createLens({
        id: 'back-ultra-wide',
        magnification: 0.5,
        focalLengthMm: 13,
        videoFormats: COMMON_FORMATS,
        supportsManualFocus: false,
      }),
      createLens({
        id: 'back-main',
        magnification: 1,
        focalLengthMm: 26,
        videoFormats: [
          ...COMMON_FORMATS,
          createVideoFormat('hd', 240),
          createVideoFormat('full_sensor', 30, { codecs: ['hevc'], stabilizations: ['off'] }),
        ],
        photo: {
          fileTypes: ['heif', 'jpeg'],
          supportsHighResolution: false,
          supportsRaw: true,
          maxLongShutterSec: 30,
        },
      }),
      createLens({
        id: 'front',
        position: 'front',
        magnification: 1,
        focalLengthMm: 23,
        videoFormats: COMMON_FORMATS,
        supportsManualFocus: false,
      }),
    ],
    cinematicLenses: [],
    multiCameraLensPairs: [{ backLensId: 'back-main', frontLensId: 'front' }],
    recommends4k: true,
    maxInternalProResPixelRate: 0,
    reportsCameraButtonAsVolumeDown: false,
  },
};
