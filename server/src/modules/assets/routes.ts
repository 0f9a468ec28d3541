import { createPageSchema, pageQuerySchema } from '../../db/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { createAsset, updateAsset } from './editService.ts';
import {
  assetChangesSchema,
  assetEventSchema,
  assetListQuerySchema,
  assetSchema,
  newAssetSchema,
} from './schemas.ts';
import { getAsset, listAssetEvents, listAssets } from './service.ts';

export const assetRoutes: Route[] = [
  defineRoute({
    operationId: 'listAssets',
    method: 'get',
    path: '/assets',
    roles: ALL_ROLES,
    query: assetListQuerySchema,
    response: createPageSchema(assetSchema),
    handle: (context, { query }) => listAssets(context, query),
  }),
  defineRoute({
    operationId: 'createAsset',
    method: 'post',
    path: '/assets',
    roles: OFFICER_ROLES,
    body: newAssetSchema,
    status: 201,
    response: assetSchema,
    handle: (context, { body }) => createAsset(context, body),
  }),
  defineRoute({
    operationId: 'getAsset',
    method: 'get',
    path: '/assets/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: assetSchema,
    handle: (context, { params }) => getAsset(context, params.id),
  }),
  defineRoute({
    operationId: 'updateAsset',
    method: 'patch',
    path: '/assets/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: assetChangesSchema,
    response: assetSchema,
    handle: (context, { params, body }) => updateAsset(context, params.id, body),
  }),
  defineRoute({
    operationId: 'listAssetEvents',
    method: 'get',
    path: '/assets/:id/events',
    roles: ALL_ROLES,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(assetEventSchema),
    handle: (context, { params, query }) => listAssetEvents(context, params.id, query),
  }),
];
