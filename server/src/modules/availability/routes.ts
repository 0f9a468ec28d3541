import { randomUUID } from 'node:crypto';
import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { createWriteResultSchema, queuedDeleteQuerySchema } from '../../http/queuedWrite.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { deleteAvailability, saveAvailability } from './editService.ts';
import { getAvailabilityGrid } from './gridService.ts';
import {
  availabilityGridQuerySchema,
  availabilityGridRowSchema,
  availabilityInputSchema,
  availabilityListQuerySchema,
  availabilitySchema,
} from './schemas.ts';
import { listAvailability } from './service.ts';

export const availabilityRoutes: Route[] = [
  defineRoute({
    operationId: 'listAvailability',
    method: 'get',
    path: '/availability',
    roles: ALL_ROLES,
    query: availabilityListQuerySchema,
    response: createPageSchema(availabilitySchema),
    handle: (context, { query }) => listAvailability(context, query),
  }),
  defineRoute({
    operationId: 'getAvailabilityGrid',
    method: 'get',
    path: '/availability/grid',
    roles: OFFICER_ROLES,
    query: availabilityGridQuerySchema,
    response: createPageSchema(availabilityGridRowSchema),
    handle: async (context, { query }) => toSinglePage(await getAvailabilityGrid(context, query)),
  }),
  defineRoute({
    operationId: 'createAvailability',
    method: 'post',
    path: '/availability',
    roles: ALL_ROLES,
    body: availabilityInputSchema,
    status: 201,
    response: availabilitySchema,
    handle: async (context, { body }) =>
      (await saveAvailability(context, randomUUID(), { ...body, editedAt: undefined })).entity,
  }),
  defineRoute({
    operationId: 'saveAvailability',
    method: 'put',
    path: '/availability/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    body: availabilityInputSchema,
    response: createWriteResultSchema(availabilitySchema),
    handle: (context, { params, body }) => saveAvailability(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteAvailability',
    method: 'delete',
    path: '/availability/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    query: queuedDeleteQuerySchema,
    response: createWriteResultSchema(availabilitySchema),
    handle: (context, { params, query }) => deleteAvailability(context, params.id, query.editedAt),
  }),
];
