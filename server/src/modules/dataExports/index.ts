import { defineRoute, fileResponseSchema } from '../../http/route.ts';
import { ADMIN_ROLES, ALL_ROLES } from '../auth/permissions.ts';
import type { Module } from '../module.ts';
import { exportDepartmentData, exportOwnData } from './service.ts';

export const dataExportsModule: Module = {
  routes: [
    defineRoute({
      operationId: 'exportDepartmentData',
      method: 'get',
      path: '/department/export',
      roles: ADMIN_ROLES,
      response: fileResponseSchema,
      handle: exportDepartmentData,
    }),
    defineRoute({
      operationId: 'exportOwnData',
      method: 'get',
      path: '/me/export',
      roles: ALL_ROLES,
      response: fileResponseSchema,
      handle: exportOwnData,
    }),
  ],
};
