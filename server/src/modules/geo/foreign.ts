import { readTable } from './data-files.js';
import { nameKeys } from './gazetteer.js';
import { getInflectedKeys, getNameKey } from './spelling.js';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const COUNTRY_CODES = ALPHABET.flatMap((first) => ALPHABET.map((second) => first + second));

const SHORT_COUNTRY_NAMES = ['USA', 'UK', 'England', 'Turkey', 'ΗΠΑ', 'Αγγλία'];

function getCountryNames(locale: string): string[] {
  const displayNames = new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' });
  return COUNTRY_CODES.filter((code) => code !== 'GR').flatMap(
    (code) => displayNames.of(code) ?? [],
  );
}

const foreignNames = [
  ...getCountryNames('el'),
  ...getCountryNames('en'),
  ...SHORT_COUNTRY_NAMES,
  ...readTable<'name'>('foreign-cities.tsv').map(({ name }) => name),
];

// A name that Greece shares, such as Αλεξάνδρεια or Τρίπολη, is read as Greek.
const greekKeys = new Set([...nameKeys].flatMap((key) => [key, ...getInflectedKeys(key)]));
const foreignKeys = new Set(foreignNames.map(getNameKey).filter((key) => !greekKeys.has(key)));

/** True when the last comma-separated part of `address` is a foreign country or city. */
export function isForeignAddress(address: string): boolean {
  return foreignKeys.has(getNameKey(address.split(',').at(-1) ?? ''));
}
