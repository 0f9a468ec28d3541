import { defineRoute, fileResponseSchema, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { generateShifts } from './generationService.ts';
import { createMonthPdf } from './pdfService.ts';
import { applyRoster, previewRoster } from './rosterService.ts';
import {
  generatedShiftsSchema,
  monthPdfQuerySchema,
  planningRunSchema,
  planningStatusSchema,
  publicationSchema,
  rosterInputSchema,
  rosterPreviewSchema,
  stationPeriodSchema,
} from './schemas.ts';
import { getPlanningStatus, publishPeriod, undoRun } from './service.ts';

export const planningRoutes: Route[] = [
  defineRoute({
    operationId: 'getPlanningStatus',
    method: 'get',
    path: '/planning/status',
    roles: OFFICER_ROLES,
    query: stationPeriodSchema,
    response: planningStatusSchema,
    handle: (context, { query }) => getPlanningStatus(context, query),
  }),
  defineRoute({
    operationId: 'generateShifts',
    method: 'post',
    path: '/planning/shifts',
    roles: OFFICER_ROLES,
    body: stationPeriodSchema,
    response: generatedShiftsSchema,
    handle: (context, { body }) => generateShifts(context, body),
  }),
  defineRoute({
    operationId: 'previewRoster',
    method: 'get',
    path: '/planning/roster',
    roles: OFFICER_ROLES,
    query: stationPeriodSchema,
    response: rosterPreviewSchema,
    handle: (context, { query }) => previewRoster(context, query),
  }),
  defineRoute({
    operationId: 'applyRoster',
    method: 'post',
    path: '/planning/roster',
    roles: OFFICER_ROLES,
    body: rosterInputSchema,
    status: 201,
    response: planningRunSchema,
    handle: (context, { body }) => applyRoster(context, body),
  }),
  defineRoute({
    operationId: 'undoPlanningRun',
    method: 'post',
    path: '/planning/runs/:id/undo',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => undoRun(context, params.id),
  }),
  defineRoute({
    operationId: 'publishPeriod',
    method: 'post',
    path: '/planning/publish',
    roles: OFFICER_ROLES,
    body: stationPeriodSchema,
    response: publicationSchema,
    handle: (context, { body }) => publishPeriod(context, body),
  }),
  defineRoute({
    operationId: 'createMonthPdf',
    method: 'get',
    path: '/planning/month-pdf',
    roles: ALL_ROLES,
    query: monthPdfQuerySchema,
    response: fileResponseSchema,
    handle: (context, { query }) => createMonthPdf(context, query),
  }),
];
