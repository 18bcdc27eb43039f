import { describe, expect, it } from 'vitest';
import { isInsideGreece } from '../../src/modules/geo/boundary.js';
import { resolveAddress } from '../../src/modules/geo/resolve-address.js';
import { findNearestTown, towns } from '../../src/modules/geo/towns.js';

describe('the town table', () => {
  it('gives each town for its own point', () => {
    expect(towns.filter((town) => findNearestTown(town) !== town)).toEqual([]);
  });

  it('has every town inside the boundary', () => {
    expect(towns.filter((town) => !isInsideGreece(town))).toEqual([]);
  });

  it.each(['el', 'en'] as const)('resolves each city by its %s name and region', (locale) => {
    const cities = towns.filter(({ population }) => population >= 10_000);

    const unresolvedCities = cities.filter(
      (city) => resolveAddress(`${city.name[locale]}, ${city.region[locale]}`)?.town !== city,
    );

    expect(unresolvedCities).toEqual([]);
  });

  it.each([
    [{ lat: 37.9838, lng: 23.7278 }, 'Αθήνα', 'Athens'],
    [{ lat: 38.2462, lng: 21.7351 }, 'Πάτρα', 'Patras'],
    [{ lat: 35.3387, lng: 25.1442 }, 'Ηράκλειο', 'Heraklion'],
    [{ lat: 38.3218, lng: 23.3194 }, 'Θήβα', 'Thebes'],
  ])('gives %o the modern names %s and %s', (point, el, en) => {
    expect(findNearestTown(point).name).toEqual({ el, en });
  });
});

describe('the boundary', () => {
  it.each([
    ['Kastellorizo', 36.1497, 29.5934],
    ['Gavdos', 34.8347, 24.0846],
  ])('contains %s', (_name, lat, lng) => {
    expect(isInsideGreece({ lat, lng })).toBe(true);
  });

  it.each([
    ['Kaş', 36.2018, 29.6377],
    ['Bodrum', 37.0344, 27.4305],
    ['Ksamil', 39.7683, 19.9997],
  ])('excludes %s', (_name, lat, lng) => {
    expect(isInsideGreece({ lat, lng })).toBe(false);
  });
});
