import { lazy } from 'react';
import { ADMIN_ROLES } from '../../utils/permissions';
import type { RouteTable } from '../routeDefinition';

export type MemberRouteParams = {
  Members: undefined;
  NewMember: undefined;
  InviteMembers: undefined;
  Member: { memberId: string };
  EditMember: { memberId: string };
};

export const memberRoutes: RouteTable<MemberRouteParams> = {
  Members: {
    path: 'members',
    component: lazy(() => import('../../screens/members/MembersScreen')),
    destination: { labelKey: 'members.title', icon: 'account-group-outline', group: 'staff' },
  },
  NewMember: {
    path: 'members/new',
    component: lazy(() => import('../../screens/members/NewMemberScreen')),
    roles: ADMIN_ROLES,
  },
  InviteMembers: {
    path: 'members/invitations',
    component: lazy(() => import('../../screens/members/InviteMembersScreen')),
    roles: ADMIN_ROLES,
  },
  Member: {
    path: 'members/:memberId',
    component: lazy(() => import('../../screens/members/MemberScreen')),
  },
  EditMember: {
    path: 'members/:memberId/edit',
    component: lazy(() => import('../../screens/members/EditMemberScreen')),
    roles: ADMIN_ROLES,
  },
};
