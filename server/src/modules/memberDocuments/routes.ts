import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import { memberSchema } from '../members/schemas.ts';
import { memberDocumentSchema, newMemberDocumentSchema } from './schemas.ts';
import {
  changeMemberPhoto,
  createMemberDocument,
  deleteMemberDocument,
  listMemberDocuments,
} from './service.ts';

export const memberDocumentRoutes: Route[] = [
  defineRoute({
    operationId: 'changeMemberPhoto',
    method: 'put',
    path: '/members/:id/photo',
    roles: ALL_ROLES,
    params: idParamsSchema,
    body: z.object({ photoKey: idSchema.nullable() }),
    response: memberSchema,
    handle: (context, { params, body }) => changeMemberPhoto(context, params.id, body.photoKey),
  }),
  defineRoute({
    operationId: 'listMemberDocuments',
    method: 'get',
    path: '/member-documents',
    roles: ALL_ROLES,
    query: pageQuerySchema.extend({ memberId: idSchema }),
    response: createPageSchema(memberDocumentSchema),
    handle: (context, { query }) => listMemberDocuments(context, query),
  }),
  defineRoute({
    operationId: 'createMemberDocument',
    method: 'post',
    path: '/member-documents',
    roles: ALL_ROLES,
    body: newMemberDocumentSchema,
    status: 201,
    response: memberDocumentSchema,
    handle: (context, { body }) => createMemberDocument(context, body),
  }),
  defineRoute({
    operationId: 'deleteMemberDocument',
    method: 'delete',
    path: '/member-documents/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteMemberDocument(context, params.id),
  }),
];
