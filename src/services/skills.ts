import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Skill = Schemas['Skill'];

export async function listSkills(): Promise<Skill[]> {
  return (await callApi('get', '/skills')).items;
}

export type SkillInput = Schemas['NewSkill'] & { id?: string; archived: boolean };

/** Creates the skill, or updates it when it has an `id`. */
export function saveSkill({ id, ...body }: SkillInput): Promise<Skill> {
  return id
    ? callApi('patch', '/skills/{id}', { path: { id }, body })
    : callApi('post', '/skills', { body });
}
