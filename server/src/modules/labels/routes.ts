import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, fileResponseSchema, type Route } from '../../http/route.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { labelSchema, lookupQuerySchema, sheetQuerySchema } from './schemas.ts';
import { createLabelSheet, findLabels } from './service.ts';

export const labelRoutes: Route[] = [
  defineRoute({
    operationId: 'findLabels',
    method: 'get',
    path: '/labels',
    roles: ALL_ROLES,
    query: lookupQuerySchema,
    response: createPageSchema(labelSchema),
    handle: async (context, { query }) => toSinglePage(await findLabels(context, query.code)),
  }),
  defineRoute({
    operationId: 'createLabelSheet',
    method: 'get',
    path: '/labels/sheet',
    roles: OFFICER_ROLES,
    query: sheetQuerySchema,
    response: fileResponseSchema,
    handle: (context, { query }) => createLabelSheet(context, query),
  }),
];
