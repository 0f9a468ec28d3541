import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Skill = Schemas['Skill'];

export async function listSkills(): Promise<Skill[]> {
  return (await callApi('get', '/skills')).items;
}
