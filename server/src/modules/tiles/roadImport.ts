import type { RoadClass } from '../../db/schema.generated.ts';
import { projectCoordinates, type Point } from '../../geo/mercator.ts';
import { mergeSegments } from './mergeSegments.ts';
import { readRoadFile, type RoadSegment } from './roadFile.ts';
import type { StreetMapSummary } from './schemas.ts';

export interface Road {
  name: string;
  roadClass: RoadClass;
  points: Point[];
}

export interface Extent {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export interface RoadImport {
  summary: StreetMapSummary;
  /** `(Road & Extent)[]`, kept as text so that the server process never parses it. */
  roadsJson: string;
}

function getExtent(points: Point[]): Extent {
  const extent = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const [x, y] of points) {
    extent.minX = Math.min(extent.minX, x);
    extent.minY = Math.min(extent.minY, y);
    extent.maxX = Math.max(extent.maxX, x);
    extent.maxY = Math.max(extent.maxY, y);
  }
  return extent;
}

/** Nine decimals are about three centimetres. */
function roundPoint([x, y]: Point): Point {
  return [Math.round(x * 1e9) / 1e9, Math.round(y * 1e9) / 1e9];
}

function projectRoad({ name, roadClass, coordinates }: RoadSegment): Road & Extent {
  const points = coordinates.map(projectCoordinates).map(roundPoint);
  return { name, roadClass, points, ...getExtent(points) };
}

export function convertRoadFile(content: Uint8Array): RoadImport {
  const segments = readRoadFile(content);
  const positions = segments.flatMap(segment => segment.coordinates);
  const { minX, minY, maxX, maxY } = getExtent(positions.map(({ lat, lng }) => [lng, lat]));
  return {
    summary: {
      segmentCount: segments.length,
      streetNameCount: new Set(segments.map(({ name }) => name).filter(Boolean)).size,
      west: minX,
      south: minY,
      east: maxX,
      north: maxY,
    },
    roadsJson: JSON.stringify(mergeSegments(segments).map(projectRoad)),
  };
}
