import { usePreferencesStore } from '../store/preferencesStore';
import { useStations } from './stations';
import { useMembership } from './useMembership';

interface StationFilter {
  /** Undefined means all stations. */
  stationId: string | undefined;
  setStationId(stationId: string | undefined): void;
}

/** The filter that all screens share. It starts on the member's own station, unless they serve all. */
export function useStationFilter(): StationFilter {
  const { member } = useMembership();
  const { data: stations } = useStations();
  const stored = usePreferencesStore(state => state.stationIdsByMember[member.id]);
  const servesOneStation =
    member.stationIds.length === 1 && ['officer', 'firefighter'].includes(member.role);
  const defaultId = servesOneStation ? member.stationIds[0] : undefined;
  const selectedId = stored === undefined ? defaultId : (stored ?? undefined);
  const isArchived = stations?.some(station => station.id === selectedId && station.archived);

  return {
    stationId: isArchived ? undefined : selectedId,
    setStationId: stationId =>
      usePreferencesStore.setState(state => ({
        stationIdsByMember: { ...state.stationIdsByMember, [member.id]: stationId ?? null },
      })),
  };
}
