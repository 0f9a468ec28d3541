import { callApi } from './apiClient';
import type { Schemas } from './apiTypes';

export type Course = Schemas['Course'];
export type NewCourse = Schemas['NewCourse'];
export type CourseUpdate = Schemas['CourseChanges'] & { id: string };

export async function listCourses(): Promise<Course[]> {
  return (await callApi('get', '/courses')).items;
}

export function getCourse(id: string): Promise<Course> {
  return callApi('get', '/courses/{id}', { path: { id } });
}

export function createCourse(body: NewCourse): Promise<Course> {
  return callApi('post', '/courses', { body });
}

export function updateCourse({ id, ...body }: CourseUpdate): Promise<Course> {
  return callApi('patch', '/courses/{id}', { path: { id }, body });
}
