import { constants } from 'node:zlib';
import compression from 'compression';
import express, { type Express } from 'express';
import type { Dependencies } from './context.ts';
import { handleError } from './http/errorHandler.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { createApiRouter } from './http/router.ts';
import { createSecurityHeaders } from './http/securityHeaders.ts';
import { routes } from './modules/index.ts';

const COMPRESSION_OPTIONS = {
  // A smaller response fits in a connection's first round trip anyway.
  threshold: '10kb',
  // About a third of the default levels' CPU time, for responses 10 to 20% larger.
  level: 1,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(dependencies.logger));
  app.use(createSecurityHeaders(dependencies.publicUrl, dependencies.sentryDsn));
  app.use(
    '/api',
    compression(COMPRESSION_OPTIONS),
    createApiRouter(dependencies, routes),
    handleError,
  );
  return app;
}
