import { ApiError } from '../../../http/errors.ts';
import type { AnalysisRequest } from '../analysis/analyzeFile.ts';
import type { ImportResult } from '../schemas.ts';
import { getAnalysis } from './analysisCache.ts';
import { buildBatches, type InsertBatch } from './insertBatches.ts';

export async function planCommit(
  request: AnalysisRequest,
): Promise<{ result: ImportResult; batches: InsertBatch[] }> {
  const { questions, newRecords, duplicateRowCount, rejectedRowCount } = await getAnalysis(request);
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
