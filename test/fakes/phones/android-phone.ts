import type { PhotoCapabilities, VideoFormat } from '@capture-engine/contract';

import { createLens, createVideoFormat, type FakePhone } from './fake-phone';

const SENSOR: Partial<VideoFormat> = {
  frameRates: [24, 30],
  stabilizations: ['off', 'standard', 'cinematic'],
  isoRange: { min: 50, max: 6400 },
  shutterSecRange: { min: 1 / 24_000, max: 16 },
  maxZoomFactor: 8,
};
const HDR: Partial<VideoFormat> = { ...SENSOR, codecs: ['hevc'], colorProfiles: ['hdr10bit'] };
/** A constrained high-speed session has no stream for analysis. */
const HIGH_SPEED: Partial<VideoFormat> = {
  ...SENSOR,
  stabilizations: ['off'],
  supportsFrameAnalysis: false,
};
const COMMON_FORMATS = [
  createVideoFormat('hd', 30, { ...SENSOR, supportsMultiCamera: true }),
  createVideoFormat('hd', 60, { ...SENSOR, frameRates: [60] }),
  createVideoFormat('4k', 30, { ...SENSOR, stabilizations: ['off', 'standard'] }),
];
const PHOTO: PhotoCapabilities = {
  fileTypes: ['jpeg'],
  supportsHighResolution: false,
  supportsRaw: false,
  maxLongShutterSec: 16,
};

export const ANDROID_PHONE: FakePhone = {
  model: 'Android phone',
  osVersion: '16',
  platform: 'android',
  capabilities: {
    lenses: [
      createLens({
        id: 'back-ultra-wide',
        magnification: 0.6,
        focalLengthMm: 15,
        videoFormats: COMMON_FORMATS,
        photo: PHOTO,
        supportsManualFocus: false,
      }),
      createLens({
        id: 'back-main',
        magnification: 1,
        focalLengthMm: 25,
        videoFormats: [
          ...COMMON_FORMATS,
          createVideoFormat('hd', 30, HDR),
          createVideoFormat('4k', 30, { ...HDR, stabilizations: ['off', 'standard'] }),
          createVideoFormat('hd', 120, { ...HIGH_SPEED, frameRates: [120] }),
          createVideoFormat('720p', 240, { ...HIGH_SPEED, frameRates: [120, 240] }),
        ],
        photo: { ...PHOTO, supportsHighResolution: true, supportsRaw: true },
      }),
      createLens({
        id: 'front',
        position: 'front',
        magnification: 1,
        focalLengthMm: 21,
        videoFormats: COMMON_FORMATS,
        photo: PHOTO,
        supportsManualExposure: false,
        supportsManualWhiteBalance: false,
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
