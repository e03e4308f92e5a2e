import type { CameraCapabilities, Lens, VideoFormat } from '@capture-engine/contract';

export interface FakePhone {
  model: string;
  osVersion: string;
  /** Android writes MP4, makes no detections while recording and captures a timelapse as stills. */
  platform: 'ios' | 'android';
  capabilities: CameraCapabilities;
}

const FRAME_RATES = [24, 25, 30, 50, 60, 120, 240];
const FRAME_SIZES = {
  '720p': { width: 1280, height: 720 },
  hd: { width: 1920, height: 1080 },
  '4k': { width: 3840, height: 2160 },
  full_sensor: { width: 4032, height: 3024 },
};

export function createVideoFormat(
  sizeName: keyof typeof FRAME_SIZES,
  maxFps: number,
  overrides: Partial<VideoFormat> = {},
): VideoFormat {
  const isHighSpeed = maxFps > 60;
  const colorProfiles = overrides.colorProfiles ?? ['sdr'];
  return {
    id: [sizeName, maxFps, ...colorProfiles].join('-'),
    ...FRAME_SIZES[sizeName],
    frameRates: FRAME_RATES.filter((fps) => fps <= maxFps),
    codecs: ['hevc', 'h264'],
    colorProfiles,
    logGamut: null,
    stabilizations: isHighSpeed
      ? ['off', 'standard']
      : ['off', 'standard', 'cinematic', 'extended'],
    isBinned: maxFps === 240,
    supportsMultiCamera: false,
    supportsFrameAnalysis: true,
    isoRange: { min: 32, max: 3200 },
    shutterSecRange: { min: 1 / 16_000, max: 1 },
    maxZoomFactor: 16,
    ...overrides,
  };
}

type LensIdentity = Pick<Lens, 'id' | 'magnification' | 'focalLengthMm' | 'videoFormats'>;

export function createLens(lens: LensIdentity & Partial<Lens>): Lens {
  return {
    position: 'back',
    photo: {
      fileTypes: ['heif', 'jpeg'],
      supportsHighResolution: false,
      supportsRaw: false,
      maxLongShutterSec: 30,
    },
    supportsManualExposure: true,
    supportsManualWhiteBalance: true,
    supportsManualFocus: true,
    apertureRange: null,
    ...lens,
  };
}
