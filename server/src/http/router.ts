import { pipeline } from 'node:stream/promises';
import cookieParser from 'cookie-parser';
import express, { type RequestHandler, type Response, type Router } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import type { Dependencies } from '../context.ts';
import { retryOnDeadlock } from '../db/transientErrors.ts';
import { authenticateSession } from '../modules/auth/authentication.ts';
import { groupBy } from '../tables/aggregates.ts';
import { formatInstant } from '../time/zonedTime.ts';
import { ApiError } from './errors.ts';
import type { FileResponse, Route } from './route.ts';

const MAX_JSON_BODY_SIZE = '1mb';

/** Replaces each Date in place, which is several times faster than a JSON.stringify replacer. */
function formatInstants(value: unknown, timeZone: string): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (value instanceof Date) return formatInstant(value, timeZone);
  if (Array.isArray(value)) return value.map(item => formatInstants(item, timeZone));
  const record = value as Record<string, unknown>;
  for (const key in record) {
    if (typeof record[key] === 'object') record[key] = formatInstants(record[key], timeZone);
  }
  return record;
}

function isFileResponse(result: unknown): result is FileResponse {
  return result instanceof Object && 'createContent' in result;
}

async function sendFile(
  dependencies: Dependencies,
  response: Response,
  file: FileResponse,
): Promise<void> {
  const content = await file.createContent(dependencies);
  if (file.fileName) response.attachment(file.fileName);
  if (file.cacheControl) response.set('Cache-Control', file.cacheControl);
  response.type(file.contentType);
  if (Buffer.isBuffer(content)) response.send(content);
  else await pipeline(content, response);
}

/** The file is parsed into memory, so every failure is due to the request. */
function convertUploadError(error: Error, maxByteCount: number): ApiError {
  const maxMegabytes = maxByteCount / 1024 / 1024;
  return error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE'
    ? new ApiError(413, 'payload_too_large', `file exceeds ${maxMegabytes} MB`, { maxMegabytes })
    : new ApiError(400, 'invalid_request', error.message);
}

/** Authenticates first, so that an anonymous upload is never buffered. */
function createUploadHandlers(dependencies: Dependencies, fileSize: number): RequestHandler[] {
  const requireSession: RequestHandler = async (request, _response, next) => {
    await authenticateSession(dependencies, request);
    next();
  };
  const limits = { fileSize, files: 1, fields: 20 };
  const parseMultipart = multer({ limits, defParamCharset: 'utf8' }).single('file');
  const readUpload: RequestHandler = (request, response, next) =>
    parseMultipart(request, response, (error: unknown) =>
      next(error instanceof Error ? convertUploadError(error, fileSize) : undefined),
    );
  return [requireSession, readUpload];
}

function createRouteHandler(dependencies: Dependencies, route: Route): RequestHandler {
  let compiledSchema: z.ZodType | undefined;

  /** Compiles on first use, since compiling every schema would delay the server's start. */
  function parseResponse(result: unknown): unknown {
    compiledSchema ??= z.compile(route.response);
    return compiledSchema.parse(result);
  }

  return async (request, response) => {
    const { result, timeZone = 'UTC' } = await retryOnDeadlock(() =>
      route.execute(dependencies, request, response),
    );
    response.status(route.status ?? 200).set('Cache-Control', 'no-store');
    if (isFileResponse(result)) await sendFile(dependencies, response, result);
    else if (result === undefined) response.end();
    else response.json(formatInstants(parseResponse(result), timeZone));
  };
}

function createResourceRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = express.Router();
  for (const route of routes) {
    const uploadHandlers = route.maxUploadBytes
      ? createUploadHandlers(dependencies, route.maxUploadBytes)
      : [];
    router[route.method](route.path, ...uploadHandlers, createRouteHandler(dependencies, route));
  }
  return router;
}

/** The first segment of `path`. Express ignores the case of paths. */
function getResourceName(path: string): string | undefined {
  return path.split('/')[1]?.toLowerCase();
}

/** Has one router per resource, since Express tests the routes of a router one by one. */
function createDispatcher(dependencies: Dependencies, routes: Route[]): RequestHandler {
  const routersByResource = new Map<string | undefined, Router>();
  for (const [name, resourceRoutes] of groupBy(routes, ({ path }) => getResourceName(path))) {
    routersByResource.set(name, createResourceRouter(dependencies, resourceRoutes));
  }
  return (request, response, next) => {
    const router = routersByResource.get(getResourceName(request.path));
    if (router) router(request, response, next);
    else next();
  };
}

export function createApiRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = express.Router();
  router.use(express.json({ limit: MAX_JSON_BODY_SIZE }), cookieParser());
  router.use(createDispatcher(dependencies, routes));
  router.use(request => {
    throw new ApiError(404, 'not_found', `No route for ${request.method} ${request.path}`);
  });
  return router;
}
