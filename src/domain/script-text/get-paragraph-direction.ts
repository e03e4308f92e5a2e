export type TextDirection = 'ltr' | 'rtl';

const LETTER_OR_DIRECTION_MARK = /[\p{L}\u200E\u200F\u061C]/u;
/** The right-to-left mark, and the blocks that Unicode reserves for right-to-left writing. */
const RIGHT_TO_LEFT =
  /[\u200F\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC\u{10800}-\u{10FFF}\u{1E800}-\u{1EFFF}]/u;

/** The first letter or direction mark decides, as in the Unicode Bidirectional Algorithm. */
export function getParagraphDirection(paragraph: string): TextDirection {
  const firstStrongCharacter = LETTER_OR_DIRECTION_MARK.exec(paragraph)?.[0] ?? '';
  return RIGHT_TO_LEFT.test(firstStrongCharacter) ? 'rtl' : 'ltr';
}
