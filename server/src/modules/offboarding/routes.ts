import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ADMIN_ROLES, ALL_ROLES } from '../auth/permissions.ts';
import { setMemberActive } from '../members/editService.ts';
import { memberSchema } from '../members/schemas.ts';
import { deactivateMember, leaveDepartment } from './service.ts';

export const offboardingRoutes: Route[] = [
  defineRoute({
    operationId: 'deactivateMember',
    method: 'post',
    path: '/members/:id/deactivate',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: memberSchema,
    handle: (context, { params }) => deactivateMember(context, params.id),
  }),
  defineRoute({
    operationId: 'reactivateMember',
    method: 'post',
    path: '/members/:id/reactivate',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: memberSchema,
    handle: (context, { params }) => setMemberActive(context, params.id, true),
  }),
  defineRoute({
    operationId: 'leaveDepartment',
    method: 'delete',
    path: '/me/membership',
    roles: ALL_ROLES,
    status: 204,
    response: noContentSchema,
    handle: leaveDepartment,
  }),
];
