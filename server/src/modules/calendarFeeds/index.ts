import { z } from 'zod';
import {
  definePublicRoute,
  defineRoute,
  fileResponseSchema,
  noContentSchema,
} from '../../http/route.ts';
import { instantSchema } from '../../http/schemas.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import type { Module } from '../module.ts';
import { createFeed, getFeedStatus, readFeed, revokeFeed } from './service.ts';

export const calendarFeedsModule: Module = {
  routes: [
    defineRoute({
      operationId: 'getCalendarFeedStatus',
      method: 'get',
      path: '/calendar-feed',
      roles: ALL_ROLES,
      response: z
        .object({ createdAt: instantSchema.nullable().describe('Null without a feed') })
        .meta({ id: 'CalendarFeedStatus' }),
      handle: getFeedStatus,
    }),
    defineRoute({
      operationId: 'createCalendarFeed',
      method: 'post',
      path: '/calendar-feed',
      roles: ALL_ROLES,
      status: 201,
      response: z.object({ url: z.string() }),
      handle: createFeed,
    }),
    defineRoute({
      operationId: 'revokeCalendarFeed',
      method: 'delete',
      path: '/calendar-feed',
      roles: ALL_ROLES,
      status: 204,
      response: noContentSchema,
      handle: context => revokeFeed(context, context.actor.id),
    }),
    definePublicRoute({
      operationId: 'readCalendarFeed',
      method: 'get',
      path: '/calendar-feeds/:token/shifts.ics',
      params: z.object({ token: z.string().max(100) }),
      response: fileResponseSchema,
      handle: (dependencies, { params }) => readFeed(dependencies, params.token),
    }),
  ],
};
