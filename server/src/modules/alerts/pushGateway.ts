import type { Database } from '../../db/database.ts';
import { publishLiveEvent } from '../live/events.ts';
import { insertPushToken } from './queries.ts';

export interface PushGateway {
  registerToken(memberId: string, token: string): Promise<void>;
  send(memberId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}

/** Delivers over this server's own WebSocket connections. */
export function createWebSocketPushGateway({ db }: Database): PushGateway {
  return {
    registerToken: (memberId, token) => insertPushToken(db, memberId, token),
    send: (memberId, title, body, data) =>
      publishLiveEvent(db, memberId, { type: 'push', title, body, data }),
  };
}
