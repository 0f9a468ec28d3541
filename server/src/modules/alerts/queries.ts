import type { Insertable, Kysely, Selectable, SelectQueryBuilder } from 'kysely';
import { isAnyOf } from '../../db/expressions.ts';
import { selectPage, TOTAL_COUNT, type Page, type PageQuery } from '../../db/pagination.ts';
import type { Alerts, DB } from '../../db/schema.generated.ts';

export type AlertRow = Selectable<Alerts>;

export interface AlertTarget {
  refId: string;
  memberId?: string;
  deduplicationKey?: string;
}

export function buildUnreadAlertsQuery(db: Kysely<DB>): SelectQueryBuilder<DB, 'alerts', AlertRow> {
  return db
    .selectFrom('alerts')
    .selectAll('alerts')
    .where('alerts.read', '=', false)
    .where('alerts.resolvedAt', 'is', null);
}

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

export function selectAlertPage(
  db: Kysely<DB>,
  memberId: string,
  page: PageQuery,
): Promise<Page<AlertRow>> {
  const query = db.selectFrom('alerts').selectAll().where('memberId', '=', memberId);
  return selectPage(query.orderBy('createdAt', 'desc').orderBy('id', 'desc'), page);
}

export function selectUnreadAlerts(
  db: Kysely<DB>,
  memberId: string,
  limit: number,
): Promise<(AlertRow & { totalCount: number })[]> {
  return buildUnreadAlertsQuery(db)
    .select(TOTAL_COUNT)
    .where('memberId', '=', memberId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export function updateAlertRow(
  db: Kysely<DB>,
  { id, memberId }: { id: string; memberId: string },
  changes: { read: boolean },
): Promise<AlertRow | undefined> {
  return db
    .updateTable('alerts')
    .set(changes)
    .where('id', '=', id)
    .where('memberId', '=', memberId)
    .returningAll()
    .executeTakeFirst();
}

export async function updateAlertsAsRead(
  db: Kysely<DB>,
  memberId: string,
  ids?: string[],
): Promise<void> {
  let query = db
    .updateTable('alerts')
    .set({ read: true })
    .where('memberId', '=', memberId)
    .where('read', '=', false);
  if (ids) query = query.where(isAnyOf('id', ids));
  await query.execute();
}

export async function updateAlertsAsAcknowledged(
  db: Kysely<DB>,
  filter: { ids: string[]; memberId: string },
  now: Date,
): Promise<void> {
  await db
    .updateTable('alerts')
    .set({ acknowledgedAt: now })
    .where(isAnyOf('id', filter.ids))
    .where('memberId', '=', filter.memberId)
    .where('acknowledgedAt', 'is', null)
    .execute();
}

export async function updateAlertsAsResolved(
  db: Kysely<DB>,
  filter: AlertTarget & { kinds: string[] },
  now: Date,
): Promise<void> {
  let query = db
    .updateTable('alerts')
    .set({ resolvedAt: now })
    .where('refId', '=', filter.refId)
    .where(isAnyOf('kind', filter.kinds))
    .where('resolvedAt', 'is', null);
  if (filter.memberId) query = query.where('memberId', '=', filter.memberId);
  if (filter.deduplicationKey) {
    query = query.where('deduplicationKey', '=', filter.deduplicationKey);
  }
  await query.execute();
}
