import { getDistanceKm } from './distance.js';
import { HIGHWAY_KEYS } from './keywords.js';
import type { Mention } from './mentions.js';
import type { Token } from './tokens.js';
import { findNearestTown, type Town } from './towns.js';

/** Road distance over straight-line distance. */
const DETOUR_FACTOR = 1.2;

function findKilometre(tokens: Token[]): number | undefined {
  const token = tokens.find(
    ({ kind }, index) => kind === 'number' && HIGHWAY_KEYS.has(tokens[index + 1]?.key ?? ''),
  );
  return token && Number.parseFloat(token.key.replace(',', '.'));
}

function getLargestTown(mention: Mention): Town {
  return mention.readings
    .map(({ entry }) => entry.town)
    .reduce((largest, town) => (town.population > largest.population ? town : largest));
}

function findTownAlongRoute(start: Town, end: Town, kilometre: number): Town {
  const fraction = Math.min(1, kilometre / DETOUR_FACTOR / getDistanceKm(start, end));
  return findNearestTown({
    lat: start.lat + (end.lat - start.lat) * fraction,
    lng: start.lng + (end.lng - start.lng) * fraction,
  });
}

/** Rewrites "20ό χλμ Λάρισας-Βόλου" as one mention of the town 20 km along that road. */
export function locateHighwayAddress(tokens: Token[], mentions: Mention[]): Mention[] {
  const kilometre = findKilometre(tokens);
  const start = mentions.find(({ role }) => role === 'highwayStart');
  const end = mentions.find(({ role }) => role === 'highwayEnd');
  if (!kilometre || !start || !end) return mentions;

  const town = findTownAlongRoute(getLargestTown(start), getLargestTown(end), kilometre);
  const readings = [{ entry: { keys: [], town, weight: 1 }, similarity: 1 }];
  return mentions
    .filter((mention) => mention !== end)
    .map((mention) => (mention === start ? { ...start, readings } : mention));
}
