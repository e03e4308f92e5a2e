import fc from 'fast-check';

import {
  computeRemainingTimeMs,
  convertToCharOffset,
  convertToWordPosition,
} from './pace-timeline';
import { parseScript } from './parse-script';

it('takes the estimated read time', () => {
  const { timeline } = parseScript('one two three\nfour five six');

  expect(computeRemainingTimeMs(timeline, 0, 120)).toBe(3000);
});

it('paces each paragraph by its own writing system', () => {
  const { timeline } = parseScript('今天我们去公园散步吧\nLet us walk to the park');

  expect(convertToWordPosition(timeline, 10)).toBeCloseTo(6);
});

it('gives a cue no time of its own', () => {
  const { timeline } = parseScript('[smile]\none two\n[wave]');

  expect(computeRemainingTimeMs(timeline, 0, 120)).toBe(1000);
});

it('converts every offset of any script to a word position and back', () => {
  const fragment = fc.constantFrom('word ', '[cue]', '\n', '散', '😀', 'שלום. ', 'x'.repeat(300));

  fc.assert(
    fc.property(fc.array(fragment, { minLength: 1 }), fc.nat(), (fragments, seed) => {
      const { text, timeline } = parseScript(fragments.join(''));
      const charOffset = seed % (text.length + 1);
      const wordPosition = convertToWordPosition(timeline, charOffset);

      expect(convertToCharOffset(timeline, wordPosition)).toBeCloseTo(charOffset);
    }),
  );
});
