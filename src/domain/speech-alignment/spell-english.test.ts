import { spellEnglish } from './spell-english';

it.each([
  ['0', 'zero'],
  ['18,650', 'eighteen thousand six hundred fifty'],
  ['3000000', 'three million'],
  ['52.05', 'fifty two point zero five'],
  ['$79.99', 'seventy nine dollars ninety nine'],
  ['1987', 'nineteen eighty seven'],
  ['2005', 'two thousand five'],
  ['007', 'zero zero seven'],
  ['example.com/shop', 'example dot com slash shop'],
])('spells %s as "%s"', (text, expectedText) => {
  expect(spellEnglish(text)).toBe(expectedText);
});

it('does not spell the periods of an abbreviation', () => {
  expect(spellEnglish('p.m.')).toBe('p.m.');
});
