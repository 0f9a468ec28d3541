import type { DepartmentContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { applyCourse } from '../certifications/editService.ts';
import { listRanks } from '../ranks/service.ts';
import { enqueueRematch } from '../replacements/jobTypes.ts';
import { listSkills } from '../skills/service.ts';
import { insertCourse, selectCourse, selectCourses, updateCourseRow } from './courseQueries.ts';
import type { Course, CourseChanges, NewCourse } from './courseSchemas.ts';

async function assertScopeExists(
  context: DepartmentContext,
  { scopeRankIds = [], scopeSkills = [] }: CourseChanges,
): Promise<void> {
  const ranksById = new Map((await listRanks(context)).map(rank => [rank.id, rank]));
  const skillsByCode = new Map((await listSkills(context)).map(skill => [skill.code, skill]));
  for (const id of scopeRankIds) requireFound(ranksById.get(id), 'rank', id);
  for (const code of scopeSkills) requireFound(skillsByCode.get(code), 'skill', code);
}

export function listCourses({ db }: DepartmentContext): Promise<Course[]> {
  return selectCourses(db);
}

export async function getCourse({ db }: DepartmentContext, id: string): Promise<Course> {
  return requireFound(await selectCourse(db, id), 'course', id);
}

export async function createCourse(context: DepartmentContext, input: NewCourse): Promise<Course> {
  await assertScopeExists(context, input);
  const course = await insertCourse(context.db, input);
  await applyCourse(context, course, null);
  return course;
}

export async function updateCourse(
  context: DepartmentContext,
  id: string,
  changes: CourseChanges,
): Promise<Course> {
  const previous = await getCourse(context, id);
  await assertScopeExists(context, changes);
  const course = await updateCourseRow(context.db, id, { name: previous.name, ...changes });
  if (course.name !== previous.name || course.validityMonths !== previous.validityMonths) {
    await applyCourse(context, course, previous.validityMonths);
  }
  // Its linked skill may no longer be suspended.
  await enqueueRematch(context);
  return course;
}
