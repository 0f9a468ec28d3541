import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { deadlineChangesSchema, deadlineSchema, newDeadlineSchema } from './schemas.ts';
import {
  confirmAvailability,
  createDeadline,
  deleteDeadline,
  getDeadline,
  listDeadlines,
  remindUnansweredMembers,
  updateDeadline,
} from './service.ts';

export const availabilityDeadlineRoutes: Route[] = [
  defineRoute({
    operationId: 'listAvailabilityDeadlines',
    method: 'get',
    path: '/availability-deadlines',
    roles: ALL_ROLES,
    response: createPageSchema(deadlineSchema),
    handle: async context => toSinglePage(await listDeadlines(context)),
  }),
  defineRoute({
    operationId: 'createAvailabilityDeadline',
    method: 'post',
    path: '/availability-deadlines',
    roles: OFFICER_ROLES,
    body: newDeadlineSchema,
    status: 201,
    response: deadlineSchema,
    handle: (context, { body }) => createDeadline(context, body),
  }),
  defineRoute({
    operationId: 'getAvailabilityDeadline',
    method: 'get',
    path: '/availability-deadlines/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    response: deadlineSchema,
    handle: (context, { params }) => getDeadline(context, params.id),
  }),
  defineRoute({
    operationId: 'updateAvailabilityDeadline',
    method: 'patch',
    path: '/availability-deadlines/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: deadlineChangesSchema,
    response: deadlineSchema,
    handle: (context, { params, body }) => updateDeadline(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteAvailabilityDeadline',
    method: 'delete',
    path: '/availability-deadlines/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteDeadline(context, params.id),
  }),
  defineRoute({
    operationId: 'remindUnansweredMembers',
    method: 'post',
    path: '/availability-deadlines/:id/remind',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => remindUnansweredMembers(context, params.id),
  }),
  defineRoute({
    operationId: 'confirmAvailability',
    method: 'post',
    path: '/availability-deadlines/:id/confirm',
    roles: ALL_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => confirmAvailability(context, params.id),
  }),
];
