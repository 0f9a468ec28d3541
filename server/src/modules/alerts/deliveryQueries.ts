import { sql, type Kysely } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { DB, Language } from '../../db/schema.generated.ts';
import { buildUnreadAlertsQuery, type AlertRow } from './queries.ts';

interface Recipient {
  email: string | null;
  language: Language;
  hasDevice: boolean;
}

/** Those of `ids` that are unread and unresolved, and whose member is active. */
export function selectDeliverableAlerts(
  db: Kysely<DB>,
  ids: string[],
): Promise<(AlertRow & Recipient)[]> {
  return buildUnreadAlertsQuery(db)
    .innerJoin('members', 'members.id', 'alerts.memberId')
    .select([
      'members.email',
      'members.language',
      sql<boolean>`EXISTS (SELECT FROM push_tokens WHERE member_id = members.id)`.as('hasDevice'),
    ])
    .where(isAnyOf('alerts.id', ids))
    .where('members.active', '=', true)
    .execute();
}

export async function updateAlertAsEmailed(db: Kysely<DB>, id: string, now: Date): Promise<void> {
  await db.updateTable('alerts').set({ emailedAt: now }).where('id', '=', id).execute();
}

export async function upsertPushToken(
  db: Kysely<DB>,
  memberId: string,
  token: string,
): Promise<void> {
  const departmentId = db.selectFrom('members').select('departmentId').where('id', '=', memberId);
  await db
    .insertInto('pushTokens')
    .values({ departmentId, memberId, token })
    .onConflict(conflict =>
      conflict.columns(['memberId', 'token']).doUpdateSet({ registeredAt: sql`now()` }),
    )
    .execute();
}

export async function deleteUnusedPushTokens(db: Kysely<DB>): Promise<void> {
  await db
    .deleteFrom('pushTokens')
    .where('registeredAt', '<', sql<Date>`now() - interval '90 days'`)
    .execute();
}
