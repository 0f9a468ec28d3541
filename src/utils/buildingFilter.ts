import type { Building, BuildingQuery } from '../services/buildings';
import { joinDetails, matchesSearch } from './text';

function matchesQuery(building: Building, query: BuildingQuery): boolean {
  const { search = '', stationId = building.stationId, riskLevel = building.riskLevel } = query;
  const { address, municipality, name, ownerName } = building;
  return (
    query.archived !== 'true' &&
    (query.due !== 'true' || building.dueStatus !== 'current') &&
    stationId === building.stationId &&
    riskLevel === building.riskLevel &&
    matchesSearch(joinDetails(address, municipality, name, ownerName), search)
  );
}

/** The earliest due date first, and records that were never inspected last. */
export function sortByNextInspection<Site extends Pick<Building, 'nextInspection'>>(
  sites: Site[],
): Site[] {
  const getDueTime = (site: Site): number => Date.parse(site.nextInspection ?? '9999-12-31');
  return [...sites].sort((first, second) => getDueTime(first) - getDueTime(second));
}

/** Applies the list's filters and order to the buildings stored on the device. */
export function filterBuildings(buildings: Building[], query: BuildingQuery): Building[] {
  const matches = buildings.filter(building => matchesQuery(building, query));
  return query.due === 'true' ? sortByNextInspection(matches) : matches;
}
