import { deriveTitle } from './derive-title';

it('uses the first line that has text', () => {
  expect(deriveTitle('\n  \n  Lake walk \nWe left at six.')).toBe('Lake walk');
});

it('cuts a long line after a whole word', () => {
  expect(deriveTitle('mountain '.repeat(5) + 'lakeshore '.repeat(9))).toBe(
    'mountain mountain mountain mountain mountain lakeshore lakeshore lakeshore',
  );
});

it('cuts a line with no spaces at 80 characters', () => {
  expect(deriveTitle('山'.repeat(100))).toBe('山'.repeat(80));
});

it('is empty for a blank body', () => {
  expect(deriveTitle(' \n\uFFFC')).toBe('');
});
