import { z } from 'zod';
import { ApiError } from '../http/errors.ts';

const EARTH_RADIUS_METRES = 6_371_009;

export const CANADA_BOUNDS = { west: -141, south: 41.6, east: -52.6, north: 83.2 };

/** Wide enough for a swapped pair, which `assertInCanada` then reports as such. */
export const degreesSchema = z.number().min(-180).max(180);

export interface Coordinates {
  lat: number;
  lng: number;
}

export function isInCanada({ lat, lng }: Coordinates): boolean {
  const { west, south, east, north } = CANADA_BOUNDS;
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function assertInCanada({ lat, lng }: Coordinates): void {
  if (isInCanada({ lat, lng })) return;
  const detail = `lat ${lat}, lng ${lng} is outside Canada`;
  if (isInCanada({ lat: lng, lng: lat })) {
    throw new ApiError(400, 'coordinates_swapped', `${detail}; the values appear swapped`);
  }
  if (isInCanada({ lat, lng: -lng })) {
    throw new ApiError(400, 'coordinates_unsigned', `${detail}; lng must be negative`);
  }
  throw new ApiError(400, 'coordinates_outside_canada', detail);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Great-circle distance, by the haversine formula. */
export function getDistanceMetres(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(haversine));
}
