import { nameKeys } from './gazetteer.js';
import { getPhoneticKeys } from './spelling.js';

const ALPHABET = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const COUNTRY_CODES = ALPHABET.flatMap((first) => ALPHABET.map((second) => first + second));

// Short forms that Intl lacks, and foreign cities one typo away from a Greek town.
const OTHER_FOREIGN_NAMES =
  'USA,UK,England,Turkey,ΗΠΑ,Αγγλία,Σμύρνη,Smyrna,Κωνσταντινούπολη,Λευκωσία,Λεμεσός,Λάρνακα,Πάφος,Παρίσι,Paris,Ρώμη,Roma,Σόφια,Τίρανα';

function getCountryNames(locale: string): string[] {
  const displayNames = new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' });
  return COUNTRY_CODES.filter((code) => code !== 'GR').flatMap(
    (code) => displayNames.of(code) ?? [],
  );
}

function getNameKey(name: string): string {
  return getPhoneticKeys(name).join(' ');
}

const countryKeys = [...getCountryNames('el'), ...getCountryNames('en')]
  .map(getNameKey)
  .filter((key) => !nameKeys.has(key));
const foreignKeys = new Set([...countryKeys, ...OTHER_FOREIGN_NAMES.split(',').map(getNameKey)]);

/** True when the last comma-separated part of `address` is a foreign country or city. */
export function isForeignAddress(address: string): boolean {
  return foreignKeys.has(getNameKey(address.split(',').at(-1) ?? ''));
}
