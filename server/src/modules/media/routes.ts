import { z } from 'zod';
import { ApiError } from '../../http/errors.ts';
import { defineRoute, fileResponseSchema, type Route } from '../../http/route.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import {
  MAX_MEDIA_BYTES,
  mediaFileSchema,
  mediaParamsSchema,
  mediaVariantSchema,
  uploadFieldsSchema,
} from './schemas.ts';
import { getMediaFile, readMediaContent } from './service.ts';
import { storeUpload } from './uploadService.ts';

export const mediaRoutes: Route[] = [
  defineRoute({
    operationId: 'uploadMedia',
    method: 'post',
    path: '/media',
    roles: ALL_ROLES,
    body: uploadFieldsSchema,
    maxUploadBytes: MAX_MEDIA_BYTES,
    status: 201,
    response: mediaFileSchema,
    handle: (context, { body, request: { file } }) => {
      if (!file) throw new ApiError(400, 'invalid_request', 'The file part is missing');
      return storeUpload(context, { fileName: file.originalname, ...body, content: file.buffer });
    },
  }),
  defineRoute({
    operationId: 'downloadMedia',
    method: 'get',
    path: '/media/:key',
    roles: ALL_ROLES,
    params: mediaParamsSchema,
    query: z.object({ variant: mediaVariantSchema.optional() }),
    response: fileResponseSchema,
    handle: (context, { params, query }) =>
      readMediaContent(context, params.key, query.variant ?? 'original'),
  }),
  defineRoute({
    operationId: 'getMediaMetadata',
    method: 'get',
    path: '/media/:key/metadata',
    roles: ALL_ROLES,
    params: mediaParamsSchema,
    response: mediaFileSchema,
    handle: (context, { params }) => getMediaFile(context, params.key),
  }),
];
