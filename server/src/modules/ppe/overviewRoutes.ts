import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { getPpeSet, getPpeSummary, listPpeSets, listRetirementYears } from './overviewService.ts';
import {
  ppeSetQuerySchema,
  ppeSetSchema,
  ppeSummarySchema,
  retirementYearSchema,
} from './schemas.ts';

const stationQuerySchema = ppeSetQuerySchema.pick({ stationId: true });

export const ppeOverviewRoutes: Route[] = [
  defineRoute({
    operationId: 'listPpeSets',
    method: 'get',
    path: '/ppe-sets',
    roles: OFFICER_ROLES,
    query: ppeSetQuerySchema,
    response: createPageSchema(ppeSetSchema),
    handle: (context, { query }) => listPpeSets(context, query),
  }),
  defineRoute({
    operationId: 'getPpeSet',
    method: 'get',
    path: '/ppe-sets/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: ppeSetSchema,
    handle: (context, { params }) => getPpeSet(context, params.id),
  }),
  defineRoute({
    operationId: 'getPpeSummary',
    method: 'get',
    path: '/ppe-summary',
    roles: OFFICER_ROLES,
    query: stationQuerySchema,
    response: ppeSummarySchema,
    handle: (context, { query }) => getPpeSummary(context, query.stationId),
  }),
  defineRoute({
    operationId: 'listPpeRetirements',
    method: 'get',
    path: '/ppe-retirements',
    roles: OFFICER_ROLES,
    query: stationQuerySchema,
    response: createPageSchema(retirementYearSchema),
    handle: async (context, { query }) =>
      toSinglePage(await listRetirementYears(context, query.stationId)),
  }),
];
