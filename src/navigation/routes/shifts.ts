import { lazy } from 'react';
import { OFFICER_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type ShiftRouteParams = {
  Calendar:
    | {
        view?: 'month' | 'week';
        date?: string;
        shiftId?: string;
        filter?: 'mine' | 'understaffed' | 'cancelled';
      }
    | undefined;
  Shift: { shiftId: string };
  NewShift: { date?: string; stationId?: string; status?: 'planned' | 'confirmed' } | undefined;
  EditShift: { shiftId: string };
  MoveShift: { shiftId: string };
  EditHours: { shiftId: string; assignmentId: string };
  ShiftTemplates: undefined;
  NewShiftTemplate: { stationId?: string } | undefined;
  EditShiftTemplate: { templateId: string };
};

export const shiftRoutes: RouteTable<ShiftRouteParams> = {
  Calendar: {
    path: 'calendar',
    destination: {
      labelKey: 'shifts.calendar.title',
      icon: 'calendar-month-outline',
      group: 'schedule',
      isTab: true,
    },
  },
  Shift: {
    path: 'shifts/:shiftId',
    component: lazy(() => import('../../screens/shifts/ShiftScreen')),
  },
  NewShift: {
    path: 'shifts/new',
    component: lazy(() => import('../../screens/shifts/NewShiftScreen')),
    roles: OFFICER_ROLES,
  },
  EditShift: {
    path: 'shifts/:shiftId/edit',
    component: lazy(() => import('../../screens/shifts/EditShiftScreen')),
    roles: OFFICER_ROLES,
  },
  MoveShift: {
    path: 'shifts/:shiftId/move',
    component: lazy(() => import('../../screens/shifts/MoveShiftScreen')),
    roles: OFFICER_ROLES,
  },
  EditHours: {
    path: 'shifts/:shiftId/hours/:assignmentId',
    component: lazy(() => import('../../screens/shifts/EditHoursScreen')),
    roles: OFFICER_ROLES,
  },
  ShiftTemplates: {
    path: 'shift-templates',
    component: lazy(() => import('../../screens/shiftTemplates/ShiftTemplatesScreen')),
    roles: OFFICER_ROLES,
  },
  NewShiftTemplate: {
    path: 'shift-templates/new',
    component: lazy(() => import('../../screens/shiftTemplates/NewShiftTemplateScreen')),
    roles: OFFICER_ROLES,
  },
  EditShiftTemplate: {
    path: 'shift-templates/:templateId',
    component: lazy(() => import('../../screens/shiftTemplates/EditShiftTemplateScreen')),
    roles: OFFICER_ROLES,
  },
};
