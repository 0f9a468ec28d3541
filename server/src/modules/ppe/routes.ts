import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { createPpeItem, updatePpeItem } from './editService.ts';
import { ppeEventBatchSchema, ppeEventSchema } from './eventSchemas.ts';
import { deletePpeCleaning, recordPpeEvents } from './historyService.ts';
import {
  newPpeItemSchema,
  ppeItemChangesSchema,
  ppeItemSchema,
  ppeListQuerySchema,
} from './schemas.ts';
import { getPpeItem, listPpeEvents, listPpeItems } from './service.ts';

export const ppeRoutes: Route[] = [
  defineRoute({
    operationId: 'listPpeItems',
    method: 'get',
    path: '/ppe',
    roles: ALL_ROLES,
    query: ppeListQuerySchema,
    response: createPageSchema(ppeItemSchema),
    handle: (context, { query }) => listPpeItems(context, query),
  }),
  defineRoute({
    operationId: 'createPpeItem',
    method: 'post',
    path: '/ppe',
    roles: OFFICER_ROLES,
    body: newPpeItemSchema,
    status: 201,
    response: ppeItemSchema,
    handle: (context, { body }) => createPpeItem(context, body),
  }),
  defineRoute({
    operationId: 'getPpeItem',
    method: 'get',
    path: '/ppe/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: ppeItemSchema,
    handle: (context, { params }) => getPpeItem(context, params.id),
  }),
  defineRoute({
    operationId: 'updatePpeItem',
    method: 'patch',
    path: '/ppe/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: ppeItemChangesSchema,
    response: ppeItemSchema,
    handle: (context, { params, body }) => updatePpeItem(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listPpeEvents',
    method: 'get',
    path: '/ppe/:id/events',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: createPageSchema(ppeEventSchema),
    handle: async (context, { params }) => toSinglePage(await listPpeEvents(context, params.id)),
  }),
  defineRoute({
    operationId: 'recordPpeEvents',
    method: 'post',
    path: '/ppe-events',
    roles: OFFICER_ROLES,
    body: ppeEventBatchSchema,
    status: 201,
    response: createPageSchema(ppeItemSchema),
    handle: async (context, { body }) => toSinglePage(await recordPpeEvents(context, body)),
  }),
  defineRoute({
    operationId: 'deletePpeCleaning',
    method: 'delete',
    path: '/ppe-events/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deletePpeCleaning(context, params.id),
  }),
];
