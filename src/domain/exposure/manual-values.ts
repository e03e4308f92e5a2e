import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import { clampNumber } from '@/domain/clamp-number';
import type { Lens } from '@capture-engine/contract';

import { getShutterSecRange } from './exposure-limits';

export const DIAL_KINDS = ['shutter', 'iso', 'whiteBalance', 'focus'] as const;
export type DialKind = (typeof DIAL_KINDS)[number];

/** Seconds, ISO, kelvin and a focus position from 0 to 1. Null is automatic. */
export type ManualValues = Record<DialKind, number | null>;

export const AUTOMATIC_VALUES: ManualValues = {
  shutter: null,
  iso: null,
  whiteBalance: null,
  focus: null,
};

const CAPABILITY_KEYS = {
  shutter: 'supportsManualExposure',
  iso: 'supportsManualExposure',
  whiteBalance: 'supportsManualWhiteBalance',
  focus: 'supportsManualFocus',
} as const satisfies Record<DialKind, keyof Lens>;

export function isDialSupported(kind: DialKind, { configuration, lens }: CaptureFormat): boolean {
  return configuration.pipeline !== 'cinematic' && lens[CAPABILITY_KEYS[kind]];
}

/** Clamps `chosenValues` to `format`. A value that the lens cannot set becomes automatic. */
export function limitManualValues(chosenValues: ManualValues, format: CaptureFormat): ManualValues {
  function limitValue(kind: DialKind, range = { min: -Infinity, max: Infinity }): number | null {
    const value = chosenValues[kind];
    if (value === null || !isDialSupported(kind, format)) return null;
    return clampNumber(value, range.min, range.max);
  }

  return {
    shutter: limitValue('shutter', getShutterSecRange(format)),
    iso: limitValue('iso', format.videoFormat.isoRange),
    whiteBalance: limitValue('whiteBalance'),
    focus: limitValue('focus'),
  };
}
