import { readTable, splitList } from './data-files.js';
import { getPhoneticKeys } from './spelling.js';
import { getTown, prefectures, towns, type Town } from './towns.js';

/** One way to name a town or an area, as the phonetic keys of its words. */
export interface NameEntry {
  keys: string[];
  /** For an area, the town that stands for it when the address names no other. */
  town: Town;
  /** Present for an area: the codes of the prefectures that it covers. */
  prefectures?: string[];
  /** How surely the name means this town, from 0 to 1. */
  weight: number;
}

const ALIAS_WEIGHT = 0.95;
const ALTERNATE_NAME_WEIGHT = 0.85;
const SHORT_NAME_WEIGHT = 0.75;

/** First words that people drop: Μουδανιά for Νέα Μουδανιά. */
const OPTIONAL_FIRST_KEYS = getPhoneticKeys('Νέα Νέο Νέος Νέοι Άνω Κάτω Παλαιά Παλαιό Αρχαία');

function createEntry(name: string, town: Town, weight: number): NameEntry {
  return { keys: getPhoneticKeys(name), town, weight };
}

function createTownEntries(town: Town): NameEntry[] {
  const entries = [
    createEntry(town.name.el, town, 1),
    createEntry(town.name.en, town, 1),
    ...town.alternateNames.map((name) => createEntry(name, town, ALTERNATE_NAME_WEIGHT)),
  ];
  const [firstKey = '', ...otherKeys] = getPhoneticKeys(town.name.el);
  if (OPTIONAL_FIRST_KEYS.includes(firstKey) && otherKeys.length > 0) {
    entries.push({ keys: otherKeys, town, weight: SHORT_NAME_WEIGHT });
  }
  return entries;
}

function createAliasEntries(): NameEntry[] {
  return readTable<'prefecture' | 'town' | 'names'>('town-aliases.tsv').flatMap((row) => {
    const town = getTown(row.prefecture, row.town);
    return splitList(row.names).map((name) => createEntry(name, town, ALIAS_WEIGHT));
  });
}

function createAreaEntries(): NameEntry[] {
  const areas = new Map<string, { seat: Town; prefectures: string[] }>();
  for (const row of prefectures) {
    const seat = getTown(row.code, row.seat);
    const names = [row.el, row.en, row.parentEl, row.parentEn, ...splitList(row.alternateNames)];
    for (const name of new Set(names)) {
      const area = areas.get(name) ?? { seat, prefectures: [] };
      area.prefectures.push(row.code);
      if (seat.population > area.seat.population) area.seat = seat;
      areas.set(name, area);
    }
  }
  return [...areas].map(([name, area]) => ({
    ...createEntry(name, area.seat, 1),
    prefectures: area.prefectures,
  }));
}

const entries = [
  ...towns.flatMap(createTownEntries),
  ...createAliasEntries(),
  ...createAreaEntries(),
];

const entriesByFirstKey = new Map<string | undefined, NameEntry[]>();
for (const entry of entries) {
  const [firstKey] = entry.keys;
  entriesByFirstKey.set(firstKey, [...(entriesByFirstKey.get(firstKey) ?? []), entry]);
}

/** Every word of every name. */
export const nameKeys: ReadonlySet<string> = new Set(entries.flatMap((entry) => entry.keys));

export function getEntriesStartingWith(key: string): NameEntry[] {
  return entriesByFirstKey.get(key) ?? [];
}
