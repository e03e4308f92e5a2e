import { listContextualStrings } from './list-contextual-strings';
import { parseScript } from './parse-script';

it('lists names, then long words by decreasing length', () => {
  const script = parseScript('Today a vertical from Hallstatt. ProRes needs stabilization.');

  expect(listContextualStrings(script)).toEqual([
    'Hallstatt',
    'ProRes',
    'stabilization',
    'vertical',
  ]);
});

it('leaves out cues', () => {
  expect(listContextualStrings(parseScript('Look [gesture toward Hallstatt]'))).toEqual([]);
});

it('lists at most 100 words', () => {
  const body = Array.from({ length: 150 }, (_, index) => `product${index}`).join(' ');

  expect(listContextualStrings(parseScript(body))).toHaveLength(100);
});
