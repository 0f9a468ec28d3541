import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import type { Dependencies } from './context.ts';
import { startLiveServer } from './modules/live/liveServer.ts';

export interface RunningServer {
  port: number;
  /** Resolves once in-flight requests have finished. */
  stop(): Promise<void>;
}

export async function startServer(
  app: RequestListener,
  dependencies: Dependencies,
  address: { port: number; host?: string },
): Promise<RunningServer> {
  const httpServer = createServer(app);
  const liveServer = await startLiveServer(httpServer, dependencies);
  await once(httpServer.listen(address), 'listening');
  return {
    port: (httpServer.address() as AddressInfo).port,
    stop: async () => {
      // A client that keeps its connection busy would otherwise postpone the close forever.
      httpServer.prependListener('request', (_request, response) => {
        response.setHeader('Connection', 'close');
      });
      await Promise.all([promisify(httpServer.close.bind(httpServer))(), liveServer.stop()]);
    },
  };
}
