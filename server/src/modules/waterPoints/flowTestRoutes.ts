import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { ALL_ROLES, PREVENTION_ROLES } from '../auth/permissions.ts';
import { createFlowTest, deleteFlowTest, listFlowTests } from './flowTestService.ts';
import { flowTestSchema, newFlowTestSchema } from './schemas.ts';
import { INSPECTOR_ROLES } from './service.ts';

export const flowTestRoutes: Route[] = [
  defineRoute({
    operationId: 'listFlowTests',
    method: 'get',
    path: '/water-points/:id/flow-tests',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: createPageSchema(flowTestSchema),
    handle: async (context, { params }) => toSinglePage(await listFlowTests(context, params.id)),
  }),
  defineRoute({
    operationId: 'createFlowTest',
    method: 'post',
    path: '/water-points/:id/flow-tests',
    roles: INSPECTOR_ROLES,
    params: idParamsSchema,
    body: newFlowTestSchema,
    status: 201,
    response: flowTestSchema,
    handle: (context, { params, body }) => createFlowTest(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteFlowTest',
    method: 'delete',
    path: '/water-points/:id/flow-tests/:flowTestId',
    roles: PREVENTION_ROLES,
    params: idParamsSchema.extend({ flowTestId: idSchema }),
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteFlowTest(context, params.id, params.flowTestId),
  }),
];
