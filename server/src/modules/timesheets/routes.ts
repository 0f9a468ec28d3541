import { defineRoute, fileResponseSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ADMIN_ROLES, ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { exportPayPeriod } from './exportService.ts';
import {
  getPaySettings,
  lockPayPeriod,
  reopenPayPeriod,
  updatePaySettings,
} from './periodService.ts';
import {
  confirmationSchema,
  exportQuerySchema,
  overviewQuerySchema,
  overviewSchema,
  payPeriodSchema,
  paySettingsChangesSchema,
  paySettingsSchema,
  periodSelectionSchema,
  timesheetSchema,
} from './schemas.ts';
import { confirmOwnTimesheet, getTimesheet, getTimesheetOverview } from './service.ts';

export const timesheetRoutes: Route[] = [
  defineRoute({
    operationId: 'getPaySettings',
    method: 'get',
    path: '/pay-settings',
    roles: ADMIN_ROLES,
    response: paySettingsSchema,
    handle: getPaySettings,
  }),
  defineRoute({
    operationId: 'updatePaySettings',
    method: 'patch',
    path: '/pay-settings',
    roles: ADMIN_ROLES,
    body: paySettingsChangesSchema,
    response: paySettingsSchema,
    handle: (context, { body }) => updatePaySettings(context, body),
  }),
  defineRoute({
    operationId: 'getTimesheet',
    method: 'get',
    path: '/members/:id/timesheet',
    roles: ALL_ROLES,
    params: idParamsSchema,
    query: periodSelectionSchema,
    response: timesheetSchema,
    handle: (context, { params, query }) => getTimesheet(context, params.id, query.date),
  }),
  defineRoute({
    operationId: 'confirmOwnTimesheet',
    method: 'post',
    path: '/me/timesheet/confirm',
    roles: ALL_ROLES,
    body: confirmationSchema,
    response: timesheetSchema,
    handle: (context, { body }) => confirmOwnTimesheet(context, body),
  }),
  defineRoute({
    operationId: 'getTimesheetOverview',
    method: 'get',
    path: '/timesheets',
    roles: OFFICER_ROLES,
    query: overviewQuerySchema,
    response: overviewSchema,
    handle: (context, { query }) => getTimesheetOverview(context, query),
  }),
  defineRoute({
    operationId: 'lockPayPeriod',
    method: 'post',
    path: '/timesheets/lock',
    roles: ADMIN_ROLES,
    body: periodSelectionSchema,
    response: payPeriodSchema,
    handle: (context, { body }) => lockPayPeriod(context, body.date),
  }),
  defineRoute({
    operationId: 'reopenPayPeriod',
    method: 'post',
    path: '/timesheets/reopen',
    roles: ADMIN_ROLES,
    body: periodSelectionSchema,
    response: payPeriodSchema,
    handle: (context, { body }) => reopenPayPeriod(context, body.date),
  }),
  defineRoute({
    operationId: 'exportPayPeriod',
    method: 'get',
    path: '/timesheets/export',
    roles: ADMIN_ROLES,
    query: exportQuerySchema,
    response: fileResponseSchema,
    handle: (context, { query }) => exportPayPeriod(context, query),
  }),
];
