import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { assignMember } from './assignService.ts';
import { unassignMember, updateAssignment } from './editService.ts';
import { getMemberHours } from './hoursService.ts';
import {
  assignmentChangesSchema,
  assignmentSchema,
  createdAssignmentSchema,
  memberHoursSchema,
  newAssignmentSchema,
} from './schemas.ts';

export const assignmentRoutes: Route[] = [
  defineRoute({
    operationId: 'createAssignment',
    method: 'post',
    path: '/assignments',
    roles: OFFICER_ROLES,
    body: newAssignmentSchema,
    status: 201,
    response: createdAssignmentSchema,
    handle: (context, { body }) => assignMember(context, body),
  }),
  defineRoute({
    operationId: 'updateAssignment',
    method: 'patch',
    path: '/assignments/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: assignmentChangesSchema,
    response: assignmentSchema,
    handle: (context, { params, body }) => updateAssignment(context, params.id, body),
  }),
  defineRoute({
    operationId: 'cancelAssignment',
    method: 'delete',
    path: '/assignments/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => unassignMember(context, params.id),
  }),
  defineRoute({
    operationId: 'getMemberHours',
    method: 'get',
    path: '/members/:id/hours',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: memberHoursSchema,
    handle: (context, { params }) => getMemberHours(context, params.id),
  }),
];
