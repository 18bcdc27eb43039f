import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { readTable, splitList } from './data-files.js';
import type { Point } from './distance.js';

export interface LocalizedName {
  el: string;
  en: string;
}

export interface Town extends Point {
  name: LocalizedName;
  /** The wider area shown beside the name, such as Αχαΐα or Κρήτη. */
  region: LocalizedName;
  /** GeoNames' code for the prefecture. */
  prefecture: string;
  population: number;
  alternateNames: string[];
}

type PrefectureColumn = 'code' | 'el' | 'en' | 'parentEl' | 'parentEn' | 'seat' | 'alternateNames';
type TownColumn = 'el' | 'en' | 'prefecture' | 'lat' | 'lng' | 'population' | 'alternateNames';

export const prefectures = readTable<PrefectureColumn>('prefectures.tsv');

function getRegion(prefectureCode: string, townName: string): LocalizedName {
  const prefecture = prefectures.find(({ code }) => code === prefectureCode);
  if (!prefecture) throw new Error(`prefectures.tsv has no code ${prefectureCode}`);
  // Avoids "Λάρισα, Λάρισα" for a town that gives its name to the prefecture.
  return prefecture.el === townName
    ? { el: prefecture.parentEl, en: prefecture.parentEn }
    : { el: prefecture.el, en: prefecture.en };
}

export const towns: readonly Town[] = readTable<TownColumn>('towns.tsv').map((row) => ({
  name: { el: row.el, en: row.en },
  region: getRegion(row.prefecture, row.el),
  prefecture: row.prefecture,
  lat: Number(row.lat),
  lng: Number(row.lng),
  population: Number(row.population),
  alternateNames: splitList(row.alternateNames),
}));

const townIndex = new KDBush(towns.length);
for (const { lng, lat } of towns) townIndex.add(lng, lat);
townIndex.finish();

export function findNearestTown(point: Point): Town {
  const [nearestTown] = around(townIndex, point.lng, point.lat, 1).map((index) => towns[index]);
  if (!nearestTown) throw new Error(`no town is near lat ${point.lat}, lng ${point.lng}`);
  return nearestTown;
}

/** Looks up the town that a data file refers to. The most populous of equal names wins. */
export function getTown(prefecture: string, greekName: string): Town {
  const town = towns.find((row) => row.prefecture === prefecture && row.name.el === greekName);
  if (!town) throw new Error(`towns.tsv has no town ${greekName} in prefecture ${prefecture}`);
  return town;
}
