import { sql, type Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { SetupProgress } from './schemas.ts';

export async function selectWidgetNames(
  db: Kysely<DB>,
  memberId: string,
): Promise<string[] | undefined> {
  const config = await db
    .selectFrom('dashboardConfigs')
    .select('widgets')
    .where('memberId', '=', memberId)
    .executeTakeFirst();
  return config?.widgets;
}

export async function upsertWidgetNames(
  db: Kysely<DB>,
  memberId: string,
  widgets: string[],
): Promise<void> {
  await db
    .insertInto('dashboardConfigs')
    .values({ memberId, widgets })
    .onConflict(conflict => conflict.column('memberId').doUpdateSet({ widgets }))
    .execute();
}

export function selectSetupProgress(db: Kysely<DB>): Promise<SetupProgress> {
  return db
    .selectNoFrom([
      sql<boolean>`EXISTS (SELECT FROM members OFFSET 1)`.as('hasMembers'),
      sql<boolean>`EXISTS (SELECT FROM shift_templates)`.as('hasTemplate'),
      sql<boolean>`EXISTS (SELECT FROM shifts)`.as('hasShift'),
    ])
    .executeTakeFirstOrThrow();
}
