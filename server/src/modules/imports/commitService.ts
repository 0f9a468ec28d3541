import type { MemberContext } from '../../context.ts';
import { resolveOutdatedAlerts } from '../certifications/alertService.ts';
import { inviteMembers } from '../members/invitationService.ts';
import { enqueueRematch } from '../replacements/jobTypes.ts';
import { runImportTask } from './importProcessClient.ts';
import { insertBatch, lockDepartmentImports, updateImportRow } from './queries.ts';
import type { ImportResult } from './schemas.ts';
import { buildAnalysisRequest, getImport } from './service.ts';
import { readImportFile, writeImportFile } from './storage.ts';

/** Checks the file again and creates its valid rows. A retry returns the first result. */
export async function commitImport(context: MemberContext, id: string): Promise<ImportResult> {
  // Two concurrent commits of one file would each find its rows new.
  await lockDepartmentImports(context.db);
  const row = await getImport(context, id);
  if (row.result) return row.result;

  const request = await buildAnalysisRequest(context, row);
  const { result, batches } = await runImportTask('planCommit', request);
  for (const [index, batch] of batches.entries()) {
    await insertBatch(context.db, batch);
    const progress = (index + 1) / batches.length;
    await writeImportFile(context, id, 'progress', Buffer.from(String(progress)));
  }

  if (row.entityType === 'certification') {
    await resolveOutdatedAlerts(context, [...request.references.membersById.keys()]);
  }
  if (row.entityType === 'certification' || row.entityType === 'member')
    await enqueueRematch(context);
  await updateImportRow(context.db, id, { result: JSON.stringify(result) });
  return result;
}

export async function getImportProgress(
  context: MemberContext,
  id: string,
): Promise<{ progress: number }> {
  await getImport(context, id);
  const content = await readImportFile(context, id, 'progress');
  return { progress: Number(content?.toString() ?? 0) };
}

export async function inviteImportedMembers(context: MemberContext, id: string): Promise<void> {
  const { result } = await getImport(context, id);
  await inviteMembers(context, result?.invitableMemberIds ?? []);
}
