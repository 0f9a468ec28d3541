import type { PpeItem, PpeQuery, PpeSet, PpeSetQuery } from '../services/ppe';
import { joinDetails, matchesSearch } from './text';

const VIEW_PREDICATES: Record<NonNullable<PpeQuery['view']>, (item: PpeItem) => boolean> = {
  issued: item => item.memberId !== null,
  inspection_due: item => item.inspectionStatus !== 'current',
  cleaning_due: item => item.cleaningStatus !== 'current',
  repair: item => item.status === 'repair',
  reserve: item => item.memberId === null && item.status !== 'retired',
  retired: item => item.status === 'retired',
};

/** Applies the list's filters to the items stored on the device. */
export function filterPpeItems(items: PpeItem[], query: PpeQuery): PpeItem[] {
  const { search = '', view, type, stationId } = query;
  return items.filter(
    item =>
      (!view || VIEW_PREDICATES[view](item)) &&
      (!type || item.type === type) &&
      (!stationId || item.stationIds.length === 0 || item.stationIds.includes(stationId)) &&
      matchesSearch(
        joinDetails(item.serial, item.manufacturer, item.model, item.memberName),
        search,
      ),
  );
}

export function filterPpeSets(sets: PpeSet[], { stationId, incomplete }: PpeSetQuery): PpeSet[] {
  return sets.filter(
    set =>
      (!stationId || set.stationIds.includes(stationId)) &&
      (incomplete !== 'true' || set.missingTypes.length > 0),
  );
}
