import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { expect, it } from 'vitest';
import { isInsideGreece } from '../../src/modules/geo/boundary.js';
import { readDataFile } from '../../src/modules/geo/data-files.js';

const boundary = JSON.parse(readDataFile('boundary.geojson'));

it('agrees with the whole boundary on a grid that includes the edges of the bands', () => {
  const points = [];
  for (let lat = 33; lat <= 43; lat += 0.125) {
    for (let lng = 18; lng <= 31; lng += 0.0625) points.push({ lat, lng });
  }

  const mismatches = points.filter(
    (point) => isInsideGreece(point) !== booleanPointInPolygon([point.lng, point.lat], boundary),
  );

  expect(mismatches).toEqual([]);
});

it.each([-90, 0, 90])('rejects a point at latitude %d, whose band is empty', (lat) => {
  expect(isInsideGreece({ lat, lng: 24 })).toBe(false);
});
