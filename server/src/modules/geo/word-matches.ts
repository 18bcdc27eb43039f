import { distance } from 'fastest-levenshtein';
import { nameKeys } from './gazetteer.js';
import { isCommonWord } from './keywords.js';
import { getInflectedKeys, getPhoneticKey, getPhoneticKeys } from './spelling.js';
import type { Token } from './tokens.js';

/** The name keys that a token may stand for, each with a similarity from 0 to 1. */
export type WordMatches = Map<string, number>;

export const SIMILARITY = {
  exact: 1,
  abbreviated: 0.95,
  inflected: 0.9,
  truncated: 0.6,
  mistyped: 0.55,
};
const MIN_TRUNCATED_LENGTH = 4;
const MIN_MISTYPED_LENGTH = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 10;

const SAINT = 'Άγιος Αγία Άγιοι Άγιο Αγιές';
const OLD = 'Παλαιός Παλαιά Παλαιό';
const ABBREVIATIONS = new Map(
  Object.entries({
    Αγ: SAINT,
    St: SAINT,
    Saint: SAINT,
    Α: `Άνω ${SAINT}`,
    Ν: 'Νέος Νέα Νέο Νέοι',
    New: 'Νέος Νέα Νέο Νέοι',
    Κ: 'Κάτω',
    Π: OLD,
    Παλ: OLD,
    Μ: 'Μεγάλη Μεγάλο Μεγάλα Μέγα Μικρό Μικρή',
    Μεγ: 'Μεγάλη Μεγάλο Μεγάλα Μέγα',
    Αρχ: 'Αρχαία Αρχαίο Αρχαίες',
    Ι: 'Ιωάννης',
  }).map(([abbreviation, words]) => [getPhoneticKey(abbreviation), getPhoneticKeys(words)]),
);

const nameKeysByInflectedKey = new Map<string, string[]>();
for (const nameKey of nameKeys) {
  for (const key of getInflectedKeys(nameKey)) {
    nameKeysByInflectedKey.set(key, [...(nameKeysByInflectedKey.get(key) ?? []), nameKey]);
  }
}

// Typos are rare in the first letter, so only keys that share it are scanned.
const nameKeysByInitial = new Map<string | undefined, string[]>();
for (const key of nameKeys) {
  nameKeysByInitial.set(key[0], [...(nameKeysByInitial.get(key[0]) ?? []), key]);
}

function findExpansions(start: string, ending: string): string[] {
  if (start.length + ending.length < MIN_TRUNCATED_LENGTH) return [];
  return (nameKeysByInitial.get(start[0]) ?? [])
    .filter((key) => key.startsWith(start))
    .filter((key) => [key, ...getInflectedKeys(key)].some((form) => form.endsWith(ending)));
}

function isTransposition(left: string, right: string): boolean {
  const index = [...left].findIndex((letter, position) => letter !== right[position]);
  const swappedPair = left.charAt(index + 1) + left.charAt(index);
  return left.slice(0, index) + swappedPair + left.slice(index + 2) === right;
}

function findSimilarKeys(typedKey: string): string[] {
  if (typedKey.length < MIN_MISTYPED_LENGTH) return [];
  const maxEditCount = typedKey.length >= MIN_LENGTH_FOR_TWO_TYPOS ? 2 : 1;
  return (nameKeysByInitial.get(typedKey[0]) ?? []).filter(
    (key) =>
      key.length >= MIN_MISTYPED_LENGTH &&
      Math.abs(key.length - typedKey.length) <= maxEditCount &&
      (distance(key, typedKey) <= maxEditCount || isTransposition(key, typedKey)),
  );
}

export function findWordMatches({ kind, key, abbreviationEnding }: Token): WordMatches {
  const matches: WordMatches = new Map();
  if (kind !== 'word') return matches;
  const addMatches = (keys: string[] | undefined, similarity: number): void => {
    for (const nameKey of keys ?? []) if (!matches.has(nameKey)) matches.set(nameKey, similarity);
  };

  if (abbreviationEnding) {
    const expansions = findExpansions(key, abbreviationEnding);
    const nominatives = expansions.filter((nameKey) => nameKey.endsWith(abbreviationEnding));
    addMatches(nominatives, SIMILARITY.abbreviated);
    addMatches(expansions, SIMILARITY.inflected);
    return matches;
  }
  if (nameKeys.has(key)) matches.set(key, SIMILARITY.exact);
  addMatches(ABBREVIATIONS.get(key), SIMILARITY.abbreviated);
  addMatches(nameKeysByInflectedKey.get(key), SIMILARITY.inflected);
  if (matches.size > 0 || isCommonWord(key)) return matches;

  if (abbreviationEnding === '') addMatches(findExpansions(key, ''), SIMILARITY.truncated);
  addMatches(findSimilarKeys(key), SIMILARITY.mistyped);
  return matches;
}
