import { z } from 'zod';
import { defineRoute } from '../../http/route.ts';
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
      response: z.object({ token: z.string() }),
      handle: async ({ department, actor, sessionId, services, now }) => ({
        token: await signToken(
          LIVE_TOKEN,
          { departmentId: department.id, memberId: actor.id, sessionId },
          { authSecret: services.authSecret, now },
        ),
      }),
    }),
  ],
};
