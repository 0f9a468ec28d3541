import { defineAccountRoute, defineRoute } from '../../http/route.ts';
import { ADMIN_ROLES } from '../auth/permissions.ts';
import type { DepartmentInitializer, Module } from '../module.ts';
import {
  accountSchema,
  departmentChangesSchema,
  departmentSchema,
  newDepartmentSchema,
} from './schemas.ts';
import { createDepartment, getAccount, updateDepartment } from './service.ts';

export function createDepartmentsModule(initializers: DepartmentInitializer[]): Module {
  return {
    routes: [
      defineAccountRoute({
        operationId: 'getAccount',
        method: 'get',
        path: '/me',
        response: accountSchema,
        handle: context => getAccount(context, context.session),
      }),
      defineAccountRoute({
        operationId: 'createDepartment',
        method: 'post',
        path: '/departments',
        body: newDepartmentSchema,
        status: 201,
        response: departmentSchema,
        handle: (context, { body }) =>
          createDepartment(context, context.session, body, initializers),
      }),
      defineRoute({
        operationId: 'updateDepartment',
        method: 'patch',
        path: '/departments/current',
        roles: ADMIN_ROLES,
        body: departmentChangesSchema,
        response: departmentSchema,
        handle: (context, { body }) => updateDepartment(context, body),
      }),
    ],
  };
}
