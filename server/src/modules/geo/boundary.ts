import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { MultiPolygon } from 'geojson';
import { readDataFile } from './data-files.js';
import type { Point } from './distance.js';

const BAND_DEGREES = 0.25;
// A point on a polygon's edge counts as inside, so the cut edges lie outside their band.
const BAND_MARGIN_DEGREES = 0.01;

const boundary = JSON.parse(readDataFile('boundary.geojson')) as MultiPolygon;
const bandsByIndex = new Map<number, MultiPolygon>();

/** The part of the boundary around `lat`, which has a small share of its 9,000 vertices. */
function getLatitudeBand(lat: number): MultiPolygon {
  const index = Math.floor(lat / BAND_DEGREES);
  let band = bandsByIndex.get(index);
  if (!band) {
    const south = index * BAND_DEGREES - BAND_MARGIN_DEGREES;
    const north = (index + 1) * BAND_DEGREES + BAND_MARGIN_DEGREES;
    band = bboxClip(boundary, [-180, south, 180, north]).geometry as MultiPolygon;
    bandsByIndex.set(index, band);
  }
  return band;
}

/** The boundary includes the territorial sea, so a point on a beach or a ferry is inside. */
export function isInsideGreece(point: Point): boolean {
  return booleanPointInPolygon([point.lng, point.lat], getLatitudeBand(point.lat));
}
