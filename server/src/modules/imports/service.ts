import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { DAY_MS } from '../../time/duration.ts';
import type { AnalysisRequest } from './analysis/analyzeFile.ts';
import { runImportTask } from './importProcessClient.ts';
import { assertCanImport } from './permissions.ts';
import {
  deleteImportRow,
  insertImport,
  selectImport,
  updateImportRow,
  type ImportRow,
} from './queries.ts';
import { loadExistingRecords, loadReferences } from './recordService.ts';
import { fileNameSchema, type Import, type ImportSettings, type NewImport } from './schemas.ts';
import { deleteImportFiles, readImportFile, writeImportFile } from './storage.ts';

const RETENTION_MS = DAY_MS;

export const DELETE_IMPORT_JOB = defineJobType('delete_import', idParamsSchema);

/** An import is visible to its author only. */
export async function getImport({ db, actor }: MemberContext, id: string): Promise<ImportRow> {
  const row = requireFound(await selectImport(db, id, actor.id), 'import', id);
  assertCanImport(actor, row.entityType);
  return row;
}

/** Pairs the file with the department's current records. `content` defaults to the stored file. */
export async function buildAnalysisRequest(
  context: MemberContext,
  { id, entityType, language, settings }: ImportRow,
  content?: Buffer,
): Promise<AnalysisRequest> {
  return {
    entityType,
    settings,
    content:
      content ?? requireFound(await readImportFile(context, id, 'source'), 'import file', id),
    references: await loadReferences(context, language),
    existingRecords: await loadExistingRecords(context, entityType),
  };
}

async function previewImport(
  context: MemberContext,
  row: ImportRow,
  content?: Buffer,
): Promise<Import> {
  const request = await buildAnalysisRequest(context, row, content);
  return { ...row, ...(await runImportTask('buildPreview', request)) };
}

export async function createImport(
  context: MemberContext,
  { entityType, fileName, language = context.actor.language }: NewImport,
  file: { originalname: string; buffer: Buffer } | undefined,
): Promise<Import> {
  assertCanImport(context.actor, entityType);
  if (!file) throw new ApiError(400, 'invalid_request', 'The request has no file part');
  const row = await insertImport(context.db, {
    authorId: context.actor.id,
    entityType,
    language,
    fileName: fileName ?? fileNameSchema.catch('').parse(file.originalname),
  });
  const preview = await previewImport(context, row, file.buffer);
  const runAt = new Date(context.now.getTime() + RETENTION_MS);
  await enqueueJob(context, DELETE_IMPORT_JOB, { id: row.id }, { runAt });
  await writeImportFile(context, row.id, 'source', file.buffer);
  return preview;
}

/** Another sheet or header has other columns, so it discards the mapping and the answers. */
function mergeSettings(stored: ImportSettings, changes: ImportSettings): ImportSettings {
  const hasNewColumns = changes.sheetIndex !== undefined || changes.hasHeader !== undefined;
  const { mapping = [], answers = {} } = hasNewColumns ? {} : stored;
  const mappingByKey = new Map(mapping.map(change => [change.key, change]));
  for (const change of changes.mapping ?? []) {
    mappingByKey.set(change.key, { ...mappingByKey.get(change.key), ...change });
  }
  return {
    ...stored,
    ...changes,
    mapping: [...mappingByKey.values()],
    answers: { ...answers, ...changes.answers },
  };
}

export async function updateImport(
  context: MemberContext,
  id: string,
  changes: ImportSettings,
): Promise<Import> {
  const row = await getImport(context, id);
  if (row.result) throw new ApiError(409, 'import_committed', `Import ${id} is already committed`);
  const settings = mergeSettings(row.settings, changes);
  await updateImportRow(context.db, id, { settings: JSON.stringify(settings) });
  return previewImport(context, { ...row, settings });
}

export async function deleteImport(
  context: DepartmentContext,
  { id }: { id: string },
): Promise<void> {
  await deleteImportRow(context.db, id);
  await deleteImportFiles(context, id);
}
