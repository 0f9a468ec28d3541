import type { Database } from '../../db/database.ts';
import { publishLiveEvent } from '../live/events.ts';
import { upsertPushToken } from './deliveryQueries.ts';

/** Keeps an event under the size limit of `publishLiveEvent`. */
const MAX_TEXT_LENGTH = 500;

export interface PushGateway {
  registerToken(memberId: string, token: string): Promise<void>;
  send(memberId: string, title: string, body: string, data: Record<string, string>): Promise<void>;
}

/** Delivers over this server's own WebSocket connections. */
export function createWebSocketPushGateway({ db }: Database): PushGateway {
  return {
    registerToken: (memberId, token) => upsertPushToken(db, memberId, token),
    send: (memberId, title, body, data) =>
      publishLiveEvent(db, memberId, {
        type: 'push',
        title: title.slice(0, MAX_TEXT_LENGTH),
        body: body.slice(0, MAX_TEXT_LENGTH),
        data,
      }),
  };
}
