import { createPageSchema } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import {
  newTrainingSessionSchema,
  sessionListQuerySchema,
  trainingSessionChangesSchema,
  trainingSessionDetailSchema,
  trainingSessionSchema,
} from './sessionSchemas.ts';
import {
  createSession,
  deleteSession,
  getSession,
  listSessions,
  updateSession,
} from './sessionService.ts';

export const sessionRoutes: Route[] = [
  defineRoute({
    operationId: 'listTrainingSessions',
    method: 'get',
    path: '/training-sessions',
    roles: ALL_ROLES,
    query: sessionListQuerySchema,
    response: createPageSchema(trainingSessionSchema),
    handle: (context, { query }) => listSessions(context, query),
  }),
  defineRoute({
    operationId: 'createTrainingSession',
    method: 'post',
    path: '/training-sessions',
    roles: OFFICER_ROLES,
    body: newTrainingSessionSchema,
    status: 201,
    response: trainingSessionDetailSchema,
    handle: (context, { body }) => createSession(context, body),
  }),
  defineRoute({
    operationId: 'getTrainingSession',
    method: 'get',
    path: '/training-sessions/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: trainingSessionDetailSchema,
    handle: (context, { params }) => getSession(context, params.id),
  }),
  defineRoute({
    operationId: 'updateTrainingSession',
    method: 'patch',
    path: '/training-sessions/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: trainingSessionChangesSchema,
    response: trainingSessionDetailSchema,
    handle: (context, { params, body }) => updateSession(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteTrainingSession',
    method: 'delete',
    path: '/training-sessions/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteSession(context, params.id),
  }),
];
