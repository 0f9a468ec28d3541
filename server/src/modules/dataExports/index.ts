import { defineRoute, fileResponseSchema } from '../../http/route.ts';
import { ADMIN_ROLES, ALL_ROLES } from '../auth/permissions.ts';
import type { Module } from '../module.ts';
import { exportDepartmentData, exportOwnData } from './service.ts';

/** Disconnects a stalled reader, which would otherwise keep a database connection. */
const IDLE_TIMEOUT_MS = 60_000;

export const dataExportsModule: Module = {
  routes: [
    defineRoute({
      operationId: 'exportDepartmentData',
      method: 'get',
      path: '/department/export',
      roles: ADMIN_ROLES,
      response: fileResponseSchema,
      handle: (context, { response }) => {
        response.setTimeout(IDLE_TIMEOUT_MS);
        return exportDepartmentData(context);
      },
    }),
    defineRoute({
      operationId: 'exportOwnData',
      method: 'get',
      path: '/me/export',
      roles: ALL_ROLES,
      response: fileResponseSchema,
      handle: (context, { response }) => {
        response.setTimeout(IDLE_TIMEOUT_MS);
        return exportOwnData(context);
      },
    }),
  ],
};
