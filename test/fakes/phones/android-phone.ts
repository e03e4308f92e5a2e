import type { Lens, PhotoCapabilities, VideoFormat } from '@capture-engine/contract';

import { createLens, createVideoFormat, type FakePhone } from './fake-phone';

const SENSOR: Partial<VideoFormat> = {
  frameRates: [24, 30],
  stabilizations: ['off', 'standard'],
  isBinned: false,
  isoRange: { min: 50, max: 6400 },
  shutterSecRange: { min: 1 / 24_000, max: 16 },
  maxZoomFactor: 8,
};
const HDR: Partial<VideoFormat> = { ...SENSOR, codecs: ['hevc'], colorProfiles: ['hdr10bit'] };
/** High-speed and concurrent sessions have no stream for analysis. */
const CONSTRAINED: Partial<VideoFormat> = {
  ...SENSOR,
  stabilizations: ['off'],
  supportsFrameAnalysis: false,
};
const CONCURRENT: Partial<VideoFormat> = {
  ...CONSTRAINED,
  frameRates: [30],
  supportsMultiCamera: true,
};
/** The back lenses are zoom ratios of one logical camera, so they share its formats. */
const BACK_FORMATS = [
  createVideoFormat('hd', 60, { ...SENSOR, frameRates: [24, 30, 60] }),
  createVideoFormat('4k', 30, SENSOR),
  createVideoFormat('hd', 30, HDR),
  createVideoFormat('4k', 30, HDR),
];
const CONCURRENT_FORMATS = [
  createVideoFormat('hd', 30, { ...CONCURRENT, id: 'hd-concurrent' }),
  createVideoFormat('720p', 30, { ...CONCURRENT, id: '720p-concurrent' }),
];
const PHOTO: PhotoCapabilities = {
  fileTypes: ['heif', 'jpeg'],
  supportsHighResolution: false,
  supportsRaw: false,
  maxLongShutterSec: 16,
};
/** Few phones offer calibrated color temperatures. */
const LENS: Partial<Lens> = { photo: PHOTO, supportsManualWhiteBalance: false };

export const ANDROID_PHONE: FakePhone = {
  model: 'Android phone',
  osVersion: '16',
  platform: 'android',
  capabilities: {
    lenses: [
      createLens({
        ...LENS,
        id: 'back-ultra-wide',
        magnification: 0.6,
        focalLengthMm: 15,
        videoFormats: BACK_FORMATS,
        supportsManualFocus: false,
      }),
      createLens({
        ...LENS,
        id: 'back-main',
        magnification: 1,
        focalLengthMm: 25,
        videoFormats: [
          ...BACK_FORMATS,
          createVideoFormat('720p', 240, { ...CONSTRAINED, frameRates: [120, 240] }),
          createVideoFormat('hd', 120, { ...CONSTRAINED, frameRates: [120] }),
          ...CONCURRENT_FORMATS,
        ],
        photo: { ...PHOTO, supportsRaw: true },
      }),
      createLens({
        ...LENS,
        id: 'front',
        position: 'front',
        magnification: 1,
        focalLengthMm: 21,
        videoFormats: [
          createVideoFormat('hd', 30, SENSOR),
          createVideoFormat('4k', 30, SENSOR),
          ...CONCURRENT_FORMATS,
        ],
        photo: { ...PHOTO, maxLongShutterSec: 0 },
        supportsManualExposure: false,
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
