import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { OFFICER_ROLES } from '../auth/permissions.ts';
import type { Module } from '../module.ts';
import { stationReadinessSchema } from './schemas.ts';
import { listStationReadiness } from './service.ts';

export const readinessModule: Module = {
  routes: [
    defineRoute({
      operationId: 'listStationReadiness',
      method: 'get',
      path: '/readiness',
      roles: OFFICER_ROLES,
      response: createPageSchema(stationReadinessSchema),
      handle: async context => toSinglePage(await listStationReadiness(context)),
    }),
  ],
};
