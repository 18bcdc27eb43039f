import {
  DIRECTION_KEYS,
  GENERIC_NAME_KEYS,
  HIGHWAY_KEYS,
  MUNICIPALITY_KEYS,
  PREFECTURE_KEYS,
  STREET_PREFIX_KEYS,
  STREET_SUFFIX_KEYS,
} from './keywords.js';
import type { Token } from './tokens.js';

/** What a name is in an address. A highway is named after the towns at its start and end. */
export type Role =
  | 'locality'
  | 'prefecture'
  | 'generic'
  | 'possibleStreet'
  | 'street'
  | 'highwayStart'
  | 'highwayEnd';

/** The tokens from `start` up to, but not including, `end`. */
export interface NameSpan {
  start: number;
  end: number;
  isNominative: boolean;
  /** True when the words match a name only in another grammatical case. */
  isInflected: boolean;
}

interface Neighbours {
  previous?: NameSpan & { role: Role };
  following: NameSpan[];
}

const MAX_TRAILING_STREET_WORDS = 2;

function hasKey(token: Token | undefined, keys: ReadonlySet<string>): boolean {
  return token !== undefined && keys.has(token.key);
}

function isBeforeHouseNumber(tokens: Token[], end: number): boolean {
  return tokens[end]?.kind === 'number' && !hasKey(tokens[end + 1], HIGHWAY_KEYS);
}

/** True for Πατρών in "Παλαιών Πατρών Γερμανού 3". */
function isInsideStreetName(tokens: Token[], span: NameSpan): boolean {
  const wordCount = tokens.slice(span.end).findIndex(({ kind }) => kind !== 'word');
  const end = span.end + wordCount;
  return (
    wordCount > 0 && wordCount <= MAX_TRAILING_STREET_WORDS && isBeforeHouseNumber(tokens, end)
  );
}

function isGenericPrefix(tokens: Token[], { start, end }: NameSpan): boolean {
  return (
    end === start + 1 && hasKey(tokens[start], GENERIC_NAME_KEYS) && tokens[end]?.kind === 'word'
  );
}

function getHighwayRole(
  tokens: Token[],
  span: NameSpan,
  { previous }: Neighbours,
): Role | undefined {
  if (previous?.role === 'highwayStart' && previous.end === span.start) return 'highwayEnd';
  const precedingTokens = tokens.slice(previous?.end ?? 0, span.start);
  const markerIndex = precedingTokens.findLastIndex((token) => hasKey(token, HIGHWAY_KEYS));
  if (markerIndex === -1 || span.isNominative) return undefined;
  const isSeparated = precedingTokens.slice(markerIndex).some(({ kind }) => kind === 'separator');
  return isSeparated ? undefined : 'highwayStart';
}

/** Street names are genitives: "Αθηνών 12" is a street, and "Αθήνα 12" may be the town. */
function getStreetRole(tokens: Token[], span: NameSpan, neighbours: Neighbours): Role | undefined {
  const before = tokens[span.start - 1];
  const after = tokens[span.end];
  if (hasKey(before, STREET_PREFIX_KEYS) || hasKey(after, STREET_SUFFIX_KEYS)) return 'street';
  if (isBeforeHouseNumber(tokens, span.end) || before?.key === '&' || after?.key === '&') {
    return span.isNominative ? 'possibleStreet' : 'street';
  }
  if (span.isInflected && isInsideStreetName(tokens, span)) return 'street';

  const isBeforeTown = neighbours.following.some(
    ({ isNominative, end }) => isNominative && !isBeforeHouseNumber(tokens, end),
  );
  const isPossibleStreet = span.isNominative
    ? isBeforeTown && isInsideStreetName(tokens, span)
    : (isBeforeTown && neighbours.previous?.role !== 'locality') ||
      isInsideStreetName(tokens, span);
  return isPossibleStreet ? 'possibleStreet' : undefined;
}

export function getRole(tokens: Token[], span: NameSpan, neighbours: Neighbours): Role {
  const before = tokens[span.start - 1];
  if (hasKey(before, PREFECTURE_KEYS)) return 'prefecture';
  if (isGenericPrefix(tokens, span)) return 'generic';
  if (hasKey(before, DIRECTION_KEYS)) return 'highwayEnd';
  if (hasKey(before, MUNICIPALITY_KEYS) && !isBeforeHouseNumber(tokens, span.end))
    return 'locality';
  return (
    getHighwayRole(tokens, span, neighbours) ??
    getStreetRole(tokens, span, neighbours) ??
    'locality'
  );
}
