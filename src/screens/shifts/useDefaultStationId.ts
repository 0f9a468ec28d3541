import { useManagedStationOptions } from '../../hooks/stations';
import { useMembership } from '../../hooks/useMembership';
import { useStationFilter } from '../../hooks/useStationFilter';
import { canManageStation } from '../../utils/permissions';

/** The station to propose for a new record: `requestedId`, the filtered one, the member's own, or any. */
export function useDefaultStationId(requestedId?: string): string {
  const { member } = useMembership();
  const { stationId: filteredId } = useStationFilter();
  const options = useManagedStationOptions();
  const option = options.find(({ value }) => member.stationIds.includes(value)) ?? options[0];
  // The member's own stations are known before the station list has loaded.
  const ids = [requestedId, filteredId, option?.value, ...member.stationIds];
  return ids.find(id => id && canManageStation(member, id)) ?? '';
}
