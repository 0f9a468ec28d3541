import { sql, type RawBuilder } from 'kysely';
import type { CatalogColumn } from '../../db/catalog.ts';
import { groupBy } from '../../tables/aggregates.ts';
import type { TableSelection } from './queries.ts';

/** A column that makes its row part of that member's data. */
const OWNER_COLUMNS = ['member_id', 'requester_id', 'inspector_id', 'tester_id'];

/** They hold no personal data, and give names to the ids in a member's rows. */
const LOOKUP_TABLES = ['stations', 'ranks', 'skills', 'courses', 'activity_types'];

export function isSecretColumn(columnName: string): boolean {
  return /token|secret|hash/i.test(columnName);
}

/** Every table of the catalog, so that a new one is exported without being listed here. */
export function listDepartmentSelections(columns: CatalogColumn[]): TableSelection[] {
  const exportedColumns = columns.filter(({ columnName }) => !isSecretColumn(columnName));
  return [...groupBy(exportedColumns, column => column.tableName)].map(([tableName, group]) => ({
    tableName,
    columnNames: group.map(column => column.columnName),
    condition: sql`true`,
  }));
}

export function buildOwnFileCondition(memberId: string): RawBuilder<unknown> {
  return sql`key IN (
    SELECT key FROM media_attachments
    WHERE reader_member_id = ${memberId} OR (record_type = 'member' AND record_id = ${memberId})
  )`;
}

function buildMemberCondition(
  { tableName, columnNames }: TableSelection,
  memberId: string,
): RawBuilder<unknown> | undefined {
  if (LOOKUP_TABLES.includes(tableName)) return sql`true`;
  const conditionsByTable: Record<string, RawBuilder<unknown>> = {
    members: sql`id = ${memberId}`,
    audit_events: sql`entity_type = 'members' AND subject_id = ${memberId}`,
    media: buildOwnFileCondition(memberId),
    activities: sql`id IN (SELECT activity_id FROM activity_attendees WHERE member_id = ${memberId})`,
    // Drafts are for officers only.
    shifts: sql`status <> 'planned'
      AND id IN (SELECT shift_id FROM assignments WHERE member_id = ${memberId})`,
    assignments: sql`member_id = ${memberId}
      AND shift_id IN (SELECT id FROM shifts WHERE status <> 'planned')`,
  };
  const ownerColumn = OWNER_COLUMNS.find(name => columnNames.includes(name));
  const ownerCondition = ownerColumn ? sql`${sql.id(ownerColumn)} = ${memberId}` : undefined;
  return conditionsByTable[tableName] ?? ownerCondition;
}

export function listMemberSelections(columns: CatalogColumn[], memberId: string): TableSelection[] {
  return listDepartmentSelections(columns).flatMap(selection => {
    const condition = buildMemberCondition(selection, memberId);
    return condition ? [{ ...selection, condition }] : [];
  });
}
