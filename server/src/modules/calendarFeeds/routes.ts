import {
  definePublicRoute,
  defineRoute,
  fileResponseSchema,
  noContentSchema,
  type Route,
} from '../../http/route.ts';
import { ALL_ROLES } from '../auth/permissions.ts';
import { createdFeedSchema, feedParamsSchema, feedStatusSchema } from './schemas.ts';
import { createFeed, getFeedStatus, readFeed, revokeFeed } from './service.ts';

export const calendarFeedRoutes: Route[] = [
  defineRoute({
    operationId: 'getCalendarFeedStatus',
    method: 'get',
    path: '/calendar-feed',
    roles: ALL_ROLES,
    response: feedStatusSchema,
    handle: getFeedStatus,
  }),
  defineRoute({
    operationId: 'createCalendarFeed',
    method: 'post',
    path: '/calendar-feed',
    roles: ALL_ROLES,
    status: 201,
    response: createdFeedSchema,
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
    params: feedParamsSchema,
    response: fileResponseSchema,
    handle: (dependencies, { params }) => readFeed(dependencies, params.token),
  }),
];
