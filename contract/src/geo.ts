export interface Geo {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE = (EARTH_RADIUS_KM * Math.PI) / 180;
const PRIVACY_GRID_KM = 5;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function distanceKm(from: Geo, to: Geo): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Where a site appears to be for those who may not know its exact pin. */
export function snapToGrid(site: Geo): Geo {
  const step = PRIVACY_GRID_KM / KM_PER_DEGREE;
  const lat = snap(site.lat, step, 90);
  return { lat, lng: snap(site.lng, step / Math.max(Math.cos(toRadians(lat)), 0.01), 180) };
}

function snap(degrees: number, step: number, bound: number): number {
  const snapped = Number((Math.round(degrees / step) * step).toFixed(5));
  return Math.max(-bound, Math.min(bound, snapped));
}
