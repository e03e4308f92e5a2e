import type { CaptureFormat } from '@/domain/capture-format/capture-format';
import type { NumberRange } from '@capture-engine/contract';

import { getShutterSecRange } from './exposure-limits';
import { formatShutter, KELVIN_STEP } from './format-dial-value';
import type { DialKind } from './manual-values';
import { convertDegreesToShutter, type ShutterUnit } from './shutter-angle';

export interface DialStep {
  /** In the unit of `ManualValues`. */
  value: number;
  /** Null on a minor tick. */
  label: string | null;
}

// In each table, a group is one labelled step and the minor steps that follow it.

/** Thirds of a stop, and the 180° and 360° shutters of each frame rate. */
const SHUTTER_DENOMINATOR_GROUPS = [
  [16_000, 12_800, 10_000],
  [8000, 6400, 5000],
  [4000, 3200, 2500],
  [2000, 1600, 1250],
  [1000, 800, 640],
  [500, 480, 400, 320],
  [250, 240, 200, 160],
  [125, 120, 100, 96, 80],
  [60, 50, 48, 40],
  [30, 25, 24, 20],
  [15, 13, 10],
  [8, 6, 5],
  [4, 3, 2.5],
];
const SHUTTER_SEC_GROUPS = [
  ...SHUTTER_DENOMINATOR_GROUPS.map((group) => group.map((denominator) => 1 / denominator)),
  [0.5, 0.6, 0.8],
  [1, 1.3, 1.6],
  [2, 2.5, 3],
  [4, 5, 6],
  [8, 10, 13],
  [15, 20, 25],
  [30],
];
/** Includes the angles that avoid flicker under 50 Hz and 60 Hz light, such as 172.8°. */
const SHUTTER_ANGLE_GROUPS = [
  [1, 2, 3],
  [4, 5.6, 8, 11.2],
  [15, 22.5, 30, 37.5],
  [45, 60, 72, 86.4],
  [90, 108, 120, 135],
  [144, 150, 160, 172.8],
  [180, 190, 200, 210],
  [216, 225, 240, 259.2],
  [270, 288, 300, 315],
  [324, 335, 345.6],
  [360],
];
const ISO_GROUPS = [
  [25, 32, 40],
  [50, 64, 80],
  [100, 125, 160],
  [200, 250, 320],
  [400, 500, 640],
  [800, 1000, 1250],
  [1600, 2000, 2500],
  [3200, 4000, 5000],
  [6400, 8000, 10_000],
  [12_800],
];

const WHITE_BALANCE_STEPS = Array.from({ length: 161 }, (_, index): DialStep => {
  const kelvin = 2000 + index * KELVIN_STEP;
  return { value: kelvin, label: kelvin % 500 === 0 ? String(kelvin) : null };
});
const FOCUS_END_LABELS: Partial<Record<number, string>> = { 0: 'Near', 1: 'Far' };
const FOCUS_STEPS = Array.from({ length: 101 }, (_, index): DialStep => {
  const position = index / 100;
  const label = FOCUS_END_LABELS[position] ?? String(position);
  return { value: position, label: index % 10 === 0 ? label : null };
});

function buildSteps(
  groups: number[][],
  { min, max }: NumberRange,
  formatLabel: (value: number) => string,
): DialStep[] {
  return groups
    .flatMap((group) =>
      group.map((value, index) => ({ value, label: index === 0 ? formatLabel(value) : null })),
    )
    .filter(({ value }) => value >= min && value <= max);
}

function listShutterSteps(format: CaptureFormat, unit: ShutterUnit): DialStep[] {
  const { fps } = format.configuration;
  const groups =
    unit === 'degrees'
      ? SHUTTER_ANGLE_GROUPS.map((group) =>
          group.map((angle) => convertDegreesToShutter(angle, fps)),
        )
      : SHUTTER_SEC_GROUPS;
  return buildSteps(groups, getShutterSecRange(format), (shutterSec) =>
    formatShutter(shutterSec, { unit, fps }),
  );
}

/** Starts at the sensor's base ISO, which has the least noise and is seldom a standard value. */
function listIsoSteps(isoRange: NumberRange): DialStep[] {
  const steps = buildSteps(ISO_GROUPS, isoRange, String);
  const hasBaseIso = steps[0]?.value === Math.round(isoRange.min);
  return hasBaseIso ? steps : [{ value: isoRange.min, label: null }, ...steps];
}

/** Returns the steps that `format` allows, in ascending order. */
export function listDialSteps(
  kind: DialKind,
  format: CaptureFormat,
  unit: ShutterUnit,
): DialStep[] {
  switch (kind) {
    case 'shutter':
      return listShutterSteps(format, unit);
    case 'iso':
      return listIsoSteps(format.videoFormat.isoRange);
    case 'whiteBalance':
      return WHITE_BALANCE_STEPS;
    case 'focus':
      return FOCUS_STEPS;
  }
}

export function findNearestStepIndex(steps: DialStep[], value: number): number {
  const distances = steps.map((step) => Math.abs(step.value - value));
  return distances.indexOf(Math.min(...distances));
}
