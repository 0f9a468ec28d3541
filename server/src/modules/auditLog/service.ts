import type { MemberContext } from '../../context.ts';
import { selectDepartmentColumns } from '../../db/catalog.ts';
import type { Page } from '../../db/pagination.ts';
import type { Language } from '../../db/schema.generated.ts';
import { groupBy } from '../../tables/aggregates.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { describeEvent, WORDINGS } from './describeEvent.ts';
import { selectEvents, selectRecordNames } from './queries.ts';
import type { AuditEvent, AuditQuery, AuditRecordType } from './schemas.ts';

const UUID = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;

export async function listAuditEvents(
  { db, actor, department: { timeZone } }: MemberContext,
  { from, to, language = actor.language, ...filter }: AuditQuery,
): Promise<Page<AuditEvent>> {
  const records = await selectEvents(db, {
    ...filter,
    start: from ? resolveDateRange(from, from, timeZone).start : undefined,
    end: to ? resolveDateRange(to, to, timeZone).end : undefined,
    limit: filter.limit + 1,
  });
  const columns = await selectDepartmentColumns(
    db,
    records.map(record => record.entityType),
  );
  const names = await selectRecordNames(db, [...new Set(JSON.stringify(records).match(UUID))]);

  const columnsByTable = groupBy(columns, column => column.tableName);
  const context = { language, timeZone, namesByKey: new Map(names.map(name => [name.key, name])) };
  const items = records
    .slice(0, filter.limit)
    .map(record => describeEvent(record, columnsByTable.get(record.entityType) ?? [], context));
  const lastItem = items.at(-1);
  return { items, nextCursor: lastItem && records.length > filter.limit ? lastItem.id : null };
}

export function listRecordTypes(language: Language): AuditRecordType[] {
  return Object.entries(WORDINGS[language].records)
    .map(([value, [label]]) => ({ value, label }))
    .sort((first, second) => first.label.localeCompare(second.label, language));
}
