import { createAlignment, type Alignment } from './alignment';
import { createUtterance, reviseUtterance } from './utterance';

const LONG_TRANSCRIPT = Array.from({ length: 100 }, (_, index) => `word${index}`).join(' ');

function createAlignedUtterance(transcript: string) {
  return reviseUtterance(createUtterance(createAlignment(0)), transcript, (alignment) => alignment);
}

function listAlignedWords(transcript: string, revisedTranscript: string) {
  const alignWord = jest.fn((alignment: Alignment, _text: string) => alignment);
  reviseUtterance(createAlignedUtterance(transcript), revisedTranscript, alignWord);
  return alignWord.mock.calls.map(([, text]) => text);
}

it('aligns again from the first revised word', () => {
  expect(listAlignedWords('mix the flower with', 'mix the flour with')).toEqual(['flour', 'with']);
});

it('aligns only the new word when a revision shifts the tail', () => {
  expect(listAlignedWords(LONG_TRANSCRIPT, `so ${LONG_TRANSCRIPT} next`)).toEqual(['next']);
});

it('keeps the states of only the last 24 words', () => {
  expect(createAlignedUtterance(LONG_TRANSCRIPT).tailWords).toHaveLength(24);
});
