import { splitBlocks } from './split-blocks';

it('gives each paragraph its own direction', () => {
  expect(splitBlocks('Hello\nשלום')).toEqual([
    { start: 0, end: 5, direction: 'ltr', endsParagraph: true },
    { start: 6, end: 10, direction: 'rtl', endsParagraph: true },
  ]);
});

it('splits a long paragraph after a sentence', () => {
  const text = 'This sentence has 30 letters. '.repeat(20);

  expect(splitBlocks(text).map(({ end }) => end)).toEqual([480, 600]);
});

it('gives the parts of a paragraph the direction of the whole', () => {
  const text = `שלום ${'camera '.repeat(100)}`;

  expect(splitBlocks(text).map(({ direction }) => direction)).toEqual(['rtl', 'rtl']);
});

it('splits text with no spaces between whole characters', () => {
  expect(splitBlocks(`a${'😀'.repeat(600)}`).map(({ end }) => end)).toEqual([999, 1201]);
});
