import type { MemberContext } from '../../context.ts';
import { CSV_CONTENT_TYPE } from '../../csv/writeCsv.ts';
import type { FileResponse } from '../../http/route.ts';
import { XLSX_CONTENT_TYPE } from '../../xlsx/workbook.ts';
import type { FieldValues } from './entities/definition.ts';
import { runImportTask } from './importProcessClient.ts';
import { ERROR_REPORT_NAMES, TABLE_NAMES } from './messages.ts';
import { assertCanImport } from './permissions.ts';
import { loadRecords, loadReferences } from './recordService.ts';
import type { EntityType, TableQuery } from './schemas.ts';
import { buildAnalysisRequest, getImport } from './service.ts';

type TableRequest = TableQuery & { entityType: EntityType };

async function buildTableFile(
  context: MemberContext,
  { entityType, format, language = context.actor.language }: TableRequest,
  records: FieldValues[],
): Promise<FileResponse> {
  const references = await loadReferences(context, language);
  return {
    contentType: format === 'csv' ? CSV_CONTENT_TYPE : XLSX_CONTENT_TYPE,
    fileName: `${TABLE_NAMES[entityType][language]}.${format}`,
    createContent: () =>
      runImportTask('writeTableFile', { entityType, format, records, references }),
  };
}

export function getTemplate(context: MemberContext, request: TableRequest): Promise<FileResponse> {
  assertCanImport(context.actor, request.entityType);
  return buildTableFile(context, request, []);
}

export async function exportTable(
  context: MemberContext,
  request: TableRequest,
): Promise<FileResponse> {
  assertCanImport(context.actor, request.entityType);
  const records = await loadRecords(context, request.entityType);
  return buildTableFile(
    context,
    request,
    records.filter(({ archived }) => !archived),
  );
}

export async function getErrorReport(context: MemberContext, id: string): Promise<FileResponse> {
  const row = await getImport(context, id);
  const request = await buildAnalysisRequest(context, row);
  return {
    contentType: CSV_CONTENT_TYPE,
    fileName: `${ERROR_REPORT_NAMES[row.language]}.csv`,
    createContent: () => runImportTask('writeErrorReport', request),
  };
}
