import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { FORM_MUTATION } from '../services/queryClient';
import { listSkills, saveSkill, type Skill, type SkillInput } from '../services/skills';
import type { Option } from '../utils/options';
import type { Mutation, QueryDefinition } from './queryTypes';

export const skillsQuery: QueryDefinition<Skill[]> = { queryKey: ['skills'], queryFn: listSkills };

export function useSkills(): UseQueryResult<Skill[]> {
  return useQuery(skillsQuery);
}

export function useSkillNameLookup(): (code: string) => string {
  const { data: skills } = useSkills();
  return code => skills?.find(skill => skill.code === code)?.name ?? '';
}

/** Each value is a skill's code. An archived skill is listed only if it is among `selectedCodes`. */
export function useSkillOptions(selectedCodes: string[] = []): Option[] {
  const { data: skills = [] } = useSkills();
  return skills
    .filter(skill => !skill.archived || selectedCodes.includes(skill.code))
    .map(({ code, name }) => ({ value: code, label: name }));
}

export function useSaveSkill(): Mutation<SkillInput, Skill> {
  return useMutation({ mutationFn: saveSkill, meta: FORM_MUTATION });
}
