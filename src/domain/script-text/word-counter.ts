import { countWords, findWords } from './words';

/**
 * Returns a function that counts the words of a text, and reads only the paragraphs that have
 * changed since its previous call. No word or cue spans a line break.
 */
export function createWordCounter(): (text: string) => number {
  let previousCounts = new Map<string, number>();

  return (text) => {
    const counts = new Map<string, number>();
    let totalCount = 0;
    for (const paragraph of text.split('\n')) {
      const count = previousCounts.get(paragraph) ?? countWords(findWords(paragraph));
      counts.set(paragraph, count);
      totalCount += count;
    }
    previousCounts = counts;
    return totalCount;
  };
}
