import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
import { createTextSchema } from '../../http/schemas.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import { signToken } from '../auth/tokens.ts';
import type { Module } from '../module.ts';
import { LIVE_TOKEN } from './liveToken.ts';

export const liveModule: Module = {
  routes: [
    defineRoute({
      operationId: 'createLiveToken',
      method: 'post',
      path: '/live/token',
      roles: ALL_ROLES,
      body: z.object({
        pushToken: createTextSchema(200)
          .min(1)
          .optional()
          .describe('Identifies the device. It is registered when the connection opens'),
      }),
      response: z.object({ token: z.string() }),
      handle: ({ department, actor, sessionId, services, now }, { body }) =>
        Promise.resolve({
          token: signToken(
            LIVE_TOKEN,
            { departmentId: department.id, memberId: actor.id, sessionId, ...body },
            { authSecret: services.authSecret, now },
          ),
        }),
    }),
  ],
};
