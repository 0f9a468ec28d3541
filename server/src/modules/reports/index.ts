import { defineRoute } from '../../http/route.ts';
import type { Module } from '../module.ts';
import { reportParamsSchema, reportQuerySchema, reportSchema } from './schemas.ts';
import { getReport } from './service.ts';

export const reportsModule: Module = {
  routes: [
    defineRoute({
      operationId: 'getReport',
      method: 'get',
      path: '/reports/:kind',
      roles: ['admin', 'officer', 'prevention'],
      params: reportParamsSchema,
      query: reportQuerySchema,
      response: reportSchema,
      handle: async (context, { params, query }) => {
        const { language = context.actor.language } = query;
        return getReport(context, params.kind, { ...query, language });
      },
    }),
  ],
};
