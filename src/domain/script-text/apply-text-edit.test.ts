import { applyTextEdit } from './apply-text-edit';

it('normalizes pasted text', () => {
  expect(applyTextEdit('body', 'A D', 'A B\r\nC D').text).toBe('A B\nC D');
});

it('keeps a title on one line', () => {
  expect(applyTextEdit('title', '', 'Lake\r\n\r\nwalk').text).toBe('Lake walk');
});

it('accepts a body of exactly 50,000 characters', () => {
  expect(applyTextEdit('body', '', 'a'.repeat(50_000)).overflowText).toBe('');
});

it('reports the end of a paste that exceeds the limit', () => {
  expect(applyTextEdit('body', '', `${'a'.repeat(50_000)}extra`).overflowText).toBe('extra');
});

it('cuts a paste in the middle instead of the text after it', () => {
  const ending = 'z'.repeat(77);

  expect(applyTextEdit('title', `a${ending}`, `a12345${ending}`)).toEqual({
    text: `a12${ending}`,
    overflowText: '345',
  });
});

it('counts an emoji as one character at the limit', () => {
  expect(applyTextEdit('title', '', '👍🏽'.repeat(81))).toEqual({
    text: '👍🏽'.repeat(80),
    overflowText: '👍🏽',
  });
});

it('does not split an emoji that shares a surrogate with its neighbor', () => {
  const fullTitle = '😀'.repeat(80);

  expect(applyTextEdit('title', fullTitle, `😁${fullTitle}`)).toEqual({
    text: fullTitle,
    overflowText: '😁',
  });
});
