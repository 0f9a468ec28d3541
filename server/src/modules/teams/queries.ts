import { sql, type Insertable, type Kysely, type Updateable } from 'kysely';
import type { DB, Teams } from '../../db/schema.generated.ts';
import type { Team } from './schemas.ts';

export function selectTeams(db: Kysely<DB>, { id }: { id?: string }): Promise<Team[]> {
  let query = db
    .selectFrom('teams')
    .select([
      'id',
      'stationId',
      'name',
      sql<string[]>`to_json(ARRAY(
        SELECT member_id FROM team_members JOIN members ON members.id = member_id
        WHERE team_id = teams.id AND active ORDER BY search_text
      ))`.as('memberIds'),
    ])
    .where('archived', '=', false)
    .orderBy('name');
  if (id) query = query.where('id', '=', id);
  return query.execute();
}

export function insertTeam(db: Kysely<DB>, row: Insertable<Teams>): Promise<{ id: string }> {
  return db.insertInto('teams').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function updateTeamRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<Teams>,
): Promise<void> {
  await db.updateTable('teams').set(row).where('id', '=', id).execute();
}

export async function replaceTeamMembers(
  db: Kysely<DB>,
  teamId: string,
  memberIds: string[],
): Promise<void> {
  await db.deleteFrom('teamMembers').where('teamId', '=', teamId).execute();
  const rows = [...new Set(memberIds)].map(memberId => ({ teamId, memberId }));
  if (rows.length > 0) await db.insertInto('teamMembers').values(rows).execute();
}

export async function isTeamInRotation(db: Kysely<DB>, id: string): Promise<boolean> {
  const query = db.selectFrom('rotationTeams').select('rotationId').where('teamId', '=', id);
  return (await query.executeTakeFirst()) !== undefined;
}
