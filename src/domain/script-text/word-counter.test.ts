import { createWordCounter } from './word-counter';

it('counts each occurrence of a repeated paragraph', () => {
  expect(createWordCounter()('One two\n\nOne two')).toBe(4);
});

it('counts an edited paragraph again', () => {
  const countTextWords = createWordCounter();
  countTextWords('One two\nThree');

  expect(countTextWords('One two\nThree four five')).toBe(5);
});
