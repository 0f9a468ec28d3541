import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FORM_MUTATION } from '../services/queryClient';
import { listStations, saveStation, type Station, type StationInput } from '../services/stations';
import type { Option } from '../utils/options';
import { canManageStation } from '../utils/permissions';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useMembership } from './useMembership';

export const stationsQuery: QueryDefinition<Station[]> = {
  queryKey: ['stations'],
  queryFn: listStations,
};

export function useStations(): UseQueryResult<Station[]> {
  return useQuery(stationsQuery);
}

export function useStationNameLookup(): (id: string) => string {
  const { data: stations } = useStations();
  return id => stations?.find(station => station.id === id)?.name ?? '';
}

/** An archived station is listed only if it is among `selectedIds`, so that it can be removed. */
export function useStationOptions(selectedIds: string[] = []): Option[] {
  const { data: stations = [] } = useStations();
  return stations
    .filter(station => !station.archived || selectedIds.includes(station.id))
    .map(({ id, name }) => ({ value: id, label: name }));
}

/** The stations whose records the member may edit. */
export function useManagedStationOptions(): Option[] {
  const { member } = useMembership();
  return useStationOptions().filter(option => canManageStation(member, option.value));
}

export function useSaveStation(): Mutation<StationInput, Station> {
  return useMutation({ mutationFn: saveStation, meta: FORM_MUTATION });
}
