import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { OFFICER_ROLES } from '../auth/permissions.ts';
import type { Module } from '../module.ts';
import { candidateQuerySchema, evaluationSchema } from './schemas.ts';
import { findSlotCandidates } from './service.ts';

export const eligibilityModule: Module = {
  routes: [
    defineRoute({
      operationId: 'listSlotCandidates',
      method: 'get',
      path: '/slots/:id/candidates',
      roles: OFFICER_ROLES,
      params: idParamsSchema,
      query: candidateQuerySchema,
      response: evaluationSchema,
      handle: (context, { params, query }) => findSlotCandidates(context, params.id, query),
    }),
  ],
};
