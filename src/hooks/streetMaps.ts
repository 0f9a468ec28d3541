import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getPlatform } from '../platform';
import { FORM_MUTATION } from '../services/queryClient';
import {
  deleteStreetMap,
  getStreetMap,
  uploadRoadFile,
  type StreetMap,
} from '../services/streetMaps';
import type { Mutation, QueryDefinition } from './queryTypes';

export const streetMapQuery: QueryDefinition<StreetMap | null> = {
  queryKey: ['tiles'],
  queryFn: getStreetMap,
};

export function useStreetMap(): UseQueryResult<StreetMap | null> {
  return useQuery(streetMapQuery);
}

/** Resolves to undefined when the user closes the file picker. */
export function useImportRoadFile(): Mutation<void, StreetMap | undefined> {
  return useMutation({
    mutationFn: async () => {
      const body = await getPlatform().pickUploadFile(['.geojson', '.json']);
      return body && uploadRoadFile(body);
    },
    meta: FORM_MUTATION,
  });
}

export function useDeleteStreetMap(): Mutation<string, void> {
  return useMutation({ mutationFn: deleteStreetMap });
}
