import { createPageSchema } from '../../db/pagination.ts';
import { defineRoute, noContentSchema, type Route } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { ALL_ROLES, OFFICER_ROLES } from '../auth/permissions.ts';
import { createCertification, deleteCertification, updateCertification } from './editService.ts';
import {
  certificationChangesSchema,
  certificationDetailSchema,
  certificationListQuerySchema,
  certificationSchema,
  newCertificationSchema,
} from './schemas.ts';
import { getCertification, listCertifications } from './service.ts';

export const certificationRoutes: Route[] = [
  defineRoute({
    operationId: 'listCertifications',
    method: 'get',
    path: '/certifications',
    roles: ALL_ROLES,
    query: certificationListQuerySchema,
    response: createPageSchema(certificationSchema),
    handle: (context, { query }) => listCertifications(context, query),
  }),
  defineRoute({
    operationId: 'createCertification',
    method: 'post',
    path: '/certifications',
    roles: OFFICER_ROLES,
    body: newCertificationSchema,
    status: 201,
    response: certificationDetailSchema,
    handle: (context, { body }) => createCertification(context, body),
  }),
  defineRoute({
    operationId: 'getCertification',
    method: 'get',
    path: '/certifications/:id',
    roles: ALL_ROLES,
    params: idParamsSchema,
    response: certificationDetailSchema,
    handle: (context, { params }) => getCertification(context, params.id),
  }),
  defineRoute({
    operationId: 'updateCertification',
    method: 'patch',
    path: '/certifications/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    body: certificationChangesSchema,
    response: certificationDetailSchema,
    handle: (context, { params, body }) => updateCertification(context, params.id, body),
  }),
  defineRoute({
    operationId: 'deleteCertification',
    method: 'delete',
    path: '/certifications/:id',
    roles: OFFICER_ROLES,
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => deleteCertification(context, params.id),
  }),
];
