import { sql, type Kysely } from 'kysely';
import type { DB } from '../../db/schema.generated.ts';
import type { Rotation } from './schemas.ts';

export function selectRotations(
  db: Kysely<DB>,
  filter: { id?: string; stationId?: string },
): Promise<Rotation[]> {
  return db
    .selectFrom('rotations')
    .selectAll()
    .select([
      sql<Rotation['templates']>`to_json(ARRAY(
        SELECT json_build_object('template_id', template_id, 'day_indexes', day_indexes)
        FROM rotation_templates WHERE rotation_id = rotations.id ORDER BY position
      ))`.as('templates'),
      sql<Rotation['teams']>`to_json(ARRAY(
        SELECT json_build_object('team_id', team_id, 'offset_days', offset_days)
        FROM rotation_teams WHERE rotation_id = rotations.id ORDER BY position
      ))`.as('teams'),
    ])
    .where(eb => eb.and(filter))
    .orderBy('pattern')
    .orderBy('id')
    .execute();
}

export async function upsertRotation(
  db: Kysely<DB>,
  { templates, teams, ...row }: Rotation,
): Promise<void> {
  const rotationId = row.id;
  await db
    .insertInto('rotations')
    .values(row)
    .onConflict(conflict => conflict.column('id').doUpdateSet(row))
    .execute();
  await db.deleteFrom('rotationTemplates').where('rotationId', '=', rotationId).execute();
  await db.deleteFrom('rotationTeams').where('rotationId', '=', rotationId).execute();

  const templateRows = templates.map((entry, position) => ({ ...entry, rotationId, position }));
  const teamRows = teams.map((entry, position) => ({ ...entry, rotationId, position }));
  await db.insertInto('rotationTemplates').values(templateRows).execute();
  if (teamRows.length > 0) await db.insertInto('rotationTeams').values(teamRows).execute();
}

export async function deleteRotationRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('rotations').where('id', '=', id).execute();
}
