export interface MapPoint {
  lat: number;
  lng: number;
}

export interface MapPin extends MapPoint {
  id: string;
  label: string;
  /** How many items the pin stands for. */
  count: number;
  accessibilityLabel: string;
  isSelected: boolean;
}

export interface MapProps {
  accessibilityLabel: string;
  center: MapPoint;
  /** Drawn as a circle around `center`. The map opens with all of it in view. */
  radiusKm: number;
  pins: MapPin[];
  /** The height of what covers the map's lower edge. A tapped pin moves to the middle of the rest. */
  bottomInset: number;
  /** Called with null for a tap outside every pin. */
  onSelectPin: (pinId: string | null) => void;
  onScaleChange: (kmPerPoint: number) => void;
}

export const KM_PER_DEGREE = 111.195;

/** The width of the opening view, as a multiple of the radius. */
export const RADII_IN_VIEW = 2.2;

export function getKmPerLongitudeDegree(lat: number): number {
  return KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** The distance east and north from `origin` to `point`, on a flat projection. */
export function getOffsetKm(origin: MapPoint, point: MapPoint): { east: number; north: number } {
  return {
    east: (point.lng - origin.lng) * getKmPerLongitudeDegree(origin.lat),
    north: (point.lat - origin.lat) * KM_PER_DEGREE,
  };
}
