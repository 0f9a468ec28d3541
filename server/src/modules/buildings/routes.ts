import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.ts';
import { defineRoute, fileResponseSchema, type Route } from '../../http/route.ts';
import { idParamsSchema, languageSchema } from '../../http/schemas.ts';
import { ALL_ROLES, PREVENTION_ROLES } from '../auth/permissions.ts';
import { createNotice } from './noticeService.ts';
import {
  buildingChangesSchema,
  buildingListQuerySchema,
  buildingSchema,
  newBuildingSchema,
} from './schemas.ts';
import { createBuilding, getBuilding, listBuildings, updateBuilding } from './service.ts';

export const buildingRoutes: Route[] = [
  defineRoute({
    operationId: 'listBuildings',
    method: 'get',
    path: '/buildings',
    roles: ALL_ROLES,
    query: buildingListQuerySchema,
    response: createPageSchema(buildingSchema),
    handle: (context, { query }) => listBuildings(context, query),
  }),
  defineRoute({
    operationId: 'createBuilding',
    method: 'post',
    path: '/buildings',
    roles: PREVENTION_ROLES,
    body: newBuildingSchema,
    status: 201,
    response: buildingSchema,
    handle: (context, { body }) => createBuilding(context, body),
  }),
  defineRoute({
    operationId: 'getBuilding',
    method: 'get',
    path: '/buildings/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: buildingSchema,
    handle: (context, { params }) => getBuilding(context, params.id),
  }),
  defineRoute({
    operationId: 'updateBuilding',
    method: 'patch',
    path: '/buildings/:id',
    roles: PREVENTION_ROLES,
    params: idParamsSchema,
    body: buildingChangesSchema,
    response: buildingSchema,
    handle: (context, { params, body }) => updateBuilding(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getBuildingNotice',
    method: 'get',
    path: '/buildings/:id/notice',
    roles: PREVENTION_ROLES,
    params: idParamsSchema,
    query: z.object({ language: languageSchema.optional() }),
    response: fileResponseSchema,
    handle: (context, { params, query }) =>
      createNotice(context, params.id, query.language ?? context.actor.language),
  }),
];
