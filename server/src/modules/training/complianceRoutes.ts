import { createPageSchema } from '../../db/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import {
  complianceQuerySchema,
  complianceSummarySchema,
  matrixQuerySchema,
  matrixRowSchema,
} from './complianceSchemas.ts';
import { getComplianceSummary, listMatrixRows } from './complianceService.ts';

export const complianceRoutes: Route[] = [
  defineRoute({
    operationId: 'listTrainingMatrixRows',
    method: 'get',
    path: '/training-matrix',
    roles: ALL_ROLES,
    query: matrixQuerySchema,
    response: createPageSchema(matrixRowSchema),
    handle: (context, { query }) => listMatrixRows(context, query),
  }),
  defineRoute({
    operationId: 'getComplianceSummary',
    method: 'get',
    path: '/training-compliance',
    roles: ALL_ROLES,
    query: complianceQuerySchema,
    response: complianceSummarySchema,
    handle: (context, { query }) => getComplianceSummary(context, query),
  }),
];
