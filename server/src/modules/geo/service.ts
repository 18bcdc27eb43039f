import { ProblemError } from '../../http/problem.js';
import { isInsideGreece } from './boundary.js';
import type { Point } from './distance.js';
import { resolveAddress } from './resolve-address.js';
import type { NamedLocation, ResolvedLocation } from './schemas.js';
import { findNearestTown, type LocalizedName, type Town } from './towns.js';

type Locale = keyof LocalizedName;

function createNamedLocation({ lat, lng }: Point, town: Town, locale: Locale): NamedLocation {
  return { lat, lng, regionName: town.name[locale], areaName: town.region[locale] };
}

export function resolveLocation(query: string, locale: Locale): ResolvedLocation {
  const address = resolveAddress(query);
  if (!address) throw new ProblemError('address_not_found', 'query names no town in Greece');
  return {
    ...createNamedLocation(address.town, address.town, locale),
    alternatives: address.alternatives.map((town) => createNamedLocation(town, town, locale)),
  };
}

export function describePoint(point: Point, locale: Locale): NamedLocation {
  if (!isInsideGreece(point)) {
    throw new ProblemError('outside_greece', 'lat and lng are outside the boundary of Greece');
  }
  return createNamedLocation(point, findNearestTown(point), locale);
}
