import { countCharacters, truncateCharacters } from './characters';

const COMPOUND_CHARACTERS = [
  ['an emoji', '😀'],
  ['a family emoji', '👨‍👩‍👧'],
  ['an emoji with a skin tone', '👍🏽'],
  ['a flag', '🇯🇵'],
  ['a keycap', '1️⃣'],
  ['a letter with a combining accent', 'e\u0301'],
  ['a Thai syllable with two marks', 'ที่'],
];

it.each(COMPOUND_CHARACTERS)('counts %s as one character', (_name, character) => {
  expect(countCharacters(`a${character}b`)).toBe(3);
});

it.each(COMPOUND_CHARACTERS)('does not split %s', (_name, character) => {
  expect(truncateCharacters(`a${character}${character}`, 2)).toBe(`a${character}`);
});
