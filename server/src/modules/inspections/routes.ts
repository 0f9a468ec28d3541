import { createPageSchema } from '../../db/pagination.ts';
import { createWriteResultSchema } from '../../http/queuedWrite.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import {
  deficiencyChangesSchema,
  deficiencyListQuerySchema,
  deficiencySchema,
} from './deficiencySchemas.ts';
import { listDeficiencies, updateDeficiency } from './deficiencyService.ts';
import { createInspection, saveInspection } from './saveService.ts';
import { inspectionInputSchema, inspectionListQuerySchema, inspectionSchema } from './schemas.ts';
import { getInspection, listInspections } from './service.ts';

// The services ask the target's own module what each role may do.
export const inspectionRoutes: Route[] = [
  defineRoute({
    operationId: 'listInspections',
    method: 'get',
    path: '/inspections',
    roles: ALL_ROLES,
    query: inspectionListQuerySchema,
    response: createPageSchema(inspectionSchema),
    handle: (context, { query }) => listInspections(context, query),
  }),
  defineRoute({
    operationId: 'createInspection',
    method: 'post',
    path: '/inspections',
    roles: ALL_ROLES,
    body: inspectionInputSchema,
    status: 201,
    response: inspectionSchema,
    handle: (context, { body }) => createInspection(context, body),
  }),
  defineRoute({
    operationId: 'getInspection',
    method: 'get',
    path: '/inspections/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: inspectionSchema,
    handle: (context, { params }) => getInspection(context, params.id),
  }),
  defineRoute({
    operationId: 'saveInspection',
    method: 'put',
    path: '/inspections/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    body: inspectionInputSchema,
    response: createWriteResultSchema(inspectionSchema),
    handle: (context, { params, body }) => saveInspection(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listDeficiencies',
    method: 'get',
    path: '/deficiencies',
    roles: ALL_ROLES,
    query: deficiencyListQuerySchema,
    response: createPageSchema(deficiencySchema),
    handle: (context, { query }) => listDeficiencies(context, query),
  }),
  defineRoute({
    operationId: 'updateDeficiency',
    method: 'patch',
    path: '/deficiencies/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    body: deficiencyChangesSchema,
    response: deficiencySchema,
    handle: (context, { params, body }) => updateDeficiency(context, params.id, body),
  }),
];
