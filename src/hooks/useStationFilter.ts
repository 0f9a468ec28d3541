import { usePreferencesStore } from '../store/preferencesStore';
import type { Membership } from '../store/sessionStore';
import { useStations } from './stations';
import { useMembership } from './useMembership';

interface StationFilter {
  /** Undefined means all stations. */
  stationId: string | undefined;
  setStationId(stationId: string | undefined): void;
}

/** The last choice on this device. It starts on the member's own station, unless they serve all. */
export function getSelectedStationId(
  member: Membership['member'],
  { stationIdsByMember } = usePreferencesStore.getState(),
): string | undefined {
  const storedId = stationIdsByMember[member.id];
  if (storedId !== undefined) return storedId ?? undefined;
  const servesOneStation =
    member.stationIds.length === 1 && ['officer', 'firefighter'].includes(member.role);
  return servesOneStation ? member.stationIds[0] : undefined;
}

/** The filter that all screens share. */
export function useStationFilter(): StationFilter {
  const { member } = useMembership();
  const { data: stations } = useStations();
  const selectedId = usePreferencesStore(state => getSelectedStationId(member, state));
  const isArchived = stations?.some(station => station.id === selectedId && station.archived);

  return {
    stationId: isArchived ? undefined : selectedId,
    setStationId: stationId =>
      usePreferencesStore.setState(state => ({
        stationIdsByMember: { ...state.stationIdsByMember, [member.id]: stationId ?? null },
      })),
  };
}
