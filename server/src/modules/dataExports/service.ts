import { sql } from 'kysely';
import type { Dependencies, MemberContext } from '../../context.ts';
import { selectDepartmentColumns } from '../../db/catalog.ts';
import { applyDepartmentScope } from '../../db/departmentScope.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rateLimit.ts';
import type { FileResponse } from '../../http/route.ts';
import { getToday } from '../../time/today.ts';
import { getMediaDirectory } from '../media/service.ts';
import { createArchiveStream, type AppendEntry } from './archive.ts';
import { selectRowBatches, selectUploadedFiles, type TableSelection } from './queries.ts';
import {
  buildOwnFileCondition,
  listDepartmentSelections,
  listMemberSelections,
} from './selections.ts';
import { generateTableCsv } from './tableCsv.ts';

const EXPORT_LIMIT: RateLimit = { name: 'data_export', maxRequestCount: 5, windowSeconds: 900 };

interface ArchiveContents {
  tables: TableSelection[];
  files: { key: string; fileName: string }[];
}

/** Reads every table from one snapshot. The request's own transaction has ended by then. */
function appendTables(
  { database }: Dependencies,
  { department, now }: MemberContext,
  tables: TableSelection[],
  appendEntry: AppendEntry,
): Promise<void> {
  return database.db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async db => {
      await applyDepartmentScope(db, { departmentId: department.id, now });
      for (const table of tables) {
        await appendEntry(
          { name: `tables/${table.tableName}.csv` },
          generateTableCsv(table.columnNames, selectRowBatches(db, table), department.timeZone),
        );
      }
    });
}

async function appendFiles(
  context: MemberContext,
  files: ArchiveContents['files'],
  appendEntry: AppendEntry,
): Promise<void> {
  for (const { key, fileName } of files) {
    const storagePath = `${getMediaDirectory(context, key)}/original`;
    const content = await context.services.mediaStorage.openFile(storagePath);
    const safeName = fileName.replace(/[^\p{L}\p{N} ._-]/gu, '_');
    // Photos and PDFs are already compressed.
    if (content) await appendEntry({ name: `media/${key}-${safeName}`, store: true }, content);
  }
}

function buildArchiveResponse(
  context: MemberContext,
  { tables, files }: ArchiveContents,
): FileResponse {
  return {
    contentType: 'application/zip',
    fileName: `tocsin-${getToday(context)}.zip`,
    createContent: async dependencies => {
      await consumeRateLimit(dependencies.database.db, EXPORT_LIMIT, context.actor.id);
      return createArchiveStream(async appendEntry => {
        await appendTables(dependencies, context, tables, appendEntry);
        await appendFiles(context, files, appendEntry);
      });
    },
  };
}

export async function exportDepartmentData(context: MemberContext): Promise<FileResponse> {
  const { db } = context;
  return buildArchiveResponse(context, {
    tables: listDepartmentSelections(await selectDepartmentColumns(db)),
    files: await selectUploadedFiles(db, sql`true`),
  });
}

export async function exportOwnData(context: MemberContext): Promise<FileResponse> {
  const { db, actor } = context;
  return buildArchiveResponse(context, {
    tables: listMemberSelections(await selectDepartmentColumns(db), actor.id),
    files: await selectUploadedFiles(db, buildOwnFileCondition(actor.id)),
  });
}
