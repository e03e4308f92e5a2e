import { computeReadTimeMs, countWords, findWords } from './words';

it.each([
  ['contractions and hyphens', 'It’s a well-known trick.', 4],
  ['numbers', 'Only $1,299.99 in 2027', 4],
  ['words joined by a dash', 'Wait—really…yes', 3],
  ['emoji and lone punctuation', 'Go 🎉 - now !', 2],
  ['a cue', 'Hello [wave at the lens] again', 2],
  ['an unclosed bracket', 'Hello [wave again', 3],
  ['Arabic', 'مرحبا بكم جميعا', 3],
  ['Korean', '안녕하세요 여러분', 2],
  ['Chinese', '今天我们去公园散步吧。', 6],
  ['Japanese', '今日はカメラ', 2.6],
  ['Thai', 'สวัสดี', 1.4],
  ['a Latin name inside Chinese', '我用iPhone拍', 2.8],
])('counts the words of %s', (_name, text, expectedCount) => {
  expect(countWords(findWords(text))).toBeCloseTo(expectedCount);
});

it('estimates 48 s for 112 words at 140 words a minute', () => {
  expect(computeReadTimeMs(112, 140)).toBe(48_000);
});
