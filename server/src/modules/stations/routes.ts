import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ADMIN_ROLES, ALL_ROLES } from '../auth/permissions.ts';
import { newStationSchema, stationChangesSchema, stationSchema } from './schemas.ts';
import { createStation, listStations, updateStation } from './service.ts';

export const stationRoutes: Route[] = [
  defineRoute({
    operationId: 'listStations',
    method: 'get',
    path: '/stations',
    roles: ALL_ROLES,
    response: createPageSchema(stationSchema),
    handle: async context => toSinglePage(await listStations(context)),
  }),
  defineRoute({
    operationId: 'createStation',
    method: 'post',
    path: '/stations',
    roles: ADMIN_ROLES,
    body: newStationSchema,
    status: 201,
    response: stationSchema,
    handle: (context, { body }) => createStation(context, body),
  }),
  defineRoute({
    operationId: 'updateStation',
    method: 'patch',
    path: '/stations/:id',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: stationChangesSchema,
    response: stationSchema,
    handle: (context, { params, body }) => updateStation(context, params.id, body),
  }),
];
