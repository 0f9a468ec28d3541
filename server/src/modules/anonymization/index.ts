import { defineRoute } from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { defineJobHandler } from '../../jobs/job.ts';
import { ADMIN_ROLES } from '../auth/permissions.ts';
import { memberSchema } from '../members/schemas.ts';
import type { Module } from '../module.ts';
import { anonymizeMember, DELETE_MEDIA_FILES_JOB, deleteMediaFiles } from './service.ts';

export const anonymizationModule: Module = {
  routes: [
    defineRoute({
      operationId: 'anonymizeMember',
      method: 'post',
      path: '/members/:id/anonymize',
      roles: ADMIN_ROLES,
      params: idParamsSchema,
      response: memberSchema,
      handle: (context, { params }) => anonymizeMember(context, params.id),
    }),
  ],
  jobHandlers: [defineJobHandler(DELETE_MEDIA_FILES_JOB, deleteMediaFiles)],
};
