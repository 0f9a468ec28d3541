import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import {
  createCourse,
  getCourse,
  listCourses,
  updateCourse,
  type Course,
  type CourseUpdate,
  type NewCourse,
} from '../services/courses';
import { FORM_MUTATION } from '../services/queryClient';
import type { Option } from '../utils/options';
import type { Mutation, QueryDefinition } from './queryTypes';

export const coursesQuery: QueryDefinition<Course[]> = {
  queryKey: ['training', 'courses'],
  queryFn: listCourses,
};

export function useCourses(): UseQueryResult<Course[]> {
  return useQuery(coursesQuery);
}

export function useActiveCourses(): Course[] {
  const { data: courses = [] } = useCourses();
  return courses.filter(course => !course.archived);
}

export function useCourseOptions(): Option[] {
  return useActiveCourses().map(({ id, name }) => ({ value: id, label: name }));
}

export function useCourseNameLookup(): (id: string) => string {
  const { data: courses } = useCourses();
  return id => courses?.find(course => course.id === id)?.name ?? '';
}

export function useCourse(id: string): UseQueryResult<Course> {
  return useQuery({ queryKey: ['training', 'courses', id], queryFn: () => getCourse(id) });
}

export function useCreateCourse(): Mutation<NewCourse, Course> {
  return useMutation({ mutationFn: createCourse, meta: FORM_MUTATION });
}

export function useUpdateCourse(): Mutation<CourseUpdate, Course> {
  return useMutation({ mutationFn: updateCourse, meta: FORM_MUTATION });
}
