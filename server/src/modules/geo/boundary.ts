import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { readDataFile } from './data-files.js';
import type { Point } from './distance.js';

type Boundary = Parameters<typeof booleanPointInPolygon>[1];

const boundary = JSON.parse(readDataFile('boundary.geojson')) as Boundary;

/** The boundary includes the territorial sea, so a point on a beach or a ferry is inside. */
export function isInsideGreece(point: Point): boolean {
  return booleanPointInPolygon([point.lng, point.lat], boundary);
}
