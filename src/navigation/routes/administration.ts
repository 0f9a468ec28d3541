import { lazy } from 'react';
import { ADMIN_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type AdministrationRouteParams = {
  Administration: undefined;
  DepartmentSettings: undefined;
  Stations: undefined;
  Ranks: undefined;
  Skills: undefined;
  PaySettings: undefined;
  AuditLog: undefined;
  Departments: undefined;
  NewDepartment: undefined;
};

export const administrationRoutes: RouteTable<AdministrationRouteParams> = {
  Administration: {
    path: 'administration',
    component: lazy(() => import('../../screens/administration/AdministrationScreen')),
    roles: ADMIN_ROLES,
    destination: {
      labelKey: 'administration.title',
      icon: 'office-building-cog-outline',
      group: 'management',
    },
  },
  DepartmentSettings: {
    path: 'administration/department',
    component: lazy(() => import('../../screens/administration/DepartmentSettingsScreen')),
    roles: ADMIN_ROLES,
  },
  Stations: {
    path: 'stations',
    component: lazy(() => import('../../screens/administration/StationsScreen')),
    roles: ADMIN_ROLES,
  },
  Ranks: {
    path: 'ranks',
    component: lazy(() => import('../../screens/administration/RanksScreen')),
    roles: ADMIN_ROLES,
  },
  Skills: {
    path: 'skills',
    component: lazy(() => import('../../screens/administration/SkillsScreen')),
    roles: ADMIN_ROLES,
  },
  PaySettings: {
    path: 'administration/pay',
    component: lazy(() => import('../../screens/timesheets/PaySettingsScreen')),
    roles: ADMIN_ROLES,
  },
  AuditLog: {
    path: 'administration/audit-log',
    component: lazy(() => import('../../screens/privacy/AuditLogScreen')),
    roles: ADMIN_ROLES,
  },
  Departments: {
    path: 'departments',
    component: lazy(() => import('../../screens/departments/DepartmentsScreen')),
  },
  NewDepartment: {
    path: 'departments/new',
    component: lazy(() => import('../../screens/departments/NewDepartmentScreen')),
  },
};
