import type { Cell } from '../readers/sheet.ts';
import { normalizeNumberText, parseNumber } from './numbers.ts';

/** A longitude and a latitude, or an easting and a northing. */
export interface Point {
  x: number;
  y: number;
}

const MAX_TEXT_LENGTH = 200;
/** Every MTM or UTM northing in Canada is greater. */
const MIN_NORTHING_METRES = 4_000_000;
const PLAIN_NUMBER = /^-?\d{1,9}([.,]\d+)?$/;
const DECIMAL = String.raw`(\d+(?:\.\d+)?)`;
const SEXAGESIMAL = new RegExp(
  `^(-?)${DECIMAL} ?[°º]? ?(?:(?<=\\D)${DECIMAL} ?['′’] ?)?(?:(?<=\\D)${DECIMAL} ?(?:["″”]|'') ?)?([NWO])?$`,
  'i',
);
const WKT_POINT = /^(?:SRID=\d+;)?(?:MULTI)?POINT ?Z?M? ?\(+ ?(\S+) ([^ )]+)[^,]*\)$/i;
const GEOJSON_POINT = /"coordinates" ?: ?\[([^,[]+),([^,\]]+)/;
/** Tried in order, so that a comma separates the pair only when it cannot be a decimal comma. */
const PAIR_SEPARATORS = [/[;/]/, ', ', /(?<=N) /i, ' ', /,(?=-)/, ','];

/** Decimal degrees, degrees with minutes and seconds, or metres. */
export function parseCoordinate(cell: Cell): number | undefined {
  if (typeof cell === 'number') return cell;
  if (PLAIN_NUMBER.test(cell)) return Number(cell.replace(',', '.'));
  if (cell.length > MAX_TEXT_LENGTH) return undefined;
  // A single separator is decimal: read as a thousands separator, it would give no valid degree.
  const text = normalizeNumberText(cell).replace(/^([^,.]*),([^,.]*)$/, '$1.$2');
  const match = SEXAGESIMAL.exec(text);
  if (!match) return parseNumber(text, 'point') ?? parseNumber(text, 'comma');

  const [, minusSign, degrees, minutes = 0, seconds = 0, hemisphere = ''] = match;
  if (Number(minutes) >= 60 || Number(seconds) >= 60) return undefined;
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return minusSign || /[WO]/i.test(hemisphere) ? -magnitude : magnitude;
}

function splitPair(text: string): string[] {
  const match = WKT_POINT.exec(text) ?? GEOJSON_POINT.exec(text);
  if (match) return match.slice(1);
  const bareText = text.replace(/[()[\]]/g, '').trim();
  const splits = PAIR_SEPARATORS.map(separator => bareText.split(separator));
  return splits.find(parts => parts.length === 2) ?? [];
}

/** WKT, a GeoJSON point or two numbers in either order: in Canada, y is always greater than x. */
export function parsePoint(cell: Cell): Point | undefined {
  const text = normalizeNumberText(String(cell));
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const [first, second] = splitPair(text).map(parseCoordinate);
  if (first === undefined || second === undefined) return undefined;
  return { x: Math.min(first, second), y: Math.max(first, second) };
}

export function isProjected({ x, y }: Point): boolean {
  return x >= 1000 && y >= MIN_NORTHING_METRES;
}
