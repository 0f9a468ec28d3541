import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, fileResponseSchema, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ADMIN_ROLES, ALL_ROLES } from '../auth/permissions.ts';
import { streetMapSchema, tileParamsSchema, uploadFieldsSchema } from './schemas.ts';
import { deleteStreetMap, listStreetMaps, replaceStreetMap } from './service.ts';
import { getStreetTile } from './tileService.ts';

const MAX_ROAD_FILE_BYTES = 30 * 1024 * 1024;

export const tileRoutes: Route[] = [
  defineRoute({
    operationId: 'listStreetMaps',
    method: 'get',
    path: '/street-maps',
    roles: ALL_ROLES,
    response: createPageSchema(streetMapSchema),
    handle: async context => toSinglePage(await listStreetMaps(context)),
  }),
  defineRoute({
    operationId: 'replaceStreetMap',
    method: 'post',
    path: '/street-maps',
    roles: ADMIN_ROLES,
    maxUploadBytes: MAX_ROAD_FILE_BYTES,
    body: uploadFieldsSchema,
    status: 201,
    response: streetMapSchema,
    handle: (context, { body, request }) =>
      replaceStreetMap(context, { fileName: body.fileName, content: request.file?.buffer }),
  }),
  defineRoute({
    operationId: 'deleteStreetMap',
    method: 'delete',
    path: '/street-maps/:id',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteStreetMap(context, params.id),
  }),
  defineRoute({
    operationId: 'getStreetTile',
    method: 'get',
    path: '/street-maps/:id/tiles/:z/:x/:y',
    roles: ALL_ROLES,
    params: tileParamsSchema,
    response: fileResponseSchema,
    handle: (context, { params: { id, ...tile } }) => getStreetTile(context, id, tile),
  }),
];
