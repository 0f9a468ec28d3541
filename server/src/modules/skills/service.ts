import type { DepartmentContext } from '../../context.ts';
import type { Language } from '../../db/schema.generated.ts';
import { requireFound } from '../../http/errors.ts';
import { insertSkill, selectSkill, selectSkills, updateSkillRow } from './queries.ts';
import type { NewSkill, Skill, SkillChanges } from './schemas.ts';

const DEFAULT_SKILLS: Record<string, Record<Language, string>> = {
  firefighter_1: { fr: 'Pompier I', en: 'Firefighter I' },
  firefighter_2: { fr: 'Pompier II', en: 'Firefighter II' },
  officer: { fr: 'Officier', en: 'Officer' },
  pump_operator: { fr: 'Opérateur d’autopompe', en: 'Pump operator' },
  aerial_operator: { fr: 'Opérateur de véhicule d’élévation', en: 'Aerial operator' },
  driver: { fr: 'Conducteur (classe 4A)', en: 'Driver (class 4A)' },
  extrication: { fr: 'Désincarcération', en: 'Vehicle extrication' },
  first_responder: { fr: 'Premier répondant', en: 'First responder' },
  hazmat: { fr: 'Matières dangereuses', en: 'Hazardous materials' },
};

export async function createDefaultSkills(
  { db }: DepartmentContext,
  language: Language,
): Promise<void> {
  for (const [code, names] of Object.entries(DEFAULT_SKILLS)) {
    await insertSkill(db, { code, name: names[language] });
  }
}

export function listSkills({ db }: DepartmentContext): Promise<Skill[]> {
  return selectSkills(db);
}

export function createSkill({ db }: DepartmentContext, input: NewSkill): Promise<Skill> {
  return insertSkill(db, input);
}

export async function updateSkill(
  { db }: DepartmentContext,
  id: string,
  changes: SkillChanges,
): Promise<Skill> {
  const skill = requireFound(await selectSkill(db, id), 'skill', id);
  return updateSkillRow(db, id, { ...skill, ...changes });
}
