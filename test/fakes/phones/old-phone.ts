import type { VideoFormat } from '@capture-engine/contract';

import { createLens, createVideoFormat, type FakePhone } from './fake-phone';

const SENSOR: Partial<VideoFormat> = {
  stabilizations: ['off', 'standard'],
  isoRange: { min: 22, max: 880 },
  shutterSecRange: { min: 1 / 8000, max: 1 / 3 },
  maxZoomFactor: 6,
};

/** One back lens, with no 240 fps, HDR or multi-camera capture. */
export const OLD_PHONE: FakePhone = {
  model: 'Old iPhone',
  osVersion: '18.0',
  platform: 'ios',
  capabilities: {
    lenses: [
      createLens({
        id: 'back-main',
        magnification: 1,
        focalLengthMm: 28,
        videoFormats: [
          createVideoFormat('hd', 60, SENSOR),
          createVideoFormat('hd', 120, { ...SENSOR, isBinned: true, stabilizations: ['off'] }),
          createVideoFormat('4k', 30, SENSOR),
        ],
      }),
      createLens({
        id: 'front',
        position: 'front',
        magnification: 1,
        focalLengthMm: 32,
        videoFormats: [createVideoFormat('hd', 30, { ...SENSOR, stabilizations: ['off'] })],
        supportsManualFocus: false,
      }),
    ],
    cinematicLenses: [],
    multiCameraLensPairs: [],
    recommends4k: false,
    maxInternalProResPixelRate: 0,
    reportsCameraButtonAsVolumeDown: false,
  },
};
