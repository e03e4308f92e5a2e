import type { Lens, Stabilization } from '@capture-engine/contract';

import { NOMINAL_HEIGHTS } from './classify-resolution';
import type { StreamOptions } from './find-compatible-format';
import type { FormatCandidate } from './format-candidates';
import { getSensorModeCost } from './get-sensor-mode-cost';
import { isProResCodec } from './is-prores-codec';

/** Identifies a lens without its id, which differs in Cinematic. */
export type LensPreference = Pick<Lens, 'position' | 'magnification'>;

export interface FormatPreference extends LensPreference, StreamOptions {
  resolution: 'hd' | '4k';
  isOpenGate: boolean;
}

/** The lower the cost, the nearer `candidate` is to `preference` in one option. */
type CostFunction = (candidate: FormatCandidate, preference: FormatPreference) => number;

const STABILIZATION_LEVELS: Stabilization[] = ['off', 'standard', 'cinematic', 'extended'];

/** Ranks every value up to `preferred`, nearest first, before any value above it. */
function getDowngradeCost(value: number, preferred: number): number {
  return value <= preferred ? preferred - value : value;
}

const getResolutionCost: CostFunction = ({ resolution, videoFormat }, preference) => {
  if (resolution !== 'full_sensor') return resolution === preference.resolution ? 1 : 2;
  const givesSharperCrop = videoFormat.height > NOMINAL_HEIGHTS[preference.resolution];
  return preference.isOpenGate && givesSharperCrop ? 0 : 3;
};

const getColorCost: CostFunction = ({ colorProfile }, preference) => {
  if (colorProfile === preference.colorProfile) return 0;
  return colorProfile === 'sdr' ? 1 : 2;
};

const getCodecCost: CostFunction = ({ codec }, preference) => {
  if (codec === preference.codec) return 0;
  if (isProResCodec(codec) === isProResCodec(preference.codec)) return 1;
  return codec === 'hevc' ? 2 : 3;
};

const getStabilizationCost: CostFunction = ({ stabilization }, preference) =>
  getDowngradeCost(
    STABILIZATION_LEVELS.indexOf(stabilization),
    STABILIZATION_LEVELS.indexOf(preference.stabilization),
  );

/** In decreasing priority: a later option is given up to keep an earlier one. */
const COST_FUNCTIONS: CostFunction[] = [
  ({ lens }, { position }) => Number(lens.position !== position),
  ({ lens }, { magnification }) => Math.abs(lens.magnification - magnification),
  (candidate, { fps }) => getDowngradeCost(candidate.fps, fps),
  getResolutionCost,
  getColorCost,
  getCodecCost,
  ({ videoFormat }) => -videoFormat.height,
  getStabilizationCost,
  ({ secondary }) => Math.abs((secondary?.lens.magnification ?? 1) - 1),
  (candidate, { isMultiCamera }) => Number(candidate.isMultiCamera !== isMultiCamera),
  ({ videoFormat }) => getSensorModeCost(videoFormat),
];

/** Returns null only when `candidates` is empty. */
export function selectNearestCandidate(
  candidates: FormatCandidate[],
  preference: FormatPreference,
): FormatCandidate | null {
  let remaining = candidates;
  for (const getCost of COST_FUNCTIONS) {
    const costs = remaining.map((candidate) => getCost(candidate, preference));
    const minCost = costs.reduce((min, cost) => Math.min(min, cost), Infinity);
    remaining = remaining.filter((_, index) => costs[index] === minCost);
  }
  return remaining[0] ?? null;
}
