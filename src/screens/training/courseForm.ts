import { z } from 'zod';
import type { Course } from '../../services/courses';
import { allowEmptyField, createNumberField, nameField } from '../../utils/validation';

export const courseFormSchema = z
  .object({
    name: nameField,
    validityMonths: allowEmptyField(createNumberField(z.int().min(1).max(240))),
    linkedSkill: allowEmptyField(z.string()),
    mandatory: z.boolean(),
    scopeRankIds: z.array(z.string()),
    scopeSkills: z.array(z.string()),
    archived: z.boolean(),
  })
  // The form hides the scope of an optional course.
  .transform(course =>
    course.mandatory ? course : { ...course, scopeRankIds: [], scopeSkills: [] },
  );

export type CourseFormValues = z.input<typeof courseFormSchema>;

export function toCourseFormValues(course: Partial<Course>): CourseFormValues {
  return {
    name: course.name ?? '',
    validityMonths: String(course.validityMonths ?? ''),
    linkedSkill: course.linkedSkill ?? '',
    mandatory: course.mandatory ?? false,
    scopeRankIds: course.scopeRankIds ?? [],
    scopeSkills: course.scopeSkills ?? [],
    archived: course.archived ?? false,
  };
}
