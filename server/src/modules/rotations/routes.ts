import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { OFFICER_ROLES } from '../auth/permissions.ts';
import { rotationInputSchema, rotationSchema } from './schemas.ts';
import {
  createRotation,
  deleteRotation,
  getRotation,
  listRotations,
  replaceRotation,
} from './service.ts';

export const rotationRoutes: Route[] = [
  defineRoute({
    operationId: 'listRotations',
    method: 'get',
    path: '/rotations',
    roles: OFFICER_ROLES,
    response: createPageSchema(rotationSchema),
    handle: async context => toSinglePage(await listRotations(context, {})),
  }),
  defineRoute({
    operationId: 'createRotation',
    method: 'post',
    path: '/rotations',
    roles: OFFICER_ROLES,
    body: rotationInputSchema,
    status: 201,
    response: rotationSchema,
    handle: (context, { body }) => createRotation(context, body),
  }),
  defineRoute({
    operationId: 'getRotation',
    method: 'get',
    path: '/rotations/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    response: rotationSchema,
    handle: (context, { params }) => getRotation(context, params.id),
  }),
  defineRoute({
    operationId: 'replaceRotation',
    method: 'put',
    path: '/rotations/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: rotationInputSchema,
    response: rotationSchema,
    handle: (context, { params, body }) => replaceRotation(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteRotation',
    method: 'delete',
    path: '/rotations/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteRotation(context, params.id),
  }),
];
