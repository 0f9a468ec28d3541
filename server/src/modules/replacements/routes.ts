import type { MemberContext } from '../../context.ts';
import { createPageSchema } from '../../db/pagination.ts';
import type { MemberRole } from '../../db/schema.generated.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { candidateQuerySchema, evaluationSchema } from '../eligibility/schemas.ts';
import { acceptOffer, declineOffer } from './answerService.ts';
import { claimSlot, getShiftReplacements } from './claimService.ts';
import { createReplacement } from './creationService.ts';
import { getReplacementDetail } from './detailService.ts';
import {
  approveRequest,
  assignReplacement,
  findRequestCandidates,
  widenRequest,
  withdrawRequest,
} from './managementService.ts';
import { reverseReplacement } from './reversalService.ts';
import {
  assigneeSchema,
  newReplacementSchema,
  replacementDetailSchema,
  replacementListQuerySchema,
  replacementSchema,
  shiftReplacementsSchema,
  type Replacement,
} from './schemas.ts';
import { listReplacements } from './service.ts';

/** `POST /replacements/:id/<action>`, without a body. */
function defineActionRoute(
  action: string,
  roles: readonly MemberRole[],
  runAction: (context: MemberContext, id: string) => Promise<Replacement>,
): Route {
  return defineRoute({
    operationId: `${action}Replacement`,
    method: 'post',
    path: `/replacements/:id/${action}`,
    roles,
    params: idParamsSchema,
    response: replacementSchema,
    handle: (context, { params }) => runAction(context, params.id),
  });
}

export const replacementRoutes: Route[] = [
  defineRoute({
    operationId: 'listReplacements',
    method: 'get',
    path: '/replacements',
    roles: ALL_ROLES,
    query: replacementListQuerySchema,
    response: createPageSchema(replacementSchema),
    handle: (context, { query }) => listReplacements(context, query),
  }),
  defineRoute({
    operationId: 'createReplacement',
    method: 'post',
    path: '/replacements',
    roles: ALL_ROLES,
    body: newReplacementSchema,
    status: 201,
    response: replacementSchema,
    handle: (context, { body }) => createReplacement(context, body),
  }),
  defineRoute({
    operationId: 'getReplacement',
    method: 'get',
    path: '/replacements/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: replacementDetailSchema,
    handle: (context, { params }) => getReplacementDetail(context, params.id),
  }),
  defineActionRoute('accept', ALL_ROLES, acceptOffer),
  defineActionRoute('decline', ALL_ROLES, declineOffer),
  defineActionRoute('withdraw', ALL_ROLES, withdrawRequest),
  defineActionRoute('approve', OFFICER_ROLES, approveRequest),
  defineActionRoute('widen', OFFICER_ROLES, widenRequest),
  defineActionRoute('reverse', OFFICER_ROLES, reverseReplacement),
  defineRoute({
    operationId: 'listReplacementCandidates',
    method: 'get',
    path: '/replacements/:id/candidates',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    query: candidateQuerySchema,
    response: evaluationSchema,
    handle: (context, { params, query }) => findRequestCandidates(context, params.id, query),
  }),
  defineRoute({
    operationId: 'assignReplacement',
    method: 'post',
    path: '/replacements/:id/assign',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: assigneeSchema,
    response: replacementSchema,
    handle: (context, { params, body }) => assignReplacement(context, params.id, body.memberId),
  }),
  defineRoute({
    operationId: 'getShiftReplacements',
    method: 'get',
    path: '/shifts/:id/replacements',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: shiftReplacementsSchema,
    handle: (context, { params }) => getShiftReplacements(context, params.id),
  }),
  defineRoute({
    operationId: 'claimSlot',
    method: 'post',
    path: '/slots/:id/claim',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: replacementSchema,
    handle: (context, { params }) => claimSlot(context, params.id),
  }),
];
