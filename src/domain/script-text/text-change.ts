/** One contiguous replacement: both texts start with `prefix` and end with `suffix`. */
interface TextChange {
  prefix: string;
  insertedText: string;
  suffix: string;
}

function isLowSurrogate(text: string, index: number): boolean {
  const codeUnit = text.charCodeAt(index);
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}

export function findTextChange(previousText: string, nextText: string): TextChange {
  const lengthChange = nextText.length - previousText.length;
  let start = 0;
  while (start < nextText.length && nextText[start] === previousText[start]) start += 1;
  if (start > 0 && isLowSurrogate(nextText, start)) start -= 1;

  const minEnd = start + Math.max(lengthChange, 0);
  let end = nextText.length;
  while (end > minEnd && nextText[end - 1] === previousText[end - 1 - lengthChange]) end -= 1;
  if (isLowSurrogate(nextText, end)) end += 1;

  return {
    prefix: nextText.slice(0, start),
    insertedText: nextText.slice(start, end),
    suffix: nextText.slice(end),
  };
}

/** Returns the offset in `nextText` of the character at `charOffset` in `previousText`. */
export function mapCharOffset(previousText: string, nextText: string, charOffset: number): number {
  const { prefix, suffix } = findTextChange(previousText, nextText);
  if (charOffset <= prefix.length) return charOffset;
  const distanceToEnd = previousText.length - charOffset;
  return distanceToEnd <= suffix.length ? nextText.length - distanceToEnd : prefix.length;
}
