import type { CameraCapabilities } from '@capture-engine/contract';

import type { FormatCandidate } from './format-candidates';
import { isProResCodec } from './is-prores-codec';

export function requiresPro({ codec, colorProfile, resolution }: FormatCandidate): boolean {
  return isProResCodec(codec) || colorProfile === 'log' || resolution === 'full_sensor';
}

export function requiresDrive(
  { codec, fps, videoFormat }: FormatCandidate,
  capabilities: CameraCapabilities,
): boolean {
  const pixelRate = videoFormat.width * videoFormat.height * fps;
  return isProResCodec(codec) && pixelRate > capabilities.maxInternalProResPixelRate;
}
