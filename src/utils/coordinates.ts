export interface Coordinates {
  lat: number;
  lng: number;
}

export type CoordinatesIssue = 'malformed' | 'swapped' | 'unsigned' | 'outside_canada';

const CANADA_CORNERS: [Coordinates, Coordinates] = [
  { lat: 41.6, lng: -141 },
  { lat: 83.2, lng: -52.6 },
];

const DEGREES = String.raw`([+-]?\d{1,3}(?:[.,]\d+)?)\s*°?`;
const PAIR_PATTERN = new RegExp(
  String.raw`^\(?${DEGREES}\s*N?[\s,;]+${DEGREES}\s*([WO])?\)?$`,
  'i',
);

function isInCanada({ lat, lng }: Coordinates): boolean {
  const [southWest, northEast] = CANADA_CORNERS;
  return (
    lat >= southWest.lat && lat <= northEast.lat && lng >= southWest.lng && lng <= northEast.lng
  );
}

/** Reads a latitude then a longitude in degrees, with decimal points or commas. */
export function parseCoordinates(text: string): Coordinates | CoordinatesIssue {
  const [, latText, lngText, westSuffix] =
    PAIR_PATTERN.exec(text.trim().replace(/[−–]/g, '-')) ?? [];
  if (latText === undefined || lngText === undefined) return 'malformed';
  const lat = Number(latText.replace(',', '.'));
  const writtenLng = Number(lngText.replace(',', '.'));
  const lng = westSuffix ? -Math.abs(writtenLng) : writtenLng;

  if (isInCanada({ lat, lng })) return { lat, lng };
  if (isInCanada({ lat, lng: -lng })) return 'unsigned';
  return isInCanada({ lat: lng, lng: -Math.abs(lat) }) ? 'swapped' : 'outside_canada';
}

/** With decimal points in every language: the form that navigation apps accept. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${Number(lat.toFixed(6))}, ${Number(lng.toFixed(6))}`;
}

export function getCoordinates(record: {
  lat?: number | null;
  lng?: number | null;
}): Coordinates | undefined {
  const { lat, lng } = record;
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : undefined;
}
