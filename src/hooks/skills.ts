import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { listSkills, type Skill } from '../services/skills';
import type { Option } from '../utils/options';
import type { QueryDefinition } from './queryTypes';

export const skillsQuery: QueryDefinition<Skill[]> = { queryKey: ['skills'], queryFn: listSkills };

export function useSkills(): UseQueryResult<Skill[]> {
  return useQuery(skillsQuery);
}

export function useSkillNameLookup(): (code: string) => string {
  const { data: skills } = useSkills();
  return code => skills?.find(skill => skill.code === code)?.name ?? '';
}

/** Each value is a skill's code. */
export function useSkillOptions(): Option[] {
  const { data: skills = [] } = useSkills();
  return skills
    .filter(skill => !skill.archived)
    .map(({ code, name }) => ({ value: code, label: name }));
}
