import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ADMIN_ROLES, ALL_ROLES } from '../auth/permissions.ts';
import { rankInputSchema, rankOrderSchema, rankSchema } from './schemas.ts';
import { createRank, deleteRank, listRanks, renameRank, reorderRanks } from './service.ts';

export const rankRoutes: Route[] = [
  defineRoute({
    operationId: 'listRanks',
    method: 'get',
    path: '/ranks',
    roles: ALL_ROLES,
    response: createPageSchema(rankSchema),
    handle: async context => toSinglePage(await listRanks(context)),
  }),
  defineRoute({
    operationId: 'createRank',
    method: 'post',
    path: '/ranks',
    roles: ADMIN_ROLES,
    body: rankInputSchema,
    status: 201,
    response: rankSchema,
    handle: (context, { body }) => createRank(context, body.name),
  }),
  defineRoute({
    operationId: 'reorderRanks',
    method: 'put',
    path: '/ranks/order',
    roles: ADMIN_ROLES,
    body: rankOrderSchema,
    response: createPageSchema(rankSchema),
    handle: async (context, { body }) => toSinglePage(await reorderRanks(context, body.rankIds)),
  }),
  defineRoute({
    operationId: 'renameRank',
    method: 'patch',
    path: '/ranks/:id',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: rankInputSchema,
    response: rankSchema,
    handle: (context, { params, body }) => renameRank(context, params.id, body.name),
  }),
  defineRoute({
    operationId: 'deleteRank',
    method: 'delete',
    path: '/ranks/:id',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteRank(context, params.id),
  }),
];
