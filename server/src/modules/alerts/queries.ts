import type { Insertable, Kysely, Selectable } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import type { Alerts, DB, Language } from '../../db/schema.generated.ts';

export function insertAlerts(
  db: Kysely<DB>,
  rows: Insertable<Alerts>[],
): Promise<{ id: string }[]> {
  return db
    .insertInto('alerts')
    .values(rows)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .execute();
}

export function selectUnresolvedAlerts(
  db: Kysely<DB>,
  ids: string[],
): Promise<(Selectable<Alerts> & { language: Language })[]> {
  return db
    .selectFrom('alerts')
    .innerJoin('members', 'members.id', 'alerts.memberId')
    .selectAll('alerts')
    .select('members.language')
    .where(isAnyOf('alerts.id', ids))
    .where('alerts.resolvedAt', 'is', null)
    .execute();
}

export async function updateAlertsAsResolved(
  db: Kysely<DB>,
  filter: { refId: string; kinds: string[]; memberId?: string },
  now: Date,
): Promise<void> {
  let query = db
    .updateTable('alerts')
    .set({ resolvedAt: now })
    .where('refId', '=', filter.refId)
    .where(isAnyOf('kind', filter.kinds))
    .where('resolvedAt', 'is', null);
  if (filter.memberId) query = query.where('memberId', '=', filter.memberId);
  await query.execute();
}

export async function insertPushToken(
  db: Kysely<DB>,
  memberId: string,
  token: string,
): Promise<void> {
  const departmentId = db.selectFrom('members').select('departmentId').where('id', '=', memberId);
  await db
    .insertInto('pushTokens')
    .values({ departmentId, memberId, token })
    .onConflict(conflict => conflict.doNothing())
    .execute();
}
