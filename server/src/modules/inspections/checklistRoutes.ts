import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import { checklistChangesSchema, checklistSchema, newChecklistSchema } from './checklistSchemas.ts';
import {
  createChecklist,
  deleteChecklist,
  listChecklists,
  updateChecklist,
} from './checklistService.ts';

const EDITOR_ROLES = ['admin', 'officer', 'prevention'] as const;

export const checklistRoutes: Route[] = [
  defineRoute({
    operationId: 'listChecklists',
    method: 'get',
    path: '/checklists',
    roles: ALL_ROLES,
    response: createPageSchema(checklistSchema),
    handle: async context => toSinglePage(await listChecklists(context)),
  }),
  defineRoute({
    operationId: 'createChecklist',
    method: 'post',
    path: '/checklists',
    roles: EDITOR_ROLES,
    body: newChecklistSchema,
    status: 201,
    response: checklistSchema,
    handle: (context, { body }) => createChecklist(context, body),
  }),
  defineRoute({
    operationId: 'updateChecklist',
    method: 'patch',
    path: '/checklists/:id',
    roles: EDITOR_ROLES,
    params: idParamsSchema,
    body: checklistChangesSchema,
    response: checklistSchema,
    handle: (context, { params, body }) => updateChecklist(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteChecklist',
    method: 'delete',
    path: '/checklists/:id',
    roles: EDITOR_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteChecklist(context, params.id),
  }),
];
