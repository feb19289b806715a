import { geoContains, geoDistance } from 'd3-geo';
import type { Feature, MultiPolygon } from 'geojson';
import collection from './data/boundaries.json';
import type { DistrictId, Point } from './districts';

export type Boundary = Feature<MultiPolygon, null> & { id: DistrictId };

/** Rings run clockwise, as d3-geo expects. `scripts/boundaries.ts` writes the file. */
export const BOUNDARIES = collection.features as Boundary[];

const EARTH_RADIUS_KM = 6371;

/** The outlines are coarse: Jaffna town and some inhabited islets lie outside them. */
const OFFSHORE_KM = 20;

export function distanceKm(from: Point, to: Point): number {
  return geoDistance([from.lon, from.lat], [to.lon, to.lat]) * EARTH_RADIUS_KM;
}

/** The district that holds a point, the nearest one just off the coast, or null abroad. */
export function districtAt(point: Point): DistrictId | null {
  const holder = BOUNDARIES.find((each) => geoContains(each, [point.lon, point.lat]));
  if (holder) return holder.id;

  let nearest: { id: DistrictId | null; km: number } = { id: null, km: OFFSHORE_KM };
  for (const { id, geometry } of BOUNDARIES) {
    for (const [lon = 0, lat = 0] of geometry.coordinates.flat(2)) {
      const km = distanceKm(point, { lat, lon });
      if (km < nearest.km) nearest = { id, km };
    }
  }
  return nearest.id;
}
