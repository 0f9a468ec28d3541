import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import {
  newShiftTemplateSchema,
  shiftTemplateChangesSchema,
  shiftTemplateListQuerySchema,
  shiftTemplateSchema,
} from './schemas.ts';
import {
  createShiftTemplate,
  deleteShiftTemplate,
  getShiftTemplate,
  listShiftTemplates,
  updateShiftTemplate,
} from './service.ts';

export const shiftTemplateRoutes: Route[] = [
  defineRoute({
    operationId: 'listShiftTemplates',
    method: 'get',
    path: '/shift-templates',
    roles: ALL_ROLES,
    query: shiftTemplateListQuerySchema,
    response: createPageSchema(shiftTemplateSchema),
    handle: async (context, { query }) => toSinglePage(await listShiftTemplates(context, query)),
  }),
  defineRoute({
    operationId: 'createShiftTemplate',
    method: 'post',
    path: '/shift-templates',
    roles: OFFICER_ROLES,
    body: newShiftTemplateSchema,
    status: 201,
    response: shiftTemplateSchema,
    handle: (context, { body }) => createShiftTemplate(context, body),
  }),
  defineRoute({
    operationId: 'getShiftTemplate',
    method: 'get',
    path: '/shift-templates/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: shiftTemplateSchema,
    handle: (context, { params }) => getShiftTemplate(context, params.id),
  }),
  defineRoute({
    operationId: 'updateShiftTemplate',
    method: 'patch',
    path: '/shift-templates/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: shiftTemplateChangesSchema,
    response: shiftTemplateSchema,
    handle: (context, { params, body }) => updateShiftTemplate(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteShiftTemplate',
    method: 'delete',
    path: '/shift-templates/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteShiftTemplate(context, params.id),
  }),
];
