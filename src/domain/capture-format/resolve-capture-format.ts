import { MODES } from '@/domain/modes/modes';

import { buildCaptureFormat } from './build-capture-format';
import { type CaptureFormat, getFormatKey } from './capture-format';
import { type CaptureRequest, getPreferredResolution } from './capture-request';
import { type FormatGroup, listFormatGroups, listModeLenses } from './format-groups';
import { restrictToRequest } from './group-restrictions';
import {
  type FormatPreference,
  selectNearestCandidate,
  selectNearestLens,
} from './select-nearest-candidate';

/** Ways to lower the load on the camera, from the least to the most noticeable. */
const DOWNGRADES: Partial<FormatPreference>[] = [
  { isMultiCamera: false },
  { stabilization: 'off' },
  { colorProfile: 'sdr', codec: 'hevc' },
  { fps: 30 },
  { resolution: 'hd', isOpenGate: false },
];

/** Every subset of `DOWNGRADES`. A downgrade appears only after all subsets of the milder ones. */
const DOWNGRADE_COMBINATIONS = DOWNGRADES.reduce<Partial<FormatPreference>[]>(
  (combinations, downgrade) => [
    ...combinations,
    ...combinations.map((combination) => ({ ...combination, ...downgrade })),
  ],
  [{}],
);

/** Returns what the tier and the destination allow on the nearest lens that the mode can use. */
export function listAllowedGroups(request: CaptureRequest): FormatGroup[] {
  const { mode, capabilities, isPro, lensPreference } = request;
  if (MODES[mode].isPro && !isPro) return [];
  const lens = selectNearestLens(listModeLenses(mode, capabilities), lensPreference);
  return lens ? restrictToRequest(listFormatGroups(mode, capabilities, lens), request) : [];
}

export function getFormatPreference(request: CaptureRequest): FormatPreference {
  const { mode, settings } = request;
  return {
    resolution: getPreferredResolution(request),
    isOpenGate: settings.isOpenGate,
    fps: mode === 'slowmo' ? settings.slowmoFps : settings.fps,
    codec: settings.codec,
    colorProfile: settings.colorProfile,
    stabilization: settings.stabilization,
    isMultiCamera: true,
  };
}

/**
 * Returns the format nearest to the settings among those that the phone reports and the tier allows,
 * or null when the mode is unavailable. While `isRejected` is true of the result, options are
 * downgraded: a phone may refuse a combination whose parts it reports.
 */
export function resolveCaptureFormat(
  request: CaptureRequest,
  isRejected: (format: CaptureFormat) => boolean = () => false,
): CaptureFormat | null {
  const groups = listAllowedGroups(request);
  const preference = getFormatPreference(request);
  for (const downgrade of DOWNGRADE_COMBINATIONS) {
    const candidate = selectNearestCandidate(groups, { ...preference, ...downgrade });
    const format = candidate && buildCaptureFormat(candidate, request);
    if (!format || !isRejected(format)) return format;
  }
  return null;
}

/** Falls back to Video when `request.mode` is unavailable, as after a refund of Pro. */
export function resolveFormatWithFallback(
  request: CaptureRequest,
  rejectedFormatKeys: string[],
): CaptureFormat | null {
  const isRejected = (format: CaptureFormat): boolean =>
    rejectedFormatKeys.includes(getFormatKey(format));

  return (
    resolveCaptureFormat(request, isRejected) ??
    resolveCaptureFormat({ ...request, mode: 'video' }, isRejected)
  );
}
