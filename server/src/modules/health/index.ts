import { sql } from 'kysely';
import { z } from 'zod';
import { ApiError } from '../../http/errors.ts';
import { definePublicRoute } from '../../http/route.ts';
import type { Module } from '../module.ts';

const healthSchema = z.object({ status: z.literal('ok') });
const HEALTHY = { status: 'ok' } as const;

export const healthModule: Module = {
  routes: [
    definePublicRoute({
      operationId: 'checkLiveness',
      method: 'get',
      path: '/health/live',
      response: healthSchema,
      handle: () => Promise.resolve(HEALTHY),
    }),
    definePublicRoute({
      operationId: 'checkReadiness',
      method: 'get',
      path: '/health/ready',
      response: healthSchema,
      handle: async ({ database }) => {
        await sql`SELECT 1`.execute(database.db).catch(() => {
          throw new ApiError(503, 'internal_error', 'The database is unreachable');
        });
        return HEALTHY;
      },
    }),
  ],
};
