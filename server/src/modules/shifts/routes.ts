import { createPageSchema } from '../../db/pagination.ts';
import { defineRoute, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { getMember } from '../members/service.ts';
import { createOnCallBlock, createShift } from './createService.ts';
import { updateShift } from './editService.ts';
import { getShiftDetail, getUpcomingShifts, listShifts } from './readService.ts';
import {
  newOnCallBlockSchema,
  newShiftSchema,
  shiftChangesSchema,
  shiftListQuerySchema,
  shiftSchema,
  shiftSummarySchema,
  upcomingShiftsSchema,
} from './schemas.ts';

export const shiftRoutes: Route[] = [
  defineRoute({
    operationId: 'listShifts',
    method: 'get',
    path: '/shifts',
    roles: ALL_ROLES,
    query: shiftListQuerySchema,
    response: createPageSchema(shiftSummarySchema),
    handle: (context, { query }) => listShifts(context, query),
  }),
  defineRoute({
    operationId: 'createShift',
    method: 'post',
    path: '/shifts',
    roles: OFFICER_ROLES,
    body: newShiftSchema,
    status: 201,
    response: shiftSchema,
    handle: (context, { body }) => createShift(context, body),
  }),
  defineRoute({
    operationId: 'createOnCallBlock',
    method: 'post',
    path: '/on-call-blocks',
    roles: OFFICER_ROLES,
    body: newOnCallBlockSchema,
    status: 201,
    response: shiftSchema,
    handle: (context, { body }) => createOnCallBlock(context, body),
  }),
  defineRoute({
    operationId: 'getShift',
    method: 'get',
    path: '/shifts/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: shiftSchema,
    handle: (context, { params }) => getShiftDetail(context, params.id),
  }),
  defineRoute({
    operationId: 'updateShift',
    method: 'patch',
    path: '/shifts/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: shiftChangesSchema,
    response: shiftSchema,
    handle: (context, { params, body }) => updateShift(context, params.id, body),
  }),
  defineRoute({
    operationId: 'getUpcomingShifts',
    method: 'get',
    path: '/members/:id/upcoming-shifts',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: upcomingShiftsSchema,
    handle: async (context, { params }) =>
      getUpcomingShifts(context, (await getMember(context, params.id)).id),
  }),
];
