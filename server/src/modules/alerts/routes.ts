import { createPageSchema, pageQuerySchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import {
  acknowledgeAlerts,
  listAlerts,
  listShiftReminders,
  listUnreadAlerts,
  markAlertsRead,
  updateAlert,
} from './inboxService.ts';
import {
  alertChangesSchema,
  alertIdsSchema,
  alertSchema,
  shiftReminderSchema,
  unreadAlertsSchema,
} from './schemas.ts';

export const alertRoutes: Route[] = [
  defineRoute({
    operationId: 'listAlerts',
    method: 'get',
    path: '/alerts',
    roles: ALL_ROLES,
    query: pageQuerySchema,
    response: createPageSchema(alertSchema),
    handle: (context, { query }) => listAlerts(context, query),
  }),
  defineRoute({
    operationId: 'listUnreadAlerts',
    method: 'get',
    path: '/alerts/unread',
    roles: ALL_ROLES,
    response: unreadAlertsSchema,
    handle: context => listUnreadAlerts(context),
  }),
  defineRoute({
    operationId: 'updateAlert',
    method: 'patch',
    path: '/alerts/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    body: alertChangesSchema,
    response: alertSchema,
    handle: (context, { params, body }) => updateAlert(context, params.id, body),
  }),
  defineRoute({
    operationId: 'markAlertsRead',
    method: 'post',
    path: '/alerts/read',
    roles: ALL_ROLES,
    body: alertIdsSchema.partial(),
    status: 204,
    response: noContentSchema,
    handle: (context, { body }) => markAlertsRead(context, body.alertIds),
  }),
  defineRoute({
    operationId: 'acknowledgeAlerts',
    method: 'post',
    path: '/alerts/acknowledge',
    roles: ALL_ROLES,
    body: alertIdsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { body }) => acknowledgeAlerts(context, body.alertIds),
  }),
  defineRoute({
    operationId: 'listShiftReminders',
    method: 'get',
    path: '/alerts/reminders',
    roles: ALL_ROLES,
    response: createPageSchema(shiftReminderSchema),
    handle: async context => toSinglePage(await listShiftReminders(context)),
  }),
];
