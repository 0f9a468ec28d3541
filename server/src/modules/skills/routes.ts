import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ADMIN_ROLES, ALL_ROLES } from '../auth/permissions.ts';
import { newSkillSchema, skillChangesSchema, skillSchema } from './schemas.ts';
import { createSkill, listSkills, updateSkill } from './service.ts';

export const skillRoutes: Route[] = [
  defineRoute({
    operationId: 'listSkills',
    method: 'get',
    path: '/skills',
    roles: ALL_ROLES,
    response: createPageSchema(skillSchema),
    handle: async context => toSinglePage(await listSkills(context)),
  }),
  defineRoute({
    operationId: 'createSkill',
    method: 'post',
    path: '/skills',
    roles: ADMIN_ROLES,
    body: newSkillSchema,
    status: 201,
    response: skillSchema,
    handle: (context, { body }) => createSkill(context, body),
  }),
  defineRoute({
    operationId: 'updateSkill',
    method: 'patch',
    path: '/skills/:id',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: skillChangesSchema,
    response: skillSchema,
    handle: (context, { params, body }) => updateSkill(context, params.id, body),
  }),
];
