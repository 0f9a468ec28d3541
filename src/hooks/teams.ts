import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FORM_MUTATION } from '../services/queryClient';
import { deleteTeam, listTeams, saveTeam, type Team, type TeamInput } from '../services/teams';
import type { Mutation } from './queryTypes';

/** The teams of every station. */
export function useTeams(): UseQueryResult<Team[]> {
  return useQuery({ queryKey: ['teams'], queryFn: listTeams, meta: { topics: ['members'] } });
}

export function useSaveTeam(): Mutation<TeamInput, Team> {
  return useMutation({ mutationFn: saveTeam, meta: FORM_MUTATION });
}

export function useDeleteTeam(): Mutation<string> {
  return useMutation({ mutationFn: deleteTeam });
}
