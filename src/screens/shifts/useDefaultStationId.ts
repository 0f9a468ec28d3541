import { useManagedStationOptions } from '../../hooks/stations';
import { useMembership } from '../../hooks/useMembership';
import { useStationFilter } from '../../hooks/useStationFilter';
import { canManageStation } from '../../utils/permissions';

/** The station to propose for a new record: `requestedId`, the filtered one, or any managed one. */
export function useDefaultStationId(requestedId?: string): string {
  const { member } = useMembership();
  const { stationId: filteredId } = useStationFilter();
  const [firstOption] = useManagedStationOptions();
  // The member's own stations are known before the station list has loaded.
  const ids = [requestedId, filteredId, firstOption?.value, ...member.stationIds];
  return ids.find(id => id && canManageStation(member, id)) ?? '';
}
