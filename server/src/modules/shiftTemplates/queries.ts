import { sql, type Insertable, type Kysely, type Updateable } from 'kysely';
import type { DB, ShiftTemplates } from '../../db/schema.generated.ts';
import type { RequiredSkill } from '../shifts/schemas.ts';
import type { ShiftTemplate } from './schemas.ts';

export function selectTemplates(
  db: Kysely<DB>,
  { id, stationId }: { id?: string; stationId?: string },
): Promise<ShiftTemplate[]> {
  let query = db
    .selectFrom('shiftTemplates')
    .select([
      'id',
      'stationId',
      'name',
      'type',
      sql<string>`to_char(start_time, 'HH24:MI')`.as('startTime'),
      sql<string>`to_char(start_time + make_interval(mins => duration_minutes), 'HH24:MI')`.as(
        'endTime',
      ),
      sql<number>`duration_minutes / 60.0`.as('durationHours'),
      sql<RequiredSkill[]>`to_json(ARRAY(
        SELECT json_build_object('skill', skill, 'count', count)
        FROM shift_template_skills WHERE template_id = shift_templates.id ORDER BY position
      ))`.as('requiredSkills'),
    ])
    .orderBy('type')
    .orderBy('startTime')
    .orderBy('name');
  if (id) query = query.where('id', '=', id);
  if (stationId) query = query.where('stationId', '=', stationId);
  return query.execute();
}

export function insertTemplate(
  db: Kysely<DB>,
  row: Insertable<ShiftTemplates>,
): Promise<{ id: string }> {
  return db.insertInto('shiftTemplates').values(row).returning('id').executeTakeFirstOrThrow();
}

export async function updateTemplateRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<ShiftTemplates>,
): Promise<void> {
  await db.updateTable('shiftTemplates').set(row).where('id', '=', id).execute();
}

export async function isTemplateInRotation(db: Kysely<DB>, id: string): Promise<boolean> {
  const query = db
    .selectFrom('rotationTemplates')
    .select('rotationId')
    .where('templateId', '=', id);
  return (await query.executeTakeFirst()) !== undefined;
}

export async function deleteTemplateRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('shiftTemplates').where('id', '=', id).execute();
}

export async function replaceTemplateSkills(
  db: Kysely<DB>,
  templateId: string,
  requiredSkills: RequiredSkill[],
): Promise<void> {
  await db.deleteFrom('shiftTemplateSkills').where('templateId', '=', templateId).execute();
  if (requiredSkills.length === 0) return;
  await db
    .insertInto('shiftTemplateSkills')
    .values(
      requiredSkills.map((requirement, position) => ({ ...requirement, templateId, position })),
    )
    .execute();
}
