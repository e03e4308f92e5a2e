import type { CaptureMode } from '@/domain/take/take';
import type {
  CameraPosition,
  CapturePipeline,
  ColorProfile,
  PreviewSource,
} from '@capture-engine/contract';

/** What processing makes of the captured files. A `video` is finished as it was recorded. */
export type OutputKind = 'video' | 'photo' | 'slow_motion' | 'timelapse' | 'dual' | 'reaction';

interface ModeDefinition {
  label: string;
  pipeline: CapturePipeline;
  output: OutputKind;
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
  /** False for a mode that can capture stills, which are only written to internal storage. */
  supportsDrive: boolean;
  /** The sides of the phone that the primary camera may be on. */
  cameraPositions: readonly CameraPosition[];
  /** The picture in the movable inset; null for a mode with no inset. */
  insetSource: PreviewSource | null;
  /** Whether a double tap switches between the front and back cameras, also while recording. */
  flipsOnDoubleTap: boolean;
}

const VIDEO: ModeDefinition = {
  label: 'Video',
  pipeline: 'video',
  output: 'video',
  isPro: false,
  vertical: 'on_request',
  hasLiveTracking: false,
  recordsAudio: true,
  frameRates: [24, 25, 30, 50, 60, 120],
  colorProfiles: ['sdr', 'hdr10bit', 'log'],
  supportsProFormats: true,
  supportsDrive: true,
  cameraPositions: ['back', 'front'],
  insetSource: null,
  flipsOnDoubleTap: false,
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
    output: 'photo',
    supportsDrive: false,
    vertical: 'never',
    hasLiveTracking: true,
    recordsAudio: false,
    frameRates: [30],
  },
  video: VIDEO,
  follow: { ...VIDEO, label: 'Follow', vertical: 'automatic', hasLiveTracking: true },
  vlog: {
    ...BASIC_VIDEO,
    label: 'Vlog',
    pipeline: 'vlog',
    flipsOnDoubleTap: true,
    colorProfiles: ['sdr', 'hdr10bit'],
  },
  slowmo: { ...BASIC_VIDEO, label: 'Slow-mo', output: 'slow_motion', frameRates: [120, 240] },
  timelapse: {
    ...BASIC_VIDEO,
    label: 'Timelapse',
    pipeline: 'timelapse',
    output: 'timelapse',
    supportsDrive: false,
    vertical: 'never',
    recordsAudio: false,
    frameRates: [30],
  },
  dual: {
    ...BASIC_VIDEO,
    label: 'Dual',
    pipeline: 'dual',
    output: 'dual',
    insetSource: 'secondary',
    isPro: true,
    vertical: 'never',
  },
  reaction: {
    ...BASIC_VIDEO,
    label: 'Reaction',
    pipeline: 'reaction',
    output: 'reaction',
    insetSource: 'primary',
    cameraPositions: ['front'],
    vertical: 'never',
  },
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
