import type { Coordinates } from '../../geo/coordinates.ts';
import type { RoadSegment } from './roadFile.ts';

function getEndpointKey({ name, roadClass, coordinates }: RoadSegment, index: 0 | -1): string {
  return JSON.stringify([name, roadClass, coordinates.at(index)]);
}

/** Joins a street's consecutive segments: a single block is often shorter than its label. */
export function mergeSegments(segments: RoadSegment[]): RoadSegment[] {
  const segmentsByEndpoint = new Map<string, RoadSegment[]>();
  for (const segment of segments) {
    for (const key of [getEndpointKey(segment, 0), getEndpointKey(segment, -1)]) {
      const adjacentSegments = segmentsByEndpoint.get(key) ?? [];
      adjacentSegments.push(segment);
      segmentsByEndpoint.set(key, adjacentSegments);
    }
  }
  const unmerged = new Set(segments);

  function takeContinuation(road: RoadSegment): Coordinates[] | undefined {
    const key = getEndpointKey(road, -1);
    const next = segmentsByEndpoint.get(key)?.find(segment => unmerged.has(segment));
    if (!next) return undefined;
    unmerged.delete(next);
    return getEndpointKey(next, 0) === key ? next.coordinates : next.coordinates.toReversed();
  }

  function extendEnd(road: RoadSegment): void {
    for (let next = takeContinuation(road); next; next = takeContinuation(road)) {
      for (const position of next.slice(1)) road.coordinates.push(position);
    }
  }

  const roads: RoadSegment[] = [];
  for (const segment of unmerged) {
    unmerged.delete(segment);
    const road = { ...segment, coordinates: segment.coordinates.toReversed() };
    extendEnd(road);
    road.coordinates.reverse();
    extendEnd(road);
    roads.push(road);
  }
  return roads;
}
