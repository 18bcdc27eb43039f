export interface Point {
  lat: number;
  lng: number;
}

const KM_PER_DEGREE = 111.195;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Equirectangular approximation: within 0.1% of the great-circle distance inside Greece. */
export function getDistanceKm(from: Point, to: Point): number {
  const meanLatitude = ((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE;
  const northDegrees = to.lat - from.lat;
  const eastDegrees = (to.lng - from.lng) * Math.cos(meanLatitude);
  return Math.sqrt(northDegrees ** 2 + eastDegrees ** 2) * KM_PER_DEGREE;
}
