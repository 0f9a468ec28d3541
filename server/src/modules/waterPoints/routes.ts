import { createPageSchema } from '../../db/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, PREVENTION_ROLES } from '../auth/permissions.ts';
import { correctionSchema } from '../inspections/deficiencySchemas.ts';
import { createWaterPoint, returnWaterPointToService, updateWaterPoint } from './editService.ts';
import {
  newWaterPointSchema,
  waterPointChangesSchema,
  waterPointListQuerySchema,
  waterPointSchema,
} from './schemas.ts';
import { getWaterPoint, INSPECTOR_ROLES, listWaterPoints } from './service.ts';

export const waterPointRoutes: Route[] = [
  defineRoute({
    operationId: 'listWaterPoints',
    method: 'get',
    path: '/water-points',
    roles: ALL_ROLES,
    query: waterPointListQuerySchema,
    response: createPageSchema(waterPointSchema),
    handle: (context, { query }) => listWaterPoints(context, query),
  }),
  defineRoute({
    operationId: 'createWaterPoint',
    method: 'post',
    path: '/water-points',
    roles: PREVENTION_ROLES,
    body: newWaterPointSchema,
    status: 201,
    response: waterPointSchema,
    handle: (context, { body }) => createWaterPoint(context, body),
  }),
  defineRoute({
    operationId: 'getWaterPoint',
    method: 'get',
    path: '/water-points/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: waterPointSchema,
    handle: (context, { params }) => getWaterPoint(context, params.id),
  }),
  defineRoute({
    operationId: 'updateWaterPoint',
    method: 'patch',
    path: '/water-points/:id',
    roles: PREVENTION_ROLES,
    params: idParamsSchema,
    body: waterPointChangesSchema,
    response: waterPointSchema,
    handle: (context, { params, body }) => updateWaterPoint(context, params.id, body),
  }),
  defineRoute({
    operationId: 'returnWaterPointToService',
    method: 'post',
    path: '/water-points/:id/return-to-service',
    roles: INSPECTOR_ROLES,
    params: idParamsSchema,
    body: correctionSchema,
    response: waterPointSchema,
    handle: (context, { params, body }) => returnWaterPointToService(context, params.id, body),
  }),
];
