import { buildDualPlan } from './build-dual-plan';
import { buildTestTake } from '../../../test/support/domain/build-test-take';

function getInsetStartMs(isSourceFinalized: boolean) {
  return buildDualPlan({
    take: buildTestTake({ mode: 'dual', durationSec: 15, isSourceFinalized }),
    sourceUri: 'source.mov',
    inset: { uri: 'source-inset.mov', durationMs: 15_200 },
    layouts: [],
  }).layers[1]?.startMs;
}

it('aligns the two recordings by their ends', () => {
  expect(getInsetStartMs(true)).toBe(-200);
});

it('aligns interrupted recordings by their starts', () => {
  expect(getInsetStartMs(false)).toBe(0);
});
