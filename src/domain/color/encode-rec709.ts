/** Values up to here are unchanged, so that middle gray and skin keep their exposure. */
const SHOULDER_START = 0.3;
const SHOULDER_HEIGHT = 1 - SHOULDER_START;

/** An extended Reinhard curve that starts with slope 1 and reaches 1 at `maxLinear`. */
function compressHighlights(linear: number, maxLinear: number): number {
  if (linear <= SHOULDER_START) return linear;
  const excess = (linear - SHOULDER_START) / SHOULDER_HEIGHT;
  const maxExcess = (maxLinear - SHOULDER_START) / SHOULDER_HEIGHT;
  const compressed = (excess * (1 + excess / (maxExcess * maxExcess))) / (1 + excess);
  return SHOULDER_START + SHOULDER_HEIGHT * Math.min(compressed, 1);
}

/** Tone-maps one channel of scene reflectance, and applies the BT.709 transfer function. */
export function encodeRec709(linear: number, maxLinear: number): number {
  if (linear <= 0) return 0;
  if (linear < 0.018) return 4.5 * linear;
  return 1.099 * compressHighlights(linear, maxLinear) ** 0.45 - 0.099;
}
