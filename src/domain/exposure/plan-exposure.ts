import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { clampNumber } from '@/domain/clamp-number';
import type { ManualExposure } from '@capture-engine/contract';

import { getMaxPreviewShutterSec, isShutterStacked } from './exposure-limits';
import type { ManualValues } from './manual-values';

interface ExposurePlan {
  /** Null leaves exposure to the camera. */
  preview: ManualExposure | null;
  /** The total time and the ISO of a capture, when it is longer than a preview frame. */
  longExposure: ManualExposure | null;
}

/** The preview raises its ISO to show the brightness that the long exposure will have. */
function planLongExposure(
  shutterSec: number,
  manualIso: number | null,
  meteredIsoSeconds: number,
  format: CaptureFormat,
): ExposurePlan {
  const { isoRange, shutterSecRange } = format.videoFormat;
  const frameSec = shutterSec / Math.ceil(shutterSec / shutterSecRange.max);
  const iso = manualIso ?? clampNumber(meteredIsoSeconds / frameSec, isoRange.min, isoRange.max);
  // In bright light a stack averages more and shorter frames, like a neutral-density filter.
  const canShortenFrames = manualIso === null && isShutterStacked(shutterSec, format);
  const isoSeconds = Math.min(iso * frameSec, canShortenFrames ? meteredIsoSeconds : Infinity);
  const previewSec = Math.min(getMaxPreviewShutterSec(format), isoSeconds / isoRange.min);
  return {
    preview: { shutterSec: previewSec, iso: isoSeconds / previewSec },
    longExposure: { shutterSec, iso },
  };
}

/**
 * Cameras lock shutter and ISO together, so whichever one is automatic is derived from
 * `meteredIsoSeconds` (see `meterExposure`).
 */
export function planExposure(
  { shutter, iso }: Pick<ManualValues, 'shutter' | 'iso'>,
  meteredIsoSeconds: number,
  format: CaptureFormat,
): ExposurePlan {
  const { isoRange, shutterSecRange } = format.videoFormat;
  const maxPreviewSec = getMaxPreviewShutterSec(format);

  if (shutter === null) {
    if (iso === null) return { preview: null, longExposure: null };
    const shutterSec = clampNumber(meteredIsoSeconds / iso, shutterSecRange.min, maxPreviewSec);
    return { preview: { shutterSec, iso }, longExposure: null };
  }
  if (shutter > maxPreviewSec) return planLongExposure(shutter, iso, meteredIsoSeconds, format);

  const automaticIso = clampNumber(meteredIsoSeconds / shutter, isoRange.min, isoRange.max);
  return { preview: { shutterSec: shutter, iso: iso ?? automaticIso }, longExposure: null };
}
