import { defineRoute, type Route } from '../../http/route.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import { dashboardConfigSchema, dashboardQuerySchema, dashboardSchema } from './schemas.ts';
import { getDashboard, saveDashboardConfig } from './service.ts';

export const dashboardRoutes: Route[] = [
  defineRoute({
    operationId: 'getDashboard',
    method: 'get',
    path: '/dashboard',
    roles: ALL_ROLES,
    query: dashboardQuerySchema,
    response: dashboardSchema,
    handle: (context, { query }) => getDashboard(context, query),
  }),
  defineRoute({
    operationId: 'saveDashboardConfig',
    method: 'put',
    path: '/dashboard/config',
    roles: ALL_ROLES,
    body: dashboardConfigSchema,
    response: dashboardConfigSchema,
    handle: (context, { body }) => saveDashboardConfig(context, body),
  }),
];
