import type { IncomingMessage, Server } from 'node:http';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Dependencies } from '../../context.ts';
import { verifyToken } from '../auth/tokens.ts';
import { startChannelListener } from './channelListener.ts';
import { liveNotificationSchema } from './events.ts';
import { LIVE_TOKEN, type LiveClaims } from './liveToken.ts';

/** Accepts WebSockets at `/api/live?token=`, and forwards each live event to its audience. */
export async function startLiveServer(
  httpServer: Server,
  dependencies: Dependencies,
): Promise<{ stop(): Promise<void> }> {
  const socketServer = new WebSocketServer({ noServer: true, path: '/api/live', maxPayload: 1024 });
  const connections = new Map<WebSocket, LiveClaims>();

  function forwardNotification(payload: string): void {
    const { audienceId, event } = liveNotificationSchema.parse(JSON.parse(payload));
    const message = JSON.stringify(event);
    for (const [socket, { departmentId, memberId, sessionId }] of connections) {
      if (![departmentId, memberId, sessionId].includes(audienceId)) continue;
      socket.send(message);
      if (event.type === 'revoked') socket.close();
    }
  }

  /** Devices reconnect and refetch, which covers any event that they missed. */
  function closeConnections(): void {
    for (const socket of connections.keys()) socket.terminate();
  }

  async function readClaims(request: IncomingMessage): Promise<LiveClaims> {
    const { authSecret, clock, publicUrl } = dependencies;
    const token = new URL(request.url ?? '', publicUrl).searchParams.get('token') ?? '';
    return verifyToken(LIVE_TOKEN, token, { authSecret, now: clock.getNow() });
  }

  httpServer.on('upgrade', (request, stream, head) => {
    stream.on('error', () => stream.destroy());
    readClaims(request).then(
      claims =>
        socketServer.handleUpgrade(request, stream, head, socket => {
          connections.set(socket, claims);
          socket.on('close', () => connections.delete(socket));
          socket.on('error', () => socket.terminate());
        }),
      () => stream.end('HTTP/1.1 401 Unauthorized\r\n\r\n'),
    );
  });

  const listener = await startChannelListener(dependencies, {
    onNotification: forwardNotification,
    onReconnect: closeConnections,
  });
  return {
    stop: () => {
      closeConnections();
      return listener.stop();
    },
  };
}
