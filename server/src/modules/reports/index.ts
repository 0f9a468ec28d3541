import { defineRoute } from '../../http/route.ts';
import type { Module } from '../module.ts';
import { exportReportPdf, exportReportWorkbook } from './exportService.ts';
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
      hasFileFormats: true,
      handle: async (context, { params, query }) => {
        const { language = context.actor.language } = query;
        const report = await getReport(context, params.kind, { ...query, language });
        if (query.format === 'pdf') return exportReportPdf(context, report, language);
        if (query.format === 'xlsx') return exportReportWorkbook(context, report, language);
        return report;
      },
    }),
  ],
};
