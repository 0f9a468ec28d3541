import { z } from 'zod';
import type { DepartmentContext, MemberContext } from '../../context.ts';
import { selectDepartmentColumns } from '../../db/catalog.ts';
import { ApiError } from '../../http/errors.ts';
import { idSchema } from '../../http/schemas.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import { countBy } from '../../tables/aggregates.ts';
import { getMediaDirectory } from '../media/service.ts';
import type { Member } from '../members/schemas.ts';
import { findMembers, getMember, lockMembers } from '../members/service.ts';
import {
  clearAuditFileNames,
  deleteFormerAccounts,
  overwriteAuditValues,
  replaceAuditText,
  selectMemberIdentifiers,
  selectPersonalMediaKeys,
} from './auditQueries.ts';
import {
  buildExemptPattern,
  buildIdentityPatterns,
  type IdentityPatterns,
} from './identityPattern.ts';
import { CLEARED_PROFILE, FREE_TEXT_COLUMNS, PRIVATE_VALUES } from './personalColumns.ts';
import {
  deletePersonalRows,
  deleteUnattachedMediaRows,
  markMemberAnonymized,
  overwriteMemberValues,
  replaceColumnText,
} from './queries.ts';

/** A job, so that no file is deleted unless the transaction commits. */
export const DELETE_MEDIA_FILES_JOB = defineJobType('delete_media_files', z.array(idSchema));

const PSEUDONYM_PREFIXES = { fr: 'Ancien membre', en: 'Former member' };
const REMOVED_NAME_TEXTS = { fr: '[nom retiré]', en: '[name removed]' };

export async function deleteMediaFiles(context: DepartmentContext, keys: string[]): Promise<void> {
  for (const key of keys) {
    await context.services.mediaStorage.deletePath(getMediaDirectory(context, key));
  }
}

async function deletePersonalRecords(context: DepartmentContext, memberId: string): Promise<void> {
  const { db } = context;
  const personalKeys = await selectPersonalMediaKeys(db, memberId);
  await deletePersonalRows(db, memberId);
  const deletedKeys = await deleteUnattachedMediaRows(db, memberId, personalKeys);
  await enqueueJob(context, DELETE_MEDIA_FILES_JOB, deletedKeys);
  await clearAuditFileNames(db, [...personalKeys, ...deletedKeys]);
}

async function overwritePrivateValues(
  { db }: DepartmentContext,
  memberId: string,
  pseudonym: string,
): Promise<void> {
  const profileValues = { ...CLEARED_PROFILE, display_name: pseudonym };
  const tables = [
    { tableName: 'members', memberColumn: 'id', values: profileValues },
    ...PRIVATE_VALUES,
  ];
  for (const table of tables) await overwriteMemberValues(db, memberId, table);
  // It finds the accounts in the audit events, so it runs before those are overwritten.
  await deleteFormerAccounts(db, memberId);
  for (const table of tables) await overwriteAuditValues(db, table, memberId);
}

async function replaceFreeText(
  { db }: DepartmentContext,
  patterns: IdentityPatterns,
  replacement: string,
): Promise<void> {
  const columns = (await selectDepartmentColumns(db)).filter(
    ({ columnName, typeName }) =>
      FREE_TEXT_COLUMNS.includes(columnName) && ['text', 'jsonb'].includes(typeName),
  );
  for (const column of columns) await replaceColumnText(db, column, patterns, replacement);
  // Last, because each update above adds an event that holds the previous text.
  await replaceAuditText(db, patterns, replacement);
}

/**
 * A name that a colleague also has stays in the records that refer to that colleague. Elsewhere it
 * may mean either of them, so it is removed without being attributed to `pseudonym`.
 */
async function replaceMentions(
  context: MemberContext,
  { id, identifiers, pseudonym }: { id: string; identifiers: string[]; pseudonym: string },
  colleagues: Member[],
): Promise<void> {
  const colleagueNames = colleagues.map(colleague => colleague.displayName);
  const uniqueIdentifiers = identifiers.filter(text => !colleagueNames.includes(text));
  const uniquePatterns = buildIdentityPatterns(uniqueIdentifiers, colleagueNames);
  if (uniquePatterns) await replaceFreeText(context, uniquePatterns, pseudonym);

  const homonyms = colleagues.filter(colleague => identifiers.includes(colleague.displayName));
  const sharedNames = homonyms.map(homonym => homonym.displayName);
  const sharedPatterns = buildIdentityPatterns(sharedNames, colleagueNames);
  if (!sharedPatterns) return;
  const homonymIds = homonyms.map(homonym => homonym.id);
  await replaceFreeText(
    context,
    { ...sharedPatterns, exemptPattern: buildExemptPattern(id, homonymIds) },
    REMOVED_NAME_TEXTS[context.actor.language],
  );
}

/** Irreversible. The member's row and id stay, so every total is unchanged. */
export async function anonymizeMember(context: MemberContext, id: string): Promise<Member> {
  const { db, actor } = context;
  await lockMembers(context, [id]);
  const member = await getMember(context, id);
  if (member.anonymized) return member;
  if (member.active) {
    throw new ApiError(409, 'member_still_active', `Member ${id} must be deactivated first`);
  }

  const colleagues = (await findMembers(context, {})).filter(other => other.id !== id);
  const anonymizedCount = countBy(colleagues, colleague => colleague.anonymized);
  const pseudonym = `${PSEUDONYM_PREFIXES[actor.language]} ${anonymizedCount + 1}`;
  const identifiers = await selectMemberIdentifiers(db, id);

  await markMemberAnonymized(db, id);
  await deletePersonalRecords(context, id);
  await overwritePrivateValues(context, id, pseudonym);
  await replaceMentions(context, { id, identifiers, pseudonym }, colleagues);
  return getMember(context, id);
}
