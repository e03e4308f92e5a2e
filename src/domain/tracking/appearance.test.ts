import { computeAppearanceDistance } from './appearance';
import { RED } from '../../../test/support/domain/build-detections';

const buildGray = (level: number) => Array<number>(24).fill(level);

it('ignores a change of exposure', () => {
  const darkerRed = RED.map((level) => 0.75 * level);

  expect(computeAppearanceDistance(RED, darkerRed)).toBeCloseTo(0, 0);
});

it('does not take light clothes for dark ones at a higher exposure', () => {
  expect(computeAppearanceDistance(buildGray(200), buildGray(50))).toBeCloseTo(55, 0);
});

it('finds no difference between two black images', () => {
  expect(computeAppearanceDistance(buildGray(0), buildGray(0))).toBe(0);
});
