import proj4 from 'proj4';
import type { Coordinates } from '../../../geo/coordinates.ts';
import type { Point } from './points.ts';
import { buildKey } from './text.ts';

/** Zones 1 to 17, from Newfoundland to western Ontario. */
const MTM_CENTRAL_MERIDIANS = [
  -53, -56, -58.5, -61.5, -64.5, -67.5, -70.5, -73.5, -76.5, -79.5, -82.5, -81, -84, -87, -90, -93,
  -96,
];
const UTM_ZONES = [7, 8, 9, 10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 21, 22];
/** About one centimetre. */
const DEGREE_DECIMAL_COUNT = 7;

export interface Projection {
  value: string;
  label: string;
  toCoordinates(point: Point): Coordinates;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(DEGREE_DECIMAL_COUNT));
}

function defineProjection(system: 'mtm' | 'utm', zone: number, parameters: string): Projection {
  const converter = proj4(`${parameters} +datum=NAD83 +units=m`, 'WGS84');
  return {
    value: `${system}-${zone}`,
    label: `${system.toUpperCase()} ${zone}`,
    toCoordinates: point => {
      const { x, y } = converter.forward({ ...point });
      return { lat: roundDegrees(y), lng: roundDegrees(x) };
    },
  };
}

export const PROJECTIONS = [
  ...MTM_CENTRAL_MERIDIANS.map((meridian, index) =>
    defineProjection('mtm', index + 1, `+proj=tmerc +lon_0=${meridian} +k=0.9999 +x_0=304800`),
  ),
  ...UTM_ZONES.map(zone => defineProjection('utm', zone, `+proj=utm +zone=${zone}`)),
];

export function findProjection(value: string | undefined): Projection | undefined {
  return PROJECTIONS.find(projection => projection.value === value);
}

/** The zone that a header such as `MTM8_X` names. */
export function findHeaderProjection(header: string): Projection | undefined {
  const match = /(mtm|utm) ?(?:zone |fuseau )?0?(\d+)/.exec(buildKey(header));
  return match ? findProjection(`${match[1]}-${match[2]}`) : undefined;
}
