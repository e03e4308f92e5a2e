import type { Settings } from '@/domain/settings/settings';
import type { CaptureMode } from '@/domain/take/take';

import type { CaptureRequest } from './capture-request';
import {
  type FormatChoice,
  type FormatValues,
  getFormatValues,
  restrictToChoice,
} from './format-values';
import {
  getFormatPreference,
  listAllowedGroups,
  resolveCaptureFormat,
} from './resolve-capture-format';
import { selectNearestCandidate } from './select-nearest-candidate';

type FormatOption = keyof FormatValues;

/** In the priority of `selectNearestCandidate`, so that storing one cannot change an earlier one. */
const FORMAT_OPTIONS: FormatOption[] = [
  'fps',
  'resolution',
  'colorProfile',
  'codec',
  'stabilization',
];

function buildOptionSettings(
  option: FormatOption,
  values: FormatValues,
  mode: CaptureMode,
): Partial<Settings> {
  const { fps, resolution } = values;
  if (option === 'fps' && mode === 'slowmo') return { slowmoFps: fps === 240 ? 240 : 120 };
  if (option !== 'resolution') return { [option]: values[option] };
  return resolution === 'full_sensor' ? { isOpenGate: true } : { isOpenGate: false, resolution };
}

function resolveValues(request: CaptureRequest, changes: Partial<Settings>): FormatValues | null {
  const format = resolveCaptureFormat({
    ...request,
    settings: { ...request.settings, ...changes },
  });
  return format && getFormatValues(format);
}

/**
 * Returns the settings to store so that `choice` is recorded, or null when it is unavailable.
 * Options that conflict with it move to their nearest values. Other stored values are kept, also
 * those that the tier or the lens does not apply.
 */
export function planFormatChoice(
  request: CaptureRequest,
  choice: FormatChoice,
): Partial<Settings> | null {
  const groups = restrictToChoice(listAllowedGroups(request), choice);
  const targetValues = selectNearestCandidate(groups, getFormatPreference(request));
  if (!targetValues) return null;

  const currentValues = resolveValues(request, {});
  const changes: Partial<Settings> = {};
  for (const option of FORMAT_OPTIONS) {
    const mustStore =
      option in choice ||
      targetValues[option] !== currentValues?.[option] ||
      targetValues[option] !== resolveValues(request, changes)?.[option];
    if (mustStore) Object.assign(changes, buildOptionSettings(option, targetValues, request.mode));
  }
  return changes;
}
