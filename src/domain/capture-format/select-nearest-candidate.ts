import type { Resolution } from '@/domain/take/take';
import type { ColorProfile, Lens, Stabilization } from '@capture-engine/contract';

import type { LensFormat } from './capture-format';
import type { StreamOptions } from './find-compatible-format';
import type { FormatGroup } from './format-groups';
import { getSensorModeCost } from './get-sensor-mode-cost';
import { isProResCodec } from './is-prores-codec';

/** Identifies a lens without its id, which differs in Cinematic. */
export type LensPreference = Pick<Lens, 'position' | 'magnification'>;

export interface FormatPreference extends StreamOptions {
  resolution: 'hd' | '4k';
  isOpenGate: boolean;
}

/** One combination of the values of a `FormatGroup`. */
export interface FormatCandidate extends LensFormat, StreamOptions {
  resolution: Resolution;
  secondary: LensFormat | null;
}

/** The lower the cost, the nearer `value` is to `preference`. */
type CostFunction<Value> = (value: Value, preference: FormatPreference) => number;

/** From the weakest to the strongest. */
export const STABILIZATION_LEVELS: Stabilization[] = ['off', 'standard', 'cinematic', 'extended'];

/** Ranks every value up to `preferred`, nearest first, before any value above it. */
function getDowngradeCost(value: number, preferred: number): number {
  return value <= preferred ? preferred - value : value;
}

const getFrameRateCost: CostFunction<number> = (fps, preference) =>
  getDowngradeCost(fps, preference.fps);

const getResolutionCost: CostFunction<FormatCandidate> = ({ resolution }, preference) => {
  if (resolution === 'full_sensor') return preference.isOpenGate ? 0 : 3;
  return resolution === preference.resolution ? 1 : 2;
};

const getColorCost: CostFunction<ColorProfile> = (colorProfile, preference) => {
  if (colorProfile === preference.colorProfile) return 0;
  return colorProfile === 'sdr' ? 1 : 2;
};

const getCodecCost: CostFunction<FormatCandidate> = ({ codec }, preference) => {
  if (codec === preference.codec) return 0;
  if (isProResCodec(codec) === isProResCodec(preference.codec)) return 1;
  return codec === 'hevc' ? 2 : 3;
};

const getStabilizationCost: CostFunction<Stabilization> = (stabilization, preference) =>
  getDowngradeCost(
    STABILIZATION_LEVELS.indexOf(stabilization),
    STABILIZATION_LEVELS.indexOf(preference.stabilization),
  );

/** In decreasing priority: a later option is downgraded to keep an earlier one. */
const COST_FUNCTIONS: CostFunction<FormatCandidate>[] = [
  ({ fps }, preference) => getFrameRateCost(fps, preference),
  getResolutionCost,
  ({ colorProfile }, preference) => getColorCost(colorProfile, preference),
  getCodecCost,
  ({ videoFormat }) => -videoFormat.height,
  ({ stabilization }, preference) => getStabilizationCost(stabilization, preference),
  ({ secondary }) => Math.abs((secondary?.lens.magnification ?? 1) - 1),
  (candidate, { isMultiCamera }) => Number(candidate.isMultiCamera !== isMultiCamera),
  ({ videoFormat }) => getSensorModeCost(videoFormat),
  ({ secondary }) => (secondary ? getSensorModeCost(secondary.videoFormat) : 0),
];

function selectNearestValue<Value>(
  values: Value[],
  getCost: CostFunction<Value>,
  preference: FormatPreference,
): Value {
  return values.reduce((nearest, value) =>
    getCost(value, preference) < getCost(nearest, preference) ? value : nearest,
  );
}

function selectGroupCandidate(group: FormatGroup, preference: FormatPreference): FormatCandidate {
  return {
    lens: group.lens,
    videoFormat: group.videoFormat,
    resolution: group.resolution,
    secondary: group.secondary,
    isMultiCamera: group.isMultiCamera,
    codec: group.codec,
    fps: selectNearestValue(group.frameRates, getFrameRateCost, preference),
    colorProfile: selectNearestValue(group.colorProfiles, getColorCost, preference),
    stabilization: selectNearestValue(group.stabilizations, getStabilizationCost, preference),
  };
}

/** Returns null only when `groups` is empty. */
export function selectNearestCandidate(
  groups: FormatGroup[],
  preference: FormatPreference,
): FormatCandidate | null {
  let remaining = groups.map((group) => selectGroupCandidate(group, preference));
  for (const getCost of COST_FUNCTIONS) {
    const costs = remaining.map((candidate) => getCost(candidate, preference));
    const minCost = Math.min(...costs);
    remaining = remaining.filter((_, index) => costs[index] === minCost);
  }
  return remaining[0] ?? null;
}

/** The side of the phone matters before the magnification. Returns null when `lenses` is empty. */
export function selectNearestLens(lenses: Lens[], preference: LensPreference): Lens | null {
  const getSideCost = (lens: Lens): number => Number(lens.position !== preference.position);
  const getZoomCost = (lens: Lens): number =>
    Math.abs(lens.magnification - preference.magnification);
  const [nearestLens] = [...lenses].sort(
    (first, second) =>
      getSideCost(first) - getSideCost(second) || getZoomCost(first) - getZoomCost(second),
  );
  return nearestLens ?? null;
}
