import express, { type Router } from 'express';
import serveCompressedFiles from 'express-static-gzip';

/** Serves the web build, and its index.html for every screen URL. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = express.Router();
  router.use(
    serveCompressedFiles(webDirectory, {
      index: false,
      enableBrotli: true,
      orderPreference: ['br'],
      serveStatic: {
        index: false,
        setHeaders: response => {
          const hasContentHash = response.req.url?.startsWith('/static/');
          response.setHeader(
            'Cache-Control',
            hasContentHash ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      },
    }),
  );
  router.use('/static', (_request, response) => response.sendStatus(404));
  router.get('/{*path}', (_request, response) => {
    response.set('Cache-Control', 'no-cache').sendFile('index.html', { root: webDirectory });
  });
  return router;
}
