import { buildCaptureFormat } from './build-capture-format';
import { requiresDrive, requiresPro } from './candidate-requirements';
import type { CaptureFormat } from './capture-format';
import type { CaptureRequest } from './capture-request';
import { type FormatCandidate, listFormatCandidates } from './format-candidates';
import { type FormatPreference, selectNearestCandidate } from './select-nearest-candidate';
import { MODES } from '../modes/modes';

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

function listAllowedCandidates(request: CaptureRequest): FormatCandidate[] {
  const { mode, capabilities, isPro, settings } = request;
  if (MODES[mode].isPro && !isPro) return [];
  return listFormatCandidates(mode, capabilities).filter(
    (candidate) =>
      (isPro || !requiresPro(candidate)) &&
      (settings.destination === 'external' || !requiresDrive(candidate, capabilities)),
  );
}

function getFormatPreference(request: CaptureRequest): FormatPreference {
  const { mode, settings, capabilities, lensPreference } = request;
  return {
    position: lensPreference.position,
    magnification: lensPreference.magnification,
    resolution: settings.resolution ?? (capabilities.recommends4k ? '4k' : 'hd'),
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
  const candidates = listAllowedCandidates(request);
  const preference = getFormatPreference(request);
  for (const downgrade of DOWNGRADE_COMBINATIONS) {
    const candidate = selectNearestCandidate(candidates, { ...preference, ...downgrade });
    const format = candidate && buildCaptureFormat(candidate, request);
    if (!format || !isRejected(format)) return format;
  }
  return null;
}
