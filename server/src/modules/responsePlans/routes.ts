import { z } from 'zod';
import { createPageSchema } from '../../db/pagination.ts';
import { defineRoute, fileResponseSchema, type Route } from '../../http/route.ts';
import { idParamsSchema, languageSchema } from '../../http/schemas.ts';
import { ALL_ROLES, PREVENTION_ROLES } from '../auth/permissions.ts';
import { createPlanPdf } from './pdfService.ts';
import {
  newResponsePlanSchema,
  responsePlanChangesSchema,
  responsePlanListQuerySchema,
  responsePlanSchema,
} from './schemas.ts';
import {
  createResponsePlan,
  getResponsePlan,
  listResponsePlans,
  updateResponsePlan,
} from './service.ts';

export const responsePlanRoutes: Route[] = [
  defineRoute({
    operationId: 'listResponsePlans',
    method: 'get',
    path: '/plans',
    roles: ALL_ROLES,
    query: responsePlanListQuerySchema,
    response: createPageSchema(responsePlanSchema),
    handle: (context, { query }) => listResponsePlans(context, query),
  }),
  defineRoute({
    operationId: 'createResponsePlan',
    method: 'post',
    path: '/plans',
    roles: PREVENTION_ROLES,
    body: newResponsePlanSchema,
    status: 201,
    response: responsePlanSchema,
    handle: (context, { body }) => createResponsePlan(context, body),
  }),
  defineRoute({
    operationId: 'getResponsePlan',
    method: 'get',
    path: '/plans/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: responsePlanSchema,
    handle: (context, { params }) => getResponsePlan(context, params.id),
  }),
  defineRoute({
    operationId: 'updateResponsePlan',
    method: 'patch',
    path: '/plans/:id',
    roles: PREVENTION_ROLES,
    params: idParamsSchema,
    body: responsePlanChangesSchema,
    response: responsePlanSchema,
    handle: (context, { params, body }) => updateResponsePlan(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getResponsePlanPdf',
    method: 'get',
    path: '/plans/:id/pdf',
    roles: ALL_ROLES,
    params: idParamsSchema,
    query: z.object({ language: languageSchema.optional() }),
    response: fileResponseSchema,
    handle: (context, { params, query }) =>
      createPlanPdf(context, params.id, query.language ?? context.actor.language),
  }),
];
