import { transliterate } from '../geo/spelling.js';

/**
 * Folds case, accents and Greek letters to ASCII, so that trigrams work under any database locale.
 * Letters are folded one at a time, so that part of a word still matches the whole word.
 */
export function createSearchText(text: string): string {
  return [...text].map(transliterate).join('');
}

/** One LIKE pattern for each word of `search`, in which `%`, `_` and `\` are plain text. */
export function createSearchPatterns(search: string): string[] {
  const words = createSearchText(search).match(/\S+/g) ?? [];
  return words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`);
}
