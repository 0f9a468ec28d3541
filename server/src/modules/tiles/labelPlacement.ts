import { TILE_SIZE, type Point } from '../../geo/mercator.ts';

const SAMPLE_SPACING = 4;
const EDGE_MARGIN = 7;
const LABEL_CLEARANCE = 13;
/** The least ratio of chord to path length under a label. */
const MIN_STRAIGHTNESS = 0.985;

export interface LabelPlacement {
  center: Point;
  angle: number;
  /** The sampled points that the label covers. */
  samples: Point[];
}

function getDistance([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

function interpolatePoint([x1, y1]: Point, [x2, y2]: Point, fraction: number): Point {
  return [x1 + (x2 - x1) * fraction, y1 + (y2 - y1) * fraction];
}

function isInsideTile(point: Point): boolean {
  return point.every(value => value >= EDGE_MARGIN && value <= TILE_SIZE - EDGE_MARGIN);
}

/** Evenly spaced points along each part of `line` that is inside the tile. */
function sampleVisibleRuns(line: Point[]): Point[][] {
  const runs: Point[][] = [];
  let run: Point[] = [];
  let offset = 0;
  for (const [index, start] of line.entries()) {
    const end = line[index + 1] ?? start;
    const length = getDistance(start, end);
    for (; offset < length; offset += SAMPLE_SPACING) {
      const sample = interpolatePoint(start, end, offset / length);
      if (isInsideTile(sample)) {
        run.push(sample);
      } else if (run.length > 0) {
        runs.push(run);
        run = [];
      }
    }
    offset -= length;
  }
  return [...runs, run];
}

/** The straight stretches of `run` that fit the text, from the middle of the run outward. */
function listCandidates(run: Point[], textWidth: number): LabelPlacement[] {
  const stepCount = Math.ceil(textWidth / SAMPLE_SPACING);
  const middleIndex = (run.length - stepCount) / 2;
  return [...run.entries()]
    .sort(([first], [second]) => Math.abs(first - middleIndex) - Math.abs(second - middleIndex))
    .flatMap(([index, start]) => {
      const end = run[index + stepCount];
      if (!end || getDistance(start, end) < stepCount * SAMPLE_SPACING * MIN_STRAIGHTNESS)
        return [];
      return {
        center: interpolatePoint(start, end, 0.5),
        // atan, unlike atan2, never turns the text upside down.
        angle: Math.atan((end[1] - start[1]) / (end[0] - start[0])),
        samples: run.slice(index, index + stepCount + 1),
      };
    });
}

/** A label stays inside one tile, so that tiles render independently and no name is cut. */
export function findLabelPlacement(
  line: Point[],
  textWidth: number,
  occupiedPoints: Point[],
): LabelPlacement | undefined {
  const isClear = (sample: Point): boolean =>
    occupiedPoints.every(point => getDistance(sample, point) >= LABEL_CLEARANCE);
  return sampleVisibleRuns(line)
    .flatMap(run => listCandidates(run, textWidth))
    .find(({ samples }) => samples.every(isClear));
}
