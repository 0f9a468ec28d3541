import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getDashboard, saveWidgets, type Dashboard, type WidgetName } from '../services/dashboard';
import type { Mutation, QueryDefinition } from './queryTypes';
import { useStationFilter } from './useStationFilter';

const WIDGET_TOPICS = [
  'assets',
  'buildings',
  'certifications',
  'deficiencies',
  'leaves',
  'members',
  'ppe',
  'replacements',
  'shifts',
  'training',
  'waterPoints',
];

export function createDashboardQuery(stationId: string | undefined): QueryDefinition<Dashboard> {
  return {
    queryKey: ['dashboard', { stationId }],
    queryFn: () => getDashboard(stationId),
    meta: { topics: WIDGET_TOPICS },
  };
}

/** Home stays mounted under every screen. While covered, it refetches only on its return. */
export function useDashboard(): UseQueryResult<Dashboard> {
  const { stationId } = useStationFilter();
  const isFocused = useIsFocused();
  return useQuery({
    ...createDashboardQuery(stationId),
    subscribed: isFocused,
    placeholderData: keepPreviousData,
  });
}

export function useSaveWidgets(): Mutation<WidgetName[], void> {
  return useMutation({ mutationFn: saveWidgets });
}
