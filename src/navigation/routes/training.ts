import { lazy } from 'react';
import { ADMIN_ROLES, OFFICER_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type TrainingTab = 'own' | 'matrix' | 'renewals' | 'sessions' | 'courses';

export type TrainingRouteParams = {
  Training: { tab?: TrainingTab } | undefined;
  MemberTraining: { memberId: string };
  NewCourse: undefined;
  EditCourse: { courseId: string };
  NewTrainingSession: undefined;
  TrainingSession: { sessionId: string };
  EditTrainingSession: { sessionId: string };
  Attendance: { sessionId?: string; courseId?: string; memberId?: string } | undefined;
  NewCertification: { memberId?: string; name?: string; renewedId?: string } | undefined;
  Certification: { certificationId: string };
  EditCertification: { certificationId: string };
};

export const trainingRoutes: RouteTable<TrainingRouteParams> = {
  Training: {
    path: 'training',
    component: lazy(() => import('../../screens/training/TrainingScreen')),
    destination: { labelKey: 'training.title', icon: 'school-outline', group: 'staff' },
  },
  MemberTraining: {
    path: 'members/:memberId/training',
    component: lazy(() => import('../../screens/training/MemberTrainingScreen')),
  },
  NewCourse: {
    path: 'training/courses/new',
    component: lazy(() => import('../../screens/training/NewCourseScreen')),
    roles: ADMIN_ROLES,
  },
  EditCourse: {
    path: 'training/courses/:courseId/edit',
    component: lazy(() => import('../../screens/training/EditCourseScreen')),
    roles: ADMIN_ROLES,
  },
  NewTrainingSession: {
    path: 'training/sessions/new',
    component: lazy(() => import('../../screens/training/NewSessionScreen')),
    roles: OFFICER_ROLES,
  },
  TrainingSession: {
    path: 'training/sessions/:sessionId',
    component: lazy(() => import('../../screens/training/SessionScreen')),
  },
  EditTrainingSession: {
    path: 'training/sessions/:sessionId/edit',
    component: lazy(() => import('../../screens/training/EditSessionScreen')),
    roles: OFFICER_ROLES,
  },
  Attendance: {
    path: 'training/attendance',
    component: lazy(() => import('../../screens/training/AttendanceScreen')),
    roles: OFFICER_ROLES,
  },
  NewCertification: {
    path: 'certifications/new',
    component: lazy(() => import('../../screens/training/NewCertificationScreen')),
    roles: OFFICER_ROLES,
  },
  Certification: {
    path: 'certifications/:certificationId',
    component: lazy(() => import('../../screens/training/CertificationScreen')),
  },
  EditCertification: {
    path: 'certifications/:certificationId/edit',
    component: lazy(() => import('../../screens/training/EditCertificationScreen')),
    roles: OFFICER_ROLES,
  },
};
