import { STATUS_CODES, type IncomingMessage, type Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { Dependencies } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import { redactError } from '../../redactError.ts';
import { verifyToken } from '../auth/tokens.ts';
import { startChannelListener } from './channelListener.ts';
import { createConnectionRegistry } from './connectionRegistry.ts';
import { liveNotificationSchema } from './events.ts';
import { LIVE_TOKEN, type LiveClaims } from './liveToken.ts';
import { hasActiveSession } from './queries.ts';

/** Shorter than the 60-second idle timeout of common reverse proxies. */
const HEARTBEAT_INTERVAL_MS = 25_000;

async function authenticateUpgrade(
  { authSecret, clock, database }: Dependencies,
  request: IncomingMessage,
): Promise<LiveClaims> {
  const token = new URLSearchParams(request.url?.split('?')[1]).get('token') ?? '';
  const claims = verifyToken(LIVE_TOKEN, token, { authSecret, now: clock.getNow() });
  if (!(await hasActiveSession(database.db, claims))) {
    throw new ApiError(401, 'unauthenticated', `Session ${claims.sessionId} is revoked`);
  }
  return claims;
}

/** Accepts WebSockets at `/api/live?token=`, and forwards each live event to its audience. */
export async function startLiveServer(
  httpServer: Server,
  dependencies: Dependencies,
): Promise<{ stop(): Promise<void> }> {
  const socketServer = new WebSocketServer({ noServer: true, path: '/api/live', maxPayload: 1024 });
  const registry = createConnectionRegistry();

  async function acceptUpgrade(
    request: IncomingMessage,
    stream: Duplex,
    head: Buffer,
  ): Promise<void> {
    const { departmentId, memberId, sessionId, pushToken } = await authenticateUpgrade(
      dependencies,
      request,
    );
    if (pushToken) await dependencies.pushGateway.registerToken(memberId, pushToken);
    socketServer.handleUpgrade(request, stream, head, socket =>
      registry.addConnection(socket, [departmentId, memberId, sessionId]),
    );
  }

  function refuseUpgrade(stream: Duplex, error: unknown): void {
    const status = error instanceof ApiError ? error.status : 500;
    if (status === 500) {
      dependencies.logger.error({ stack: redactError(error).stack }, 'WebSocket upgrade failed');
    }
    stream.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\n\r\n`, () => stream.destroy());
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    acceptUpgrade(request, stream, head).catch((error: unknown) => refuseUpgrade(stream, error));
  });

  const listener = await startChannelListener(dependencies, {
    onNotification: payload => {
      const { audienceId, event } = liveNotificationSchema.parse(JSON.parse(payload));
      registry.sendEvent(audienceId, event);
    },
    // Devices reconnect and refetch, which covers any event that they missed.
    onReconnect: () => registry.terminateConnections(),
  });
  const heartbeatTimer = setInterval(() => registry.sendHeartbeats(), HEARTBEAT_INTERVAL_MS);

  return {
    stop: () => {
      clearInterval(heartbeatTimer);
      socketServer.close();
      registry.terminateConnections();
      return listener.stop();
    },
  };
}
