import pg from 'pg';
import type { Dependencies } from '../../context.ts';
import { LIVE_CHANNEL } from './events.ts';

const RECONNECT_DELAY_MS = 1000;

interface ChannelHandlers {
  onNotification(payload: string): void;
  /** Notifications sent while the listener was disconnected are lost. */
  onReconnect(): void;
}

/** Holds one LISTEN connection, and reopens it whenever it drops. */
export async function startChannelListener(
  { database, logger }: Dependencies,
  handlers: ChannelHandlers,
): Promise<{ stop(): Promise<void> }> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function logError(error: Error): void {
    logger.warn({ reason: error.message }, 'LISTEN connection failed');
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      openConnection().then(() => handlers.onReconnect(), logError);
    }, RECONNECT_DELAY_MS);
  }

  async function openConnection(): Promise<void> {
    client = new pg.Client({ connectionString: database.url, keepAlive: true });
    client.on('notification', ({ payload = '' }) => handlers.onNotification(payload));
    client.on('error', logError);
    client.once('end', scheduleReconnect);
    await client.connect();
    await client.query(`LISTEN ${LIVE_CHANNEL}`);
  }

  await openConnection();
  return {
    stop: () => {
      isStopped = true;
      clearTimeout(reconnectTimer);
      return client.end();
    },
  };
}
