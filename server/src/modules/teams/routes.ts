import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { OFFICER_ROLES } from '../auth/permissions.ts';
import { newTeamSchema, teamChangesSchema, teamSchema } from './schemas.ts';
import { createTeam, deleteTeam, listTeams, updateTeam } from './service.ts';

export const teamRoutes: Route[] = [
  defineRoute({
    operationId: 'listTeams',
    method: 'get',
    path: '/teams',
    roles: OFFICER_ROLES,
    response: createPageSchema(teamSchema),
    handle: async context => toSinglePage(await listTeams(context)),
  }),
  defineRoute({
    operationId: 'createTeam',
    method: 'post',
    path: '/teams',
    roles: OFFICER_ROLES,
    body: newTeamSchema,
    status: 201,
    response: teamSchema,
    handle: (context, { body }) => createTeam(context, body),
  }),
  defineRoute({
    operationId: 'updateTeam',
    method: 'patch',
    path: '/teams/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: teamChangesSchema,
    response: teamSchema,
    handle: (context, { params, body }) => updateTeam(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteTeam',
    method: 'delete',
    path: '/teams/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteTeam(context, params.id),
  }),
];
