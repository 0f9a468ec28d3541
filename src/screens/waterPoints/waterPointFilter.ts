import type { QueryParameters } from '../../services/apiTypes';
import type { WaterPoint } from '../../services/waterPoints';
import { sortByNextInspection } from '../../utils/buildingFilter';
import { joinDetails, matchesSearch } from '../../utils/text';

export const WATER_POINT_VIEWS = ['all', 'due', 'unusable'] as const;

export type WaterPointView = (typeof WATER_POINT_VIEWS)[number];
export type WaterPointFilters = Pick<
  QueryParameters<'get', '/water-points'>,
  'stationId' | 'kind' | 'status'
> & { archived?: 'true' };

export function isInView(point: WaterPoint, view: WaterPointView): boolean {
  if (view === 'due') return point.dueStatus !== 'current' || point.flowTestDue;
  return view === 'all' || point.status !== 'usable';
}

/** The due view lists the earliest due date first. */
export function filterWaterPoints(
  points: WaterPoint[],
  {
    stationId,
    kind,
    status,
    search,
    view,
  }: WaterPointFilters & { search: string; view: WaterPointView },
): WaterPoint[] {
  const matchingPoints = points.filter(
    point =>
      isInView(point, view) &&
      (!stationId || point.stationId === null || point.stationId === stationId) &&
      (!kind || point.kind === kind) &&
      (!status || point.status === status) &&
      (!search || matchesSearch(joinDetails(point.number, point.address), search)),
  );
  return view === 'due' ? sortByNextInspection(matchingPoints) : matchingPoints;
}
