import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { DB, PpeType } from '../../db/schema.generated.ts';
import type { Label } from './schemas.ts';

const MAX_MATCH_COUNT = 100;
const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/i;

type Match = Pick<Label, 'id' | 'serial' | 'holderName'>;

/** Matches the id in a label's URL, or a serial number whatever its case, spaces and hyphens. */
function matchesCode(table: 'assets' | 'ppeItems', code: string): RawBuilder<boolean> {
  const id = UUID_PATTERN.exec(code)?.[0] ?? null;
  const serial = code.replaceAll(/[ -]/g, '').toUpperCase() || null;
  return sql`(
    ${sql.ref(`${table}.id`)} = ${id}
    OR upper(replace(replace(${sql.ref(`${table}.serial`)}, ' ', ''), '-', '')) = ${serial}
  )`;
}

export function selectAssetMatches(
  db: Kysely<DB>,
  code: string,
): Promise<(Match & { name: string })[]> {
  return db
    .selectFrom('assets')
    .innerJoin('stations', 'stations.id', 'assets.stationId')
    .select(['assets.id', 'assets.name', 'serial', 'stations.name as holderName'])
    .where(matchesCode('assets', code))
    .orderBy('assets.name')
    .limit(MAX_MATCH_COUNT)
    .execute();
}

export function selectPpeMatches(
  db: Kysely<DB>,
  code: string,
  memberId: string | undefined,
): Promise<(Match & { type: PpeType })[]> {
  let query = db
    .selectFrom('ppeItems')
    .leftJoin('members', 'members.id', 'ppeItems.memberId')
    .select(['ppeItems.id', 'type', 'serial', 'members.displayName as holderName'])
    .where(matchesCode('ppeItems', code))
    .orderBy('members.searchText')
    .limit(MAX_MATCH_COUNT);
  if (memberId) query = query.where('memberId', '=', memberId);
  return query.execute();
}
