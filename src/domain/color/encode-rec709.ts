import { MAX_LOG_LINEAR } from './log-curve';

/** Values up to here are unchanged, so that middle gray and skin keep their exposure. */
const SHOULDER_START = 0.3;
const SHOULDER_HEIGHT = 1 - SHOULDER_START;
const MAX_EXCESS = (MAX_LOG_LINEAR - SHOULDER_START) / SHOULDER_HEIGHT;

/** An extended Reinhard curve that starts with slope 1 and reaches 1 at `MAX_LOG_LINEAR`. */
function compressHighlights(linear: number): number {
  if (linear <= SHOULDER_START) return linear;
  const excess = (linear - SHOULDER_START) / SHOULDER_HEIGHT;
  const compressed = (excess * (1 + excess / (MAX_EXCESS * MAX_EXCESS))) / (1 + excess);
  return SHOULDER_START + SHOULDER_HEIGHT * Math.min(compressed, 1);
}

/** Tone-maps one channel of scene reflectance, and applies the BT.709 transfer function. */
export function encodeRec709(linear: number): number {
  if (linear <= 0) return 0;
  if (linear < 0.018) return 4.5 * linear;
  return 1.099 * compressHighlights(linear) ** 0.45 - 0.099;
}
