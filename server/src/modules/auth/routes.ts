import { createPageSchema, toSinglePage } from '../../db/pagination.ts';
import { consumeRateLimit, getNetworkKey, type RateLimit } from '../../http/rateLimit.ts';
import {
  defineAccountRoute,
  definePublicRoute,
  noContentSchema,
  type Route,
} from '../../http/route.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import {
  clearRefreshCookie,
  moveRefreshTokenToCookie,
  readRefreshCookie,
} from './refreshCookie.ts';
import {
  codeRequestSchema,
  codeVerificationSchema,
  deviceSessionSchema,
  refreshRequestSchema,
  tokensSchema,
} from './schemas.ts';
import {
  listSessions,
  refreshSession,
  revokeOwnSession,
  signIn,
  signOut,
} from './sessionService.ts';
import { requestSignInCode } from './signInCodeService.ts';

// High enough for a whole station that signs in from one address.
const CODE_IP_LIMIT: RateLimit = { name: 'code_ip', maxRequestCount: 300, windowSeconds: 900 };
const VERIFY_IP_LIMIT: RateLimit = { name: 'verify_ip', maxRequestCount: 600, windowSeconds: 900 };

export const authRoutes: Route[] = [
  definePublicRoute({
    operationId: 'requestSignInCode',
    method: 'post',
    path: '/auth/code',
    body: codeRequestSchema,
    status: 204,
    response: noContentSchema,
    handle: async (dependencies, { body, request }) => {
      await consumeRateLimit(dependencies.database.db, CODE_IP_LIMIT, getNetworkKey(request.ip));
      await requestSignInCode(dependencies, body);
    },
  }),
  definePublicRoute({
    operationId: 'verifySignInCode',
    method: 'post',
    path: '/auth/verify',
    body: codeVerificationSchema,
    response: tokensSchema,
    handle: async (dependencies, { body, request, response }) => {
      await consumeRateLimit(dependencies.database.db, VERIFY_IP_LIMIT, getNetworkKey(request.ip));
      const tokens = await signIn(dependencies, body);
      return body.useCookie
        ? moveRefreshTokenToCookie(response, tokens, dependencies.publicUrl)
        : tokens;
    },
  }),
  definePublicRoute({
    operationId: 'refreshSession',
    method: 'post',
    path: '/auth/refresh',
    body: refreshRequestSchema,
    response: tokensSchema,
    handle: async (dependencies, { body, request, response }) => {
      if (body.refreshToken) return refreshSession(dependencies, body.refreshToken);
      const tokens = await refreshSession(dependencies, readRefreshCookie(request));
      return moveRefreshTokenToCookie(response, tokens, dependencies.publicUrl);
    },
  }),
  definePublicRoute({
    operationId: 'signOut',
    method: 'post',
    path: '/auth/sign-out',
    body: refreshRequestSchema,
    status: 204,
    response: noContentSchema,
    handle: (dependencies, { body, request, response }) => {
      clearRefreshCookie(response);
      return signOut(dependencies, body.refreshToken ?? readRefreshCookie(request));
    },
  }),
  defineAccountRoute({
    operationId: 'listSessions',
    method: 'get',
    path: '/sessions',
    response: createPageSchema(deviceSessionSchema),
    handle: async context => toSinglePage(await listSessions(context, context.session)),
  }),
  defineAccountRoute({
    operationId: 'revokeSession',
    method: 'delete',
    path: '/sessions/:id',
    params: idParamsSchema,
    status: 204,
    response: noContentSchema,
    handle: (context, { params }) => revokeOwnSession(context, context.session, params.id),
  }),
];
