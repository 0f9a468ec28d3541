import { createPageSchema } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { createActivity, deleteActivity, updateActivity } from './editService.ts';
import {
  activityChangesSchema,
  activityDetailSchema,
  activityListQuerySchema,
  activitySchema,
  newActivitySchema,
} from './schemas.ts';
import { getActivity, listActivities } from './service.ts';

export const activityRoutes: Route[] = [
  defineRoute({
    operationId: 'listActivities',
    method: 'get',
    path: '/activities',
    roles: ALL_ROLES,
    query: activityListQuerySchema,
    response: createPageSchema(activitySchema),
    handle: (context, { query }) => listActivities(context, query),
  }),
  defineRoute({
    operationId: 'getActivity',
    method: 'get',
    path: '/activities/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: activityDetailSchema,
    handle: (context, { params }) => getActivity(context, params.id),
  }),
  defineRoute({
    operationId: 'createActivity',
    method: 'post',
    path: '/activities',
    roles: OFFICER_ROLES,
    body: newActivitySchema,
    status: 201,
    response: activityDetailSchema,
    handle: (context, { body }) => createActivity(context, body),
  }),
  defineRoute({
    operationId: 'updateActivity',
    method: 'patch',
    path: '/activities/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: activityChangesSchema,
    response: activityDetailSchema,
    handle: (context, { params, body }) => updateActivity(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteActivity',
    method: 'delete',
    path: '/activities/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteActivity(context, params.id),
  }),
];
