import { getEntriesStartingWith, type NameEntry } from './gazetteer.js';
import { isCommonWord } from './keywords.js';
import { getRole, type NameSpan, type Role } from './roles.js';
import type { Token } from './tokens.js';
import { findWordMatches, SIMILARITY, type WordMatches } from './word-matches.js';

export interface Reading {
  entry: NameEntry;
  /** How closely the typed words match the entry, from 0 to 1. */
  similarity: number;
}

interface Name extends NameSpan {
  readings: Reading[];
}

/** A run of tokens that names a town or an area, with every way to read it. */
export interface Mention extends Name {
  role: Role;
}

const MIN_READING_FIT = 0.52;
const MIN_SINGLE_WORD_LENGTH = 3;

/** A typo in an old or foreign name of a town is far less likely than an unrelated word. */
function isPlausible({ entry, similarity }: Reading): boolean {
  return entry.weight * similarity >= MIN_READING_FIT;
}

/** Keeps the longest names: Νέα Ιωνία is one name, although Ιωνία is a name too. */
function findReadings(wordMatches: WordMatches[]): Reading[] {
  const readings = [...(wordMatches[0]?.keys() ?? [])]
    .flatMap(getEntriesStartingWith)
    .map((entry) => {
      const similarities = entry.keys.map((key, index) => wordMatches[index]?.get(key) ?? 0);
      return { entry, similarity: Math.min(...similarities) };
    })
    .filter(isPlausible);
  const wordCount = Math.max(...readings.map(({ entry }) => entry.keys.length));
  return readings.filter(({ entry }) => entry.keys.length === wordCount);
}

/** False for Πλατεία, and for an abbreviation such as Αγ., which only begins a name. */
function canBeWholeName({ key, abbreviationEnding }: Token): boolean {
  const isAbbreviation = abbreviationEnding === '' && key.length < MIN_SINGLE_WORD_LENGTH;
  return !isAbbreviation && !isCommonWord(key);
}

function findNames(tokens: Token[]): Name[] {
  const wordMatches = tokens.map(findWordMatches);
  const names: Name[] = [];
  for (const [start, token] of tokens.entries()) {
    if (start < (names.at(-1)?.end ?? 0)) continue;
    const readings = findReadings(wordMatches.slice(start));
    const wordCount = readings[0]?.entry.keys.length;
    if (!wordCount || (wordCount === 1 && !canBeWholeName(token))) continue;
    const end = start + wordCount;
    // Παπάγου and Ζωγράφου are towns' names, but genitives in form like most street names.
    const isGenitiveForm = tokens[end - 1]?.key.endsWith('u');
    const similarity = Math.max(...readings.map((reading) => reading.similarity));
    const isNominative = similarity > SIMILARITY.inflected && !isGenitiveForm;
    const isInflected = similarity === SIMILARITY.inflected;
    names.push({ start, end, readings, isNominative, isInflected });
  }
  return names;
}

export function canNameArea({ readings }: Mention): boolean {
  return readings.some(({ entry }) => entry.prefectures !== undefined);
}

/** "Πύλη, Δήμος Πύλης" repeats one name, which is no further evidence for any town called so. */
function isRepetition(mention: Mention, earlierMentions: Mention[]): boolean {
  if (canNameArea(mention)) return false;
  const entries = new Set(mention.readings.map(({ entry }) => entry));
  return earlierMentions
    .filter(({ role }) => role === 'locality')
    .some((earlier) => earlier.readings.some(({ entry }) => entries.has(entry)));
}

export function findMentions(tokens: Token[]): Mention[] {
  const names = findNames(tokens);
  const mentions: Mention[] = [];
  for (const [index, name] of names.entries()) {
    const neighbours = { previous: mentions.at(-1), following: names.slice(index + 1) };
    mentions.push({ ...name, role: getRole(tokens, name, neighbours) });
  }
  return mentions.filter((mention, index) => !isRepetition(mention, mentions.slice(0, index)));
}
