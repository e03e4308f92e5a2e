import { getParagraphDirection } from './get-paragraph-direction';

it.each([
  ['English', 'Hello שלום', 'ltr'],
  ['Hebrew', 'שלום hello', 'rtl'],
  ['Arabic after a number and an emoji', '1. 🎉 مرحبا', 'rtl'],
  ['a Latin name after a right-to-left mark', '\u200FiPhone جديد', 'rtl'],
  ['no letters', '1 2 3', 'ltr'],
])('finds the direction of %s', (_name, paragraph, expectedDirection) => {
  expect(getParagraphDirection(paragraph)).toBe(expectedDirection);
});
