import type { WebSocket } from 'ws';
import type { LiveEvent } from './events.ts';

export interface ConnectionRegistry {
  addConnection(socket: WebSocket, audienceIds: string[]): void;
  sendEvent(audienceId: string, event: LiveEvent): void;
  /** Also terminates each connection that did not answer the previous heartbeat. */
  sendHeartbeats(): void;
  terminateConnections(): void;
}

/** Browsers hide ping frames from scripts, so a message accompanies each one. */
const HEARTBEAT_MESSAGE = JSON.stringify({ type: 'heartbeat' } satisfies LiveEvent);

export function createConnectionRegistry(): ConnectionRegistry {
  const sockets = new Set<WebSocket>();
  const socketsByAudience = new Map<string, Set<WebSocket>>();
  const socketsAwaitingPong = new WeakSet<WebSocket>();

  function joinAudience(socket: WebSocket, audienceId: string): void {
    const audience = socketsByAudience.get(audienceId) ?? new Set();
    socketsByAudience.set(audienceId, audience.add(socket));
    socket.on('close', () => {
      audience.delete(socket);
      if (audience.size === 0) socketsByAudience.delete(audienceId);
    });
  }

  function sendHeartbeat(socket: WebSocket): void {
    if (socketsAwaitingPong.has(socket)) {
      socket.terminate();
      return;
    }
    socketsAwaitingPong.add(socket);
    socket.ping();
    socket.send(HEARTBEAT_MESSAGE);
  }

  return {
    addConnection: (socket, audienceIds) => {
      sockets.add(socket);
      socket.on('close', () => sockets.delete(socket));
      socket.on('error', () => socket.terminate());
      socket.on('pong', () => socketsAwaitingPong.delete(socket));
      for (const audienceId of audienceIds) joinAudience(socket, audienceId);
    },
    sendEvent: (audienceId, event) => {
      const message = JSON.stringify(event);
      for (const socket of socketsByAudience.get(audienceId) ?? []) {
        socket.send(message);
        if (event.type === 'revoked') socket.close();
      }
    },
    sendHeartbeats: () => sockets.forEach(sendHeartbeat),
    terminateConnections: () => sockets.forEach(socket => socket.terminate()),
  };
}
