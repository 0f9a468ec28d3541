import { useMutation, useQuery } from '@tanstack/react-query';
import { FORM_MUTATION } from '../services/queryClient';
import {
  commitImport,
  createImport,
  getImportProgress,
  inviteImportedMembers,
  updateImport,
  type Import,
  type ImportEntityType,
  type ImportResult,
  type ImportSettings,
} from '../services/imports';
import type { Mutation } from './queryTypes';

const PROGRESS_INTERVAL_MS = 500;

export function useCreateImport(entityType: ImportEntityType): Mutation<FormData, Import> {
  return useMutation({ mutationFn: body => createImport(entityType, body), meta: FORM_MUTATION });
}

/** The scope sends changes one at a time, so that the last preview includes them all. */
export function useUpdateImport(id: string): Mutation<ImportSettings, Import> {
  return useMutation({ mutationFn: settings => updateImport(id, settings), scope: { id } });
}

export function useCommitImport(): Mutation<string, ImportResult> {
  return useMutation({ mutationFn: commitImport, meta: FORM_MUTATION });
}

export function useInviteImportedMembers(): Mutation<string, void> {
  return useMutation({ mutationFn: inviteImportedMembers });
}

/** From 0 to 1. */
export function useImportProgress(id: string): number {
  const { data = 0 } = useQuery({
    queryKey: ['imports', id, 'progress'],
    queryFn: () => getImportProgress(id),
    refetchInterval: PROGRESS_INTERVAL_MS,
    meta: { isTransient: true },
  });
  return data;
}
