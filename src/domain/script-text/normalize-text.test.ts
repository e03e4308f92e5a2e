import { normalizeDisplayText, normalizeInsertedText } from './normalize-text';

describe('normalizeInsertedText', () => {
  it.each(['\r\n', '\r\r\n', '\r', '\v', '\f', '\u0085', '\u2028', '\u2029'])(
    'converts the line end %j',
    (lineEnd) => {
      expect(normalizeInsertedText(`one${lineEnd}two`)).toBe('one\ntwo');
    },
  );

  it('converts tabs and no-break spaces to spaces', () => {
    expect(normalizeInsertedText('a\tb\u00A0c\u202Fd')).toBe('a b c d');
  });

  it('drops NUL, byte order marks and soft hyphens', () => {
    expect(normalizeInsertedText('\uFEFFtele\u00ADprompter\0')).toBe('teleprompter');
  });

  it('keeps joiners and direction marks', () => {
    expect(normalizeInsertedText('a\u200Cb\u200Dc\u200E\u200F')).toBe(
      'a\u200Cb\u200Dc\u200E\u200F',
    );
  });

  it('composes accents', () => {
    expect(normalizeInsertedText('cafe\u0301')).toBe('caf\u00E9');
  });
});

describe('normalizeDisplayText', () => {
  it('removes indentation, repeated spaces and blank lines', () => {
    expect(normalizeDisplayText('\tOne.  Two. \r\n\r\n \r\nThree.\r\n')).toBe('One. Two.\nThree.');
  });

  it('removes the placeholder of a pasted picture', () => {
    expect(normalizeDisplayText('One\n\uFFFC\nTwo')).toBe('One\nTwo');
  });
});
