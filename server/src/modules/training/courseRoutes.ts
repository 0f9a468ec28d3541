import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ADMIN_ROLES, ALL_ROLES } from '../auth/permissions.ts';
import { courseChangesSchema, courseSchema, newCourseSchema } from './courseSchemas.ts';
import { createCourse, getCourse, listCourses, updateCourse } from './courseService.ts';

export const courseRoutes: Route[] = [
  defineRoute({
    operationId: 'listCourses',
    method: 'get',
    path: '/courses',
    roles: ALL_ROLES,
    response: createPageSchema(courseSchema),
    handle: async context => toSinglePage(await listCourses(context)),
  }),
  defineRoute({
    operationId: 'createCourse',
    method: 'post',
    path: '/courses',
    roles: ADMIN_ROLES,
    body: newCourseSchema,
    status: 201,
    response: courseSchema,
    handle: (context, { body }) => createCourse(context, body),
  }),
  defineRoute({
    operationId: 'getCourse',
    method: 'get',
    path: '/courses/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: courseSchema,
    handle: (context, { params }) => getCourse(context, params.id),
  }),
  defineRoute({
    operationId: 'updateCourse',
    method: 'patch',
    path: '/courses/:id',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: courseChangesSchema,
    response: courseSchema,
    handle: (context, { params, body }) => updateCourse(context, params.id, body),
  }),
];
