import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ADMIN_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import {
  activityTypeChangesSchema,
  activityTypeSchema,
  newActivityTypeSchema,
} from './typeSchemas.ts';
import { createActivityType, listActivityTypes, updateActivityType } from './typeService.ts';

export const activityTypeRoutes: Route[] = [
  defineRoute({
    operationId: 'listActivityTypes',
    method: 'get',
    path: '/activity-types',
    roles: OFFICER_ROLES,
    response: createPageSchema(activityTypeSchema),
    handle: async context => toSinglePage(await listActivityTypes(context)),
  }),
  defineRoute({
    operationId: 'createActivityType',
    method: 'post',
    path: '/activity-types',
    roles: ADMIN_ROLES,
    body: newActivityTypeSchema,
    status: 201,
    response: activityTypeSchema,
    handle: (context, { body }) => createActivityType(context, body),
  }),
  defineRoute({
    operationId: 'updateActivityType',
    method: 'patch',
    path: '/activity-types/:id',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: activityTypeChangesSchema,
    response: activityTypeSchema,
    handle: (context, { params, body }) => updateActivityType(context, params.id, body),
  }),
];
