import { estimateFormatBitRate } from './estimate-format-bit-rate';
import { resolveTestFormat } from '../../../test/support/domain/resolve-test-format';

it('counts both files of a Dual take', () => {
  const format = resolveTestFormat({ mode: 'dual', resolution: 'hd' });

  expect(estimateFormatBitRate(format)).toBe(17_000_000);
});

it('counts one frame per interval of a timelapse', () => {
  const format = resolveTestFormat({ mode: 'timelapse', resolution: 'hd' });

  expect(estimateFormatBitRate(format, 10_000)).toBeCloseTo(28_333.33);
});
