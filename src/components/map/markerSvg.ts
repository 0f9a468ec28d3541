import { MAP_COLORS } from '../../constants/map';
import { WATER_POINT_STATUSES } from '../../constants/prevention';
import type { WaterPoint } from '../../services/waterPoints';

export type StatusCounts = Record<WaterPoint['status'], number>;

/** The touch target. The drawing inside it is smaller. */
export const MARKER_SIZE = 44;

const RING_RADIUS = 17;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
/** Keeps one unusable point visible in a cluster of hundreds. */
const MIN_ARC_FRACTION = 0.1;
const { markerOutline: OUTLINE, markerText: TEXT } = MAP_COLORS;

/** Paths on a 24 by 24 grid. */
const GLYPHS = {
  hydrant: 'M9 8a3 3 0 0 1 6 0v.5h1V10h-1v1.5h2v3h-2V17h1.5v2h-9v-2H9v-2.5H7v-3h2V10H8V8.5h1z',
  dry_hydrant: 'M7 19v-8a5 5 0 0 1 5-5h3V5h3v6h-3v-1h-3a1 1 0 0 0-1 1v8z',
  pond: 'M12 4c3 4 5 6.5 5 9.5a5 5 0 0 1-10 0C7 10.5 9 8 12 4z',
  tank: 'M8 8h2V6h4v2h2a4 4 0 0 1 0 8v2h-2v-2h-4v2H8v-2a4 4 0 0 1 0-8z',
  building: 'M12 5l7 6h-2v7h-4v-4h-2v4H7v-7H5z',
};

/** An exclamation mark and a cross, so that a status does not rely on colour alone. */
const STATUS_SIGNS = { restricted: 'M33 7.5v4m0 3v.1', out_of_service: 'M30.5 8.5l5 5m0-5l-5 5' };

function wrapSvg(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${MARKER_SIZE} ${MARKER_SIZE}">${content}</svg>`;
}

function drawDisc(color: string, glyph: string): string {
  return `<circle cx="22" cy="22" r="14" fill="${color}" stroke="${OUTLINE}" stroke-width="2"/>
    <path transform="translate(10 10)" d="${glyph}" fill="${OUTLINE}"/>`;
}

export const BUILDING_MARKER_SVG = wrapSvg(drawDisc(TEXT, GLYPHS.building));

export function buildPointSvg({ kind, status }: Pick<WaterPoint, 'kind' | 'status'>): string {
  const disc = drawDisc(MAP_COLORS[status], GLYPHS[kind]);
  if (status === 'usable') return wrapSvg(disc);
  return wrapSvg(`${disc}<circle cx="33" cy="11" r="7" fill="${TEXT}" stroke="${OUTLINE}"/>
    <path d="${STATUS_SIGNS[status]}" stroke="${OUTLINE}" stroke-width="1.8" stroke-linecap="round"/>`);
}

/** The number of points, in a ring that shows the share of each status. */
export function buildClusterSvg(counts: StatusCounts, totalCount: number, label: string): string {
  const arcs: string[] = [];
  let fraction = 0;
  for (const status of [...WATER_POINT_STATUSES].reverse()) {
    if (counts[status] === 0) continue;
    fraction += Math.max(counts[status] / totalCount, MIN_ARC_FRACTION);
    // Every arc starts at the top, so the longer ones go underneath.
    arcs.unshift(`<circle cx="22" cy="22" r="${RING_RADIUS}" transform="rotate(-90 22 22)"
      fill="none" stroke="${MAP_COLORS[status]}" stroke-width="4"
      stroke-dasharray="${fraction * RING_LENGTH} ${RING_LENGTH}"/>`);
  }
  return wrapSvg(`<circle cx="22" cy="22" r="20" fill="${OUTLINE}"/>${arcs.join('')}
    <text x="22" y="26" text-anchor="middle" font-family="sans-serif" font-size="12"
      font-weight="bold" fill="${TEXT}">${label}</text>`);
}
