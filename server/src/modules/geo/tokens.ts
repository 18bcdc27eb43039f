import { getPhoneticKey, removeAccents } from './spelling.js';

export interface Token {
  kind: 'word' | 'number' | 'separator';
  /** The phonetic key of a word, or the text of any other token. */
  key: string;
  /** Set for a shortened word: "" for Θεσσαλ., and the key after the slash for Θεσ/νίκη. */
  abbreviationEnding?: string;
}

// A number takes its suffix (12Α, 3ο, 25ης). In Greeklish, 8, 9 and 3 are letters inside a word.
const NUMBER = String.raw`\d+(?:[.,]\d+)?(?:ης|ου|is|hs|\p{L})?(?!\p{L})|\d+ο?(?=\p{sc=Greek})`;
const WORD = String.raw`[389]?\p{L}+(?:[0389][a-z]+)*`;
const TOKEN_PATTERN = new RegExp(
  String.raw`(?<number>${NUMBER})|(?<word>${WORD})(?:/(?<ending>\p{L}+)|(?<dot>\.))?|[,;&()\n]`,
  'gu',
);

// Ε.Ο., Π.Ε.Ο. and Ν.Ε.Ο. stand for the national road, its old and its new route.
const HIGHWAY_INITIALS = /(?<!\p{L})(?:[πν]\.? ?)?[εe][./] ?[οo](?!\p{L})\.?/gu;

// A longer part before a slash is a whole word: Λάρισας/Βόλου.
const MAX_CONTRACTION_START_LENGTH = 5;

// Capitals that look the same in both alphabets are mixed when the keyboard is switched late.
const LATIN_HOMOGLYPHS = 'ABEZHIKMNOPTYX';
const GREEK_HOMOGLYPHS = 'ΑΒΕΖΗΙΚΜΝΟΡΤΥΧ';

function replaceHomoglyphs(word: string): string {
  if (!/\p{sc=Greek}/u.test(word)) return word;
  return word.replace(
    /[A-Z]/g,
    (letter) => GREEK_HOMOGLYPHS[LATIN_HOMOGLYPHS.indexOf(letter)] ?? letter,
  );
}

function createWordToken(word: string, abbreviationEnding?: string): Token {
  return { kind: 'word', key: getPhoneticKey(word), abbreviationEnding };
}

function createTokens(match: RegExpExecArray): Token[] {
  const { number, word, ending, dot } = match.groups ?? {};
  if (number) return [{ kind: 'number', key: number }];
  if (!word) return [{ kind: 'separator', key: match[0] }];
  if (!ending) return [createWordToken(word, dot ? '' : undefined)];
  return word.length <= MAX_CONTRACTION_START_LENGTH
    ? [createWordToken(word, getPhoneticKey(ending))]
    : [createWordToken(word), createWordToken(ending)];
}

export function tokenizeAddress(address: string): Token[] {
  const text = removeAccents(address)
    .replace(/\p{L}+/gu, replaceHomoglyphs)
    .toLowerCase()
    .replace(HIGHWAY_INITIALS, 'εο ');
  return [...text.matchAll(TOKEN_PATTERN)].flatMap(createTokens);
}
