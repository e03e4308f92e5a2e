import {
  type CaptureRequest,
  getPreferredResolution,
} from '@/domain/capture-format/capture-request';
import type { UnavailableReason } from '@/domain/capture-format/unavailable-reasons';
import { MODES } from '@/domain/modes/modes';
import type { Resolution } from '@/domain/take/take';
import type { Lens, Stabilization, VideoCodec } from '@capture-engine/contract';

export const RESOLUTION_LABELS: Record<Resolution, string> = {
  hd: 'HD',
  '4k': '4K',
  full_sensor: 'Open Gate',
};

export const CODEC_LABELS: Record<VideoCodec, string> = {
  hevc: 'HEVC',
  h264: 'H.264',
  prores_proxy: 'Proxy',
  prores_lt: 'LT',
  prores_422: '422',
  prores_hq: 'HQ',
};

export const STABILIZATION_LABELS: Record<Stabilization, string> = {
  off: 'Off',
  standard: 'Standard',
  cinematic: 'Cinematic',
  extended: 'Extended',
};

/** Returns a name such as `front camera` or `0.5× lens`. */
export function describeLens({ position, magnification }: Lens): string {
  return position === 'front' ? 'front camera' : `${Number(magnification.toFixed(1))}× lens`;
}

export function describeUnavailableReason(
  reason: UnavailableReason,
  request: CaptureRequest,
  lens: Lens,
): string {
  switch (reason) {
    case 'phone':
      return 'Not supported on this phone';
    case 'mode':
      return `Not available in ${MODES[request.mode].label}`;
    case 'lens':
      return `Not available on the ${describeLens(lens)}`;
    case 'not_sharper':
      return `No sharper than ${RESOLUTION_LABELS[getPreferredResolution(request)]} on this lens`;
    case 'destination':
      return 'Needs an external drive';
  }
}
