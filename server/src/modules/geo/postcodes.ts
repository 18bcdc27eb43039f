import { readTable, splitList } from './data-files.js';
import { getTown, type Town } from './towns.js';

export interface PostcodeArea {
  town: Town;
  /** False when only the first two digits are known, which identify a prefecture. */
  isPrecise: boolean;
}

// "582 00" or "58200". A Greek postcode never starts with 0 or 9.
const POSTCODE_PATTERN = /(?<!\d)[1-8]\d{2} ?\d{2}(?!\d)/g;
const LANDLINE_PATTERN = /(?<!\d)2\d{4}[ -]?\d{5}(?!\d)/g;
const PREFECTURE_PREFIX_LENGTH = 2;

const townsByPrefix = new Map(
  readTable<'prefecture' | 'town' | 'prefixes'>('postcodes.tsv').flatMap((row) => {
    const town = getTown(row.prefecture, row.town);
    return splitList(row.prefixes).map((prefix) => [prefix, town] as const);
  }),
);

/** Reads the last postcode in `address` and looks up its longest known prefix. */
export function findPostcodeArea(address: string): PostcodeArea | undefined {
  const postcodes = address.replace(LANDLINE_PATTERN, '').match(POSTCODE_PATTERN);
  const postcode = postcodes?.at(-1)?.replace(' ', '') ?? '';
  for (let length = postcode.length; length >= PREFECTURE_PREFIX_LENGTH; length -= 1) {
    const town = townsByPrefix.get(postcode.slice(0, length));
    // A third digit of 1 is the post office of the prefecture's seat.
    if (town) return { town, isPrecise: length > PREFECTURE_PREFIX_LENGTH || postcode[2] === '1' };
  }
  return undefined;
}

export function removePostcodes(address: string): string {
  return address.replace(POSTCODE_PATTERN, ',');
}
