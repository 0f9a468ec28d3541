import { defineRoute, fileResponseSchema, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ADMIN_ROLES } from '../auth/permissions.ts';
import { commitImport, getImportProgress, inviteImportedMembers } from './commitService.ts';
import { exportTable, getErrorReport, getTemplate } from './fileService.ts';
import { MAX_FILE_BYTES } from './limits.ts';
import { IMPORT_ROLES } from './permissions.ts';
import {
  importProgressSchema,
  importResultSchema,
  importSchema,
  importSettingsSchema,
  newImportSchema,
  tableParamsSchema,
  tableQuerySchema,
} from './schemas.ts';
import { createImport, updateImport } from './service.ts';

export const importRoutes: Route[] = [
  defineRoute({
    operationId: 'createImport',
    method: 'post',
    path: '/imports',
    roles: IMPORT_ROLES,
    maxUploadBytes: MAX_FILE_BYTES,
    body: newImportSchema,
    status: 201,
    response: importSchema,
    handle: (context, { body, request }) => createImport(context, body, request.file),
  }),
  defineRoute({
    operationId: 'updateImport',
    method: 'patch',
    path: '/imports/:id',
    roles: IMPORT_ROLES,
    params: idParamsSchema,
    body: importSettingsSchema,
    response: importSchema,
    handle: (context, { params, body }) => updateImport(context, params.id, body),
  }),
  defineRoute({
    operationId: 'commitImport',
    method: 'post',
    path: '/imports/:id/commit',
    roles: IMPORT_ROLES,
    params: idParamsSchema,
    response: importResultSchema,
    handle: (context, { params }) => commitImport(context, params.id),
  }),
  defineRoute({
    operationId: 'getImportProgress',
    method: 'get',
    path: '/imports/:id/progress',
    roles: IMPORT_ROLES,
    params: idParamsSchema,
    response: importProgressSchema,
    handle: (context, { params }) => getImportProgress(context, params.id),
  }),
  defineRoute({
    operationId: 'inviteImportedMembers',
    method: 'post',
    path: '/imports/:id/invitations',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => inviteImportedMembers(context, params.id),
  }),
  defineRoute({
    operationId: 'getImportErrorReport',
    method: 'get',
    path: '/imports/:id/errors',
    roles: IMPORT_ROLES,
    params: idParamsSchema,
    response: fileResponseSchema,
    handle: (context, { params }) => getErrorReport(context, params.id),
  }),
  defineRoute({
    operationId: 'getTableTemplate',
    method: 'get',
    path: '/tables/:entityType/template',
    roles: IMPORT_ROLES,
    params: tableParamsSchema,
    query: tableQuerySchema,
    response: fileResponseSchema,
    handle: (context, { params, query }) => getTemplate(context, { ...params, ...query }),
  }),
  defineRoute({
    operationId: 'exportTable',
    method: 'get',
    path: '/tables/:entityType',
    roles: IMPORT_ROLES,
    params: tableParamsSchema,
    query: tableQuerySchema,
    response: fileResponseSchema,
    handle: (context, { params, query }) => exportTable(context, { ...params, ...query }),
  }),
];
