/** Word processors use a vertical tab for a line break and a form feed for a page break. */
const LINE_END = /\r+\n|[\r\v\f\u0085\u2028\u2029]/g;
const TAB_OR_SPECIAL_SPACE = /[\t\u00A0\u2000-\u200A\u202F\u205F]/g;
/** Control characters other than the line feed, soft hyphens and byte order marks. */
const INVISIBLE_CHARACTER = /(?!\n)[\p{Cc}\u00AD\uFEFF]/gu;
/** Stands for a pasted picture, and for pending dictation on iOS. */
const OBJECT_REPLACEMENT_CHARACTER = /\uFFFC/g;

/** Cleans text as it enters a field. Joiners and direction marks are kept. */
export function normalizeInsertedText(text: string): string {
  return text
    .replace(LINE_END, '\n')
    .replace(TAB_OR_SPECIAL_SPACE, ' ')
    .replace(INVISIBLE_CHARACTER, '')
    .normalize('NFC');
}

/** Returns the text that the teleprompter shows: one paragraph a line, with single spaces. */
export function normalizeDisplayText(text: string): string {
  return normalizeInsertedText(text)
    .replace(OBJECT_REPLACEMENT_CHARACTER, ' ')
    .replace(/ {2,}/g, ' ')
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '')
    .join('\n');
}
