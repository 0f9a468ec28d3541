import type { Readable } from 'node:stream';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Dependencies, MemberContext, Session } from '../context.ts';
import type { MemberRole } from '../db/schema.generated.ts';
import { authenticateSession, runAsMember } from '../modules/auth/authentication.ts';
import { ApiError, assertPermitted } from './errors.ts';

/** A binary response. `createContent` runs after the commit, so it holds no connection. */
export interface FileResponse {
  contentType: string;
  /** Set for a download; omitted for inline content. */
  fileName?: string;
  cacheControl?: string;
  createContent(dependencies: Dependencies): Promise<Buffer | Readable>;
}

export const fileResponseSchema = z.custom<FileResponse>();
export const noContentSchema = z.void();

interface RouteContract<Params, Query, Body, Result> {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Express syntax, relative to `/api`. */
  path: string;
  params?: z.ZodObject & z.ZodType<Params>;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Makes the request multipart: `body` holds the fields, and `request.file` the `file` part. */
  maxUploadBytes?: number;
  status?: 201 | 202 | 204;
  /** Fields that this schema does not declare are removed from the response. */
  response: z.ZodType<Result>;
  /** Documents that the handler may return a `FileResponse` instead of `response`. */
  hasFileFormats?: true;
}

interface RouteInput<Params, Query, Body> {
  params: Params;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

interface RouteDefinition<Context, Params, Query, Body, Result> extends RouteContract<
  Params,
  Query,
  Body,
  Result
> {
  handle(
    context: Context,
    input: RouteInput<Params, Query, Body>,
  ): Promise<NoInfer<Result> | FileResponse>;
}

export interface Route extends RouteContract<unknown, unknown, unknown, unknown> {
  /** `account` is any signed-in account, with or without a membership. */
  access: 'public' | 'account' | readonly MemberRole[];
  execute(
    dependencies: Dependencies,
    request: Request,
    response: Response,
  ): Promise<{ result: unknown; timeZone?: string }>;
}

function parseInput<Params, Query, Body>(
  contract: RouteContract<Params, Query, Body, unknown>,
  request: Request,
  response: Response,
): RouteInput<Params, Query, Body> {
  const parsed = {
    params: contract.params?.safeParse(request.params),
    query: contract.query?.safeParse(request.query),
    body: contract.body?.safeParse(request.body ?? {}),
  };
  const error = parsed.params?.error ?? parsed.query?.error ?? parsed.body?.error;
  if (error) throw new ApiError(400, 'invalid_request', z.prettifyError(error));
  return {
    params: parsed.params?.data as Params,
    query: parsed.query?.data as Query,
    body: parsed.body?.data as Body,
    request,
    response,
  };
}

/** A route for members with one of `roles`. It runs in one department-scoped transaction. */
export function defineRoute<Params, Query, Body, Result>(
  definition: RouteDefinition<
    MemberContext & { sessionId: string },
    Params,
    Query,
    Body,
    Result
  > & {
    roles: readonly MemberRole[];
  },
): Route {
  return {
    ...definition,
    access: definition.roles,
    execute: (dependencies, request, response) =>
      runAsMember(dependencies, request, async context => {
        const { role } = context.actor;
        assertPermitted(
          definition.roles.includes(role),
          `Role ${role} cannot call ${definition.operationId}`,
        );
        const result = await definition.handle(context, parseInput(definition, request, response));
        return { result, timeZone: context.department.timeZone };
      }),
  };
}

export function defineAccountRoute<Params, Query, Body, Result>(
  definition: RouteDefinition<Dependencies & { session: Session }, Params, Query, Body, Result>,
): Route {
  return {
    ...definition,
    access: 'account',
    execute: async (dependencies, request, response) => {
      const session = await authenticateSession(dependencies, request);
      const input = parseInput(definition, request, response);
      return { result: await definition.handle({ ...dependencies, session }, input) };
    },
  };
}

export function definePublicRoute<Params, Query, Body, Result>(
  definition: RouteDefinition<Dependencies, Params, Query, Body, Result>,
): Route {
  return {
    ...definition,
    access: 'public',
    execute: async (dependencies, request, response) => ({
      result: await definition.handle(dependencies, parseInput(definition, request, response)),
    }),
  };
}
