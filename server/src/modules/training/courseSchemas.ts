import { z } from 'zod';
import { idSchema, nameSchema } from '../../http/schemas.ts';
import { skillCodeSchema } from '../skills/schemas.ts';

export const courseSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    mandatory: z.boolean(),
    validityMonths: z.int().min(1).max(240).nullable(),
    scopeRankIds: z.array(idSchema).max(100),
    scopeSkills: z
      .array(skillCodeSchema)
      .max(200)
      .describe('The course applies to any of these skills or ranks, or to all if both are empty'),
    linkedSkill: skillCodeSchema.nullable().describe('Suspended when the certification expires'),
    archived: z.boolean(),
  })
  .meta({ id: 'Course' });

export const courseChangesSchema = courseSchema
  .omit({ id: true })
  .partial()
  .meta({ id: 'CourseChanges' });

export const newCourseSchema = courseChangesSchema
  .omit({ archived: true })
  .extend({ name: nameSchema })
  .meta({ id: 'NewCourse' });

export type Course = z.infer<typeof courseSchema>;
export type NewCourse = z.infer<typeof newCourseSchema>;
export type CourseChanges = z.infer<typeof courseChangesSchema>;
