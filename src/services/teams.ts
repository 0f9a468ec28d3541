import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Team = Schemas['Team'];
export type TeamInput = Schemas['NewTeam'] & { id?: string };

export async function listTeams(): Promise<Team[]> {
  return (await callApi('get', '/teams')).items;
}

export function saveTeam({ id, ...body }: TeamInput): Promise<Team> {
  return id
    ? callApi('patch', '/teams/{id}', { path: { id }, body })
    : callApi('post', '/teams', { body });
}

export function deleteTeam(id: string): Promise<void> {
  return callApi('delete', '/teams/{id}', { path: { id } });
}
