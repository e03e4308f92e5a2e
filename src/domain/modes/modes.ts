import type { CapturePipeline, ColorProfile } from '@capture-engine/contract';

import type { CaptureMode } from '../take/take';

interface ModeDefinition {
  label: string;
  pipeline: CapturePipeline;
  isPro: boolean;
  /** When a landscape video take gets a person-following vertical. */
  vertical: 'automatic' | 'on_request' | 'never';
  /** Whether the viewfinder shows rings and the crop rectangle. */
  hasLiveTracking: boolean;
  recordsAudio: boolean;
  /** The frame rates that the mode may capture at. */
  frameRates: readonly number[];
  colorProfiles: readonly ColorProfile[];
  /** Whether ProRes and Open Gate apply. */
  supportsProFormats: boolean;
}

const VIDEO: ModeDefinition = {
  label: 'Video',
  pipeline: 'video',
  isPro: false,
  vertical: 'on_request',
  hasLiveTracking: false,
  recordsAudio: true,
  frameRates: [24, 25, 30, 50, 60, 120],
  colorProfiles: ['sdr', 'hdr10bit', 'log'],
  supportsProFormats: true,
};

const BASIC_VIDEO: ModeDefinition = {
  ...VIDEO,
  frameRates: [24, 25, 30, 50, 60],
  colorProfiles: ['sdr'],
  supportsProFormats: false,
};

export const MODES: Record<CaptureMode, ModeDefinition> = {
  photo: {
    ...BASIC_VIDEO,
    label: 'Photo',
    pipeline: 'photo',
    vertical: 'never',
    hasLiveTracking: true,
    recordsAudio: false,
    frameRates: [30],
  },
  video: VIDEO,
  follow: { ...VIDEO, label: 'Follow', vertical: 'automatic', hasLiveTracking: true },
  vlog: { ...BASIC_VIDEO, label: 'Vlog', pipeline: 'vlog', colorProfiles: ['sdr', 'hdr10bit'] },
  slowmo: { ...BASIC_VIDEO, label: 'Slow-mo', frameRates: [120, 240] },
  timelapse: {
    ...BASIC_VIDEO,
    label: 'Timelapse',
    pipeline: 'timelapse',
    vertical: 'never',
    recordsAudio: false,
    frameRates: [30],
  },
  dual: { ...BASIC_VIDEO, label: 'Dual', pipeline: 'dual', isPro: true, vertical: 'never' },
  reaction: { ...BASIC_VIDEO, label: 'Reaction', pipeline: 'reaction', vertical: 'never' },
  cinematic: {
    ...BASIC_VIDEO,
    label: 'Cinematic',
    pipeline: 'cinematic',
    isPro: true,
    colorProfiles: ['sdr', 'hdr10bit'],
  },
};

/** In the order of the mode chips. */
export const CAPTURE_MODES = Object.keys(MODES) as CaptureMode[];
