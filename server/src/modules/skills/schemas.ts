import { z } from 'zod';
import { idSchema, nameSchema } from '../../http/schemas.ts';

export const skillCodeSchema = z.string().regex(/^[\w-]{1,60}$/);

export const skillSchema = z
  .object({ id: idSchema, code: z.string(), name: z.string(), archived: z.boolean() })
  .meta({ id: 'Skill' });

export const newSkillSchema = z
  .object({ name: nameSchema, code: skillCodeSchema.optional() })
  .meta({ id: 'NewSkill' });

export const skillChangesSchema = z
  .object({ name: nameSchema, archived: z.boolean() })
  .partial()
  .meta({ id: 'SkillChanges' });

export type Skill = z.infer<typeof skillSchema>;
export type NewSkill = z.infer<typeof newSkillSchema>;
export type SkillChanges = z.infer<typeof skillChangesSchema>;
