// The constants of the hybrid log-gamma transfer function in ITU-R BT.2100.
const HLG_A = 0.17883277;
const HLG_B = 0.28466892;
const HLG_C = 0.55991073;

/** The scene light of the code value 0.75, which ITU-R BT.2408 assigns to diffuse white. */
const REFERENCE_WHITE_LIGHT = 0.26496256;

/** Returns the scene reflectance of a code value from 0 to 1; middle gray is 0.18. */
export function decodeHlg(code: number): number {
  const light = code <= 0.5 ? (code * code) / 3 : (Math.exp((code - HLG_C) / HLG_A) + HLG_B) / 12;
  return light / REFERENCE_WHITE_LIGHT;
}
