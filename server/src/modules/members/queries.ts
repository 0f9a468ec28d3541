import {
  sql,
  type Insertable,
  type Kysely,
  type SelectQueryBuilder,
  type Updateable,
} from 'kysely';
import { buildClockSetting } from '../../db/departmentScope.ts';
import { isAnyOf, matchesSearch, NEXT_VERSION } from '../../db/expressions.ts';
import { selectPageByIds, type Page } from '../../db/pagination.ts';
import type { DB, Members } from '../../db/schema.generated.ts';
import { applySort, type SortExpressions } from '../../db/sorting.ts';
import type { Member, MemberFilter, MemberListQuery } from './schemas.ts';

type MemberQuery<Row> = SelectQueryBuilder<DB, 'members', Row>;

const SORT_EXPRESSIONS: SortExpressions<MemberListQuery> = {
  displayName: sql`search_text`,
  rank: sql`(SELECT level FROM ranks WHERE ranks.id = members.rank_id)`,
  role: sql`role`,
  station: sql`(
    SELECT min(normalize_search_text(name))
    FROM member_stations JOIN stations ON stations.id = station_id WHERE member_id = members.id
  )`,
  employment: sql`employment`,
};

function filterMembers(db: Kysely<DB>, filter: MemberFilter): MemberQuery<object> {
  const { ids, roles, accountId, search, stationId, rank, skill, employment, active } = filter;
  let query = db
    .selectFrom('members')
    .$call(members => applySort(members, filter, SORT_EXPRESSIONS))
    .orderBy('searchText')
    .orderBy('id');

  if (ids) query = query.where(isAnyOf('id', ids));
  if (roles) query = query.where(isAnyOf('role', roles));
  if (accountId) query = query.where('accountId', '=', accountId);
  if (search) query = query.where(matchesSearch('searchText', search));
  if (employment) query = query.where('employment', '=', employment);
  if (active !== undefined) query = query.where('active', '=', active);
  if (filter.isInvitable !== undefined) {
    const isInvitable = sql`(email IS NOT NULL AND account_id IS NULL AND invited_at IS NULL)`;
    query = query.where(isInvitable, '=', filter.isInvitable);
  }
  if (rank)
    query = query.where(
      'rankId',
      'in',
      db.selectFrom('ranks').select('id').where('name', '=', rank),
    );
  if (stationId) {
    const stationMembers = db.selectFrom('memberStations').where('stationId', '=', stationId);
    query = query.where('id', 'in', stationMembers.select('memberId'));
  }
  if (skill) {
    const skillHolders = db.selectFrom('memberSkills').where('skill', '=', skill);
    query = query.where('id', 'in', skillHolders.select('memberId'));
  }
  return query;
}

function addMemberColumns(query: MemberQuery<object>): MemberQuery<Member> {
  return query.selectAll('members').select([
    'accountId as authSubject',
    sql<string | null>`(SELECT name FROM ranks WHERE ranks.id = members.rank_id)`.as('rank'),
    sql<string[]>`to_json(ARRAY(
        SELECT station_id FROM member_stations WHERE member_id = members.id
      ))`.as('stationIds'),
    sql<string[]>`to_json(ARRAY(
        SELECT skill FROM member_skills WHERE member_id = members.id ORDER BY skill
      ))`.as('skills'),
  ]);
}

export function selectMembers(db: Kysely<DB>, filter: MemberFilter): Promise<Member[]> {
  return addMemberColumns(filterMembers(db, filter)).execute();
}

export function selectMemberPage(db: Kysely<DB>, query: MemberListQuery): Promise<Page<Member>> {
  const idQuery = filterMembers(db, query).select('id');
  return selectPageByIds(db, idQuery, addMemberColumns(db.selectFrom('members')), query);
}

export function selectManagers(db: Kysely<DB>, stationIds: string[]): Promise<{ id: string }[]> {
  const activeMembers = db.selectFrom('members').select('id').where('active', '=', true);
  const stationMembers = db.selectFrom('memberStations').where(isAnyOf('stationId', stationIds));
  return activeMembers
    .where('role', '=', 'officer')
    .where('id', 'in', stationMembers.select('memberId'))
    .union(activeMembers.where('role', '=', sql.lit('admin')))
    .execute();
}

export async function lockMemberRows(db: Kysely<DB>, ids: string[]): Promise<void> {
  await db
    .selectFrom('members')
    .select('id')
    .where(isAnyOf('id', ids))
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export function insertMember(db: Kysely<DB>, row: Insertable<Members>): Promise<{ id: string }> {
  return db.insertInto('members').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function updateMemberRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<Members>,
): Promise<void> {
  await db
    .updateTable('members')
    .set({ ...row, version: NEXT_VERSION })
    .where('id', '=', id)
    .execute();
}

export async function replaceMemberStations(
  db: Kysely<DB>,
  memberId: string,
  stationIds: string[],
): Promise<void> {
  await db
    .deleteFrom('memberStations')
    .where('memberId', '=', memberId)
    .where(eb => eb.not(isAnyOf('stationId', stationIds)))
    .execute();
  if (stationIds.length === 0) return;
  await db
    .insertInto('memberStations')
    .values(stationIds.map(stationId => ({ memberId, stationId })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function replaceMemberSkills(
  db: Kysely<DB>,
  memberId: string,
  skills: string[],
): Promise<void> {
  await db
    .deleteFrom('memberSkills')
    .where('memberId', '=', memberId)
    .where(eb => eb.not(isAnyOf('skill', skills)))
    .execute();
  if (skills.length === 0) return;
  await db
    .insertInto('memberSkills')
    .values(skills.map(skill => ({ memberId, skill })))
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function linkInvitedMembers(
  db: Kysely<DB>,
  email: string,
  accountId: string,
  now: Date,
): Promise<void> {
  await db
    .updateTable('members')
    .set({ accountId, invitedAt: null })
    .where('email', '=', email)
    .where('invitedAt', 'is not', null)
    .where('active', '=', true)
    // Outside a department transaction, the audit trigger would read the database's clock.
    .returning(buildClockSetting(now).as('clockSetting'))
    .execute();
}
