import { countCharacters, truncateCharacters } from './characters';
import { normalizeInsertedText } from './normalize-text';
import { MAX_CHARACTER_COUNTS, type ScriptText } from './script';
import { findTextChange } from './text-change';

export interface EditedField {
  text: string;
  /** The end of the inserted text that exceeded the length limit; empty when all of it fit. */
  overflowText: string;
}

/** Normalizes what an edit inserted and cuts it to the limit. Existing text is never cut. */
export function applyTextEdit(
  fieldName: keyof ScriptText,
  previousText: string,
  nextText: string,
): EditedField {
  const maxCount = MAX_CHARACTER_COUNTS[fieldName];
  const { prefix, insertedText, suffix } = findTextChange(previousText, nextText);
  const normalizedText = normalizeInsertedText(insertedText);
  const insertion = fieldName === 'title' ? normalizedText.replace(/\n+/g, ' ') : normalizedText;

  // A character has at least one code unit, so a short text needs no counting.
  const fittingText =
    prefix.length + insertion.length + suffix.length <= maxCount
      ? prefix + insertion
      : truncateCharacters(prefix + insertion, maxCount - countCharacters(suffix));
  const fittingLength = Math.max(fittingText.length - prefix.length, 0);
  return {
    text: prefix + insertion.slice(0, fittingLength) + suffix,
    overflowText: insertion.slice(fittingLength),
  };
}
