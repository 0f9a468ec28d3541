import { sql, type Insertable, type Kysely, type Selectable, type Updateable } from 'kysely';
import type { Actor } from '../../context.ts';
import { isInMemberScope } from '../../db/memberScope.ts';
import type { DB, Imports } from '../../db/schema.generated.ts';
import type { FieldValues } from './entities/definition.ts';
import type { ImportResult, ImportSettings } from './schemas.ts';
import type { InsertBatch } from './tasks/insertBatches.ts';

type JsonColumns = { settings: ImportSettings; result: ImportResult | null };
export type ImportRow = Omit<Selectable<Imports>, keyof JsonColumns> & JsonColumns;

const PREVENTION_COLUMNS = [
  'address',
  'stationId',
  'lat',
  'lng',
  'lastInspection',
  'inspectionIntervalMonths',
  'archived',
] as const;

export function insertImport(db: Kysely<DB>, row: Insertable<Imports>): Promise<ImportRow> {
  return db
    .insertInto('imports')
    .values(row)
    .returningAll()
    .$narrowType<JsonColumns>()
    .executeTakeFirstOrThrow();
}

export function selectImport(
  db: Kysely<DB>,
  id: string,
  authorId: string,
): Promise<ImportRow | undefined> {
  return db
    .selectFrom('imports')
    .selectAll()
    .where('id', '=', id)
    .where('authorId', '=', authorId)
    .$narrowType<JsonColumns>()
    .executeTakeFirst();
}

export async function updateImportRow(
  db: Kysely<DB>,
  id: string,
  row: Updateable<Imports>,
): Promise<void> {
  await db.updateTable('imports').set(row).where('id', '=', id).execute();
}

export async function deleteImportRow(db: Kysely<DB>, id: string): Promise<void> {
  await db.deleteFrom('imports').where('id', '=', id).execute();
}

/** Held until the transaction ends. */
export async function lockDepartmentImports(db: Kysely<DB>): Promise<void> {
  await sql`
    SELECT pg_advisory_xact_lock(hashtextextended('imports:' || current_department_id(), 0))
  `.execute(db);
}

export async function insertBatch(db: Kysely<DB>, batch: InsertBatch): Promise<void> {
  const table = sql.table(batch.table);
  const columns = sql.join(batch.columns.map(column => sql.ref(column)));
  await sql`
    INSERT INTO ${table} (${columns})
    SELECT ${columns} FROM json_populate_recordset(NULL::${table}, ${batch.rowsJson})
  `.execute(db);
}

export function selectBuildingRecords(db: Kysely<DB>): Promise<FieldValues[]> {
  return db
    .selectFrom('buildings')
    .select(PREVENTION_COLUMNS)
    .select(['municipality', 'name', 'riskLevel', 'use', 'ownerName', 'ownerAddress', 'notes'])
    .orderBy('sortKey')
    .orderBy('name')
    .execute();
}

export function selectBuildingIdentities(db: Kysely<DB>): Promise<FieldValues[]> {
  return db
    .selectFrom('buildings')
    .select(['address', 'municipality', 'name'])
    .orderBy('id')
    .execute();
}

export function selectWaterPointRecords(db: Kysely<DB>): Promise<FieldValues[]> {
  return db
    .selectFrom('waterPoints')
    .select(PREVENTION_COLUMNS)
    .select(['number', 'kind', 'status', 'flowLpm', 'volumeLitres', 'accessNotes'])
    .orderBy('number')
    .execute();
}

export function selectCertificationRecords(db: Kysely<DB>, actor: Actor): Promise<FieldValues[]> {
  return db
    .selectFrom('certifications')
    .innerJoin('members', 'members.id', 'certifications.memberId')
    .select(['memberId', 'name', 'issuedOn', 'expiresOn', sql`NOT members.active`.as('archived')])
    .where(isInMemberScope({ actor }))
    .orderBy('members.searchText')
    .orderBy('name')
    .orderBy('issuedOn')
    .execute();
}
