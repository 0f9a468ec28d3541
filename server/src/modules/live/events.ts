import { sql, type Kysely } from 'kysely';
import { z } from 'zod';
import type { DB } from '../../db/schema.generated.ts';

export const LIVE_CHANNEL = 'live_events';

export const liveEventSchema = z
  .discriminatedUnion('type', [
    z.object({ type: z.literal('changed'), topic: z.string() }),
    z.object({
      type: z.literal('push'),
      title: z.string(),
      body: z.string(),
      data: z.record(z.string(), z.string()),
    }),
    z.object({ type: z.literal('revoked') }),
    z.object({ type: z.literal('heartbeat') }),
  ])
  .meta({ id: 'LiveEvent' });

export const liveNotificationSchema = z.object({ audienceId: z.string(), event: liveEventSchema });

export type LiveEvent = z.infer<typeof liveEventSchema>;

/**
 * Sends `event` to the connections of a department, member or session, on every server process.
 * Inside a transaction it is sent on commit. PostgreSQL limits the payload to 8,000 bytes.
 */
export async function publishLiveEvent(
  db: Kysely<DB>,
  audienceId: string,
  event: LiveEvent,
): Promise<void> {
  await sql`SELECT pg_notify(${LIVE_CHANNEL}, ${JSON.stringify({ audienceId, event })})`.execute(
    db,
  );
}
