import type { DB } from '../../../db/schema.generated.ts';
import { ApiError } from '../../../http/errors.ts';
import { analyzeFile, type AnalysisRequest } from '../analysis/analyzeFile.ts';
import type { TableRows } from '../entities/definition.ts';
import type { ImportResult } from '../schemas.ts';

const BATCH_ROW_COUNT = 1000;

/** Rows travel as JSON, so that the server process decodes one batch at a time. */
export interface InsertBatch {
  table: keyof DB;
  rowsJson: string;
}

function buildBatches(records: TableRows[]): InsertBatch[] {
  const batches: InsertBatch[] = [];
  for (const table of Object.keys(records[0] ?? {}) as (keyof DB)[]) {
    const rows = records.flatMap((record): object[] => record[table] ?? []);
    for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
      batches.push({ table, rowsJson: JSON.stringify(rows.slice(start, start + BATCH_ROW_COUNT)) });
    }
  }
  return batches;
}

export async function planCommit(
  request: AnalysisRequest,
): Promise<{ result: ImportResult; batches: InsertBatch[] }> {
  const { questions, newRecords, duplicateRowCount, rejectedRowCount } = await analyzeFile(request);
  const openQuestion = questions.find(({ answer }) => answer === null);
  if (openQuestion) {
    throw new ApiError(409, 'import_answer_required', `answers.${openQuestion.key} is required`);
  }
  const records = newRecords.map(({ tableRows }) => tableRows);
  const invitableMemberIds = records
    .flatMap(({ members = [] }) => members)
    .flatMap(({ id, email }) => (id && email ? id : []));
  return {
    result: {
      createdRowCount: records.length,
      duplicateRowCount,
      rejectedRowCount,
      invitableMemberIds,
    },
    batches: buildBatches(records),
  };
}
