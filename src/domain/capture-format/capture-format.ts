import type { CaptureMode, Resolution } from '@/domain/take/take';
import type { CameraConfiguration, Lens, LogGamut, VideoFormat } from '@capture-engine/contract';

/** A lens in one of its formats. */
export interface LensFormat {
  lens: Lens;
  videoFormat: VideoFormat;
}

/** What the camera captures: the user's settings reduced to what the phone and the tier allow. */
export interface CaptureFormat extends LensFormat {
  mode: CaptureMode;
  resolution: Resolution;
  /** The inset camera of Dual, or the other camera of Vlog. */
  secondary: LensFormat | null;
  configuration: CameraConfiguration;
}

/** Equal for two formats that need no reconfiguration between them. */
export function getFormatKey({ mode, configuration }: CaptureFormat): string {
  return JSON.stringify([mode, configuration]);
}

/** Returns null unless `format` records log. */
export function getLogGamut({ configuration, videoFormat }: CaptureFormat): LogGamut | null {
  return configuration.colorProfile === 'log' ? videoFormat.logGamut : null;
}
