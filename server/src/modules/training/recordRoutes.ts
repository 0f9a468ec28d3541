import { createPageSchema } from '../../db/pagination.ts';
import { createWriteResultSchema } from '../../http/queuedWrite.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import {
  attendanceInputSchema,
  attendanceSheetSchema,
  newTrainingRecordSchema,
  recordListQuerySchema,
  trainingRecordSchema,
} from './recordSchemas.ts';
import {
  createTrainingRecord,
  deleteTrainingRecord,
  listTrainingRecords,
  saveAttendanceSheet,
} from './recordService.ts';

export const recordRoutes: Route[] = [
  defineRoute({
    operationId: 'listTrainingRecords',
    method: 'get',
    path: '/training-records',
    roles: ALL_ROLES,
    query: recordListQuerySchema,
    response: createPageSchema(trainingRecordSchema),
    handle: (context, { query }) => listTrainingRecords(context, query),
  }),
  defineRoute({
    operationId: 'createTrainingRecord',
    method: 'post',
    path: '/training-records',
    roles: OFFICER_ROLES,
    body: newTrainingRecordSchema,
    status: 201,
    response: trainingRecordSchema,
    handle: (context, { body }) => createTrainingRecord(context, body),
  }),
  defineRoute({
    operationId: 'deleteTrainingRecord',
    method: 'delete',
    path: '/training-records/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteTrainingRecord(context, params.id),
  }),
  defineRoute({
    operationId: 'saveAttendanceSheet',
    method: 'put',
    path: '/attendance-sheets/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: attendanceInputSchema,
    response: createWriteResultSchema(attendanceSheetSchema),
    handle: (context, { params, body }) => saveAttendanceSheet(context, params.id, body),
  }),
];
