import { createPageSchema } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ADMIN_ROLES, ALL_ROLES } from '../auth/permissions.ts';
import { createAndInviteMember, updateMember, updateOwnProfile } from './editService.ts';
import { inviteMember, inviteMembers, revokeInvitation } from './invitationService.ts';
import {
  invitationsSchema,
  memberChangesSchema,
  memberListQuerySchema,
  memberSchema,
  newMemberSchema,
  ownProfileChangesSchema,
} from './schemas.ts';
import { getMember, listMembers } from './service.ts';

export const memberRoutes: Route[] = [
  defineRoute({
    operationId: 'listMembers',
    method: 'get',
    path: '/members',
    roles: ALL_ROLES,
    query: memberListQuerySchema,
    response: createPageSchema(memberSchema),
    handle: (context, { query }) => listMembers(context, query),
  }),
  defineRoute({
    operationId: 'createMember',
    method: 'post',
    path: '/members',
    roles: ADMIN_ROLES,
    body: newMemberSchema,
    status: 201,
    response: memberSchema,
    handle: (context, { body }) => createAndInviteMember(context, body),
  }),
  defineRoute({
    operationId: 'getMember',
    method: 'get',
    path: '/members/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: memberSchema,
    handle: (context, { params }) => getMember(context, params.id),
  }),
  defineRoute({
    operationId: 'updateMember',
    method: 'patch',
    path: '/members/:id',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    body: memberChangesSchema,
    response: memberSchema,
    handle: (context, { params, body }) => updateMember(context, params.id, body),
  }),
  defineRoute({
    operationId: 'updateOwnProfile',
    method: 'patch',
    path: '/me/profile',
    roles: ALL_ROLES,
    body: ownProfileChangesSchema,
    response: memberSchema,
    handle: (context, { body }) => updateOwnProfile(context, body),
  }),
  defineRoute({
    operationId: 'inviteMember',
    method: 'post',
    path: '/members/:id/invitation',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: memberSchema,
    handle: (context, { params }) => inviteMember(context, params.id),
  }),
  defineRoute({
    operationId: 'inviteMembers',
    method: 'post',
    path: '/invitations',
    roles: ADMIN_ROLES,
    body: invitationsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { body }) => inviteMembers(context, body.memberIds),
  }),
  defineRoute({
    operationId: 'revokeInvitation',
    method: 'delete',
    path: '/members/:id/invitation',
    roles: ADMIN_ROLES,
    params: idParamsSchema,
    response: memberSchema,
    handle: (context, { params }) => revokeInvitation(context, params.id),
  }),
];
