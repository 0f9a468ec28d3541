import { createPageSchema, pageQuerySchema } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import {
  maintenanceRecordSchema,
  maintenanceScheduleSchema,
  newMaintenanceRecordSchema,
  scheduleInputSchema,
} from './maintenanceSchemas.ts';
import {
  createMaintenanceRecord,
  deleteMaintenanceRecord,
  listMaintenanceRecords,
} from './recordService.ts';
import { createSchedule, deleteSchedule, updateSchedule } from './scheduleService.ts';

export const maintenanceRoutes: Route[] = [
  defineRoute({
    operationId: 'createMaintenanceSchedule',
    method: 'post',
    path: '/assets/:id/maintenance-schedules',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: scheduleInputSchema,
    status: 201,
    response: maintenanceScheduleSchema,
    handle: (context, { params, body }) => createSchedule(context, params.id, body),
  }),
  defineRoute({
    operationId: 'updateMaintenanceSchedule',
    method: 'patch',
    path: '/maintenance-schedules/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: scheduleInputSchema.partial(),
    response: maintenanceScheduleSchema,
    handle: (context, { params, body }) => updateSchedule(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteMaintenanceSchedule',
    method: 'delete',
    path: '/maintenance-schedules/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteSchedule(context, params.id),
  }),
  defineRoute({
    operationId: 'listMaintenanceRecords',
    method: 'get',
    path: '/assets/:id/maintenance-records',
    roles: ALL_ROLES,
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(maintenanceRecordSchema),
    handle: (context, { params, query }) => listMaintenanceRecords(context, params.id, query),
  }),
  defineRoute({
    operationId: 'createMaintenanceRecord',
    method: 'post',
    path: '/assets/:id/maintenance-records',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: newMaintenanceRecordSchema,
    status: 201,
    response: maintenanceRecordSchema,
    handle: (context, { params, body }) => createMaintenanceRecord(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteMaintenanceRecord',
    method: 'delete',
    path: '/maintenance-records/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteMaintenanceRecord(context, params.id),
  }),
];
