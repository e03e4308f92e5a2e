// The published constants of the Apple Log transfer function, which both gamuts share.
const MIN_LINEAR = -0.05641088;
const TOE_END_LINEAR = 0.01;
const TOE_SCALE = 47.28711236;
const LINEAR_OFFSET = 0.00964052;
const CODE_PER_STOP = 0.08550479;
const CODE_OFFSET = 0.69336945;
const TOE_END_CODE = TOE_SCALE * (TOE_END_LINEAR - MIN_LINEAR) ** 2;

/** Returns the scene reflectance of a code value from 0 to 1; middle gray is 0.18. */
export function decodeLog(code: number): number {
  if (code < 0) return MIN_LINEAR;
  if (code < TOE_END_CODE) return Math.sqrt(code / TOE_SCALE) + MIN_LINEAR;
  return 2 ** ((code - CODE_OFFSET) / CODE_PER_STOP) - LINEAR_OFFSET;
}
