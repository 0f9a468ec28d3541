import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { ADMIN_ROLES } from '../auth/permissions.ts';
import type { Module } from '../module.ts';
import {
  auditEventSchema,
  auditQuerySchema,
  languageQuerySchema,
  recordTypeSchema,
} from './schemas.ts';
import { listAuditEvents, listRecordTypes } from './service.ts';

export const auditLogModule: Module = {
  routes: [
    defineRoute({
      operationId: 'listAuditEvents',
      method: 'get',
      path: '/audit-events',
      roles: ADMIN_ROLES,
      query: auditQuerySchema,
      response: createPageSchema(auditEventSchema),
      handle: (context, { query }) => listAuditEvents(context, query),
    }),
    defineRoute({
      operationId: 'listAuditRecordTypes',
      method: 'get',
      path: '/audit-record-types',
      roles: ADMIN_ROLES,
      query: languageQuerySchema,
      response: createPageSchema(recordTypeSchema),
      handle: ({ actor }, { query }) =>
        Promise.resolve(toSinglePage(listRecordTypes(query.language ?? actor.language))),
    }),
  ],
};
