import { randomUUID } from 'node:crypto';
import type { DepartmentContext, MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { ApiError, assertPermitted, requireFound } from '../../http/errors.ts';
import { resolveEditedAt, type WriteResult } from '../../http/queuedWrite.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import { assertCanViewPrivateRecords, canManageMember } from '../auth/permissions.ts';
import { applyTrainingRecords } from '../certifications/editService.ts';
import { getMember, getMembers } from '../members/service.ts';
import { getCourse } from './courseService.ts';
import {
  selectRecordPage,
  selectRecordsInPeriod,
  selectSheetRecords,
  selectTrainingHours,
  updateRecordAsDeleted,
  upsertRecords,
} from './recordQueries.ts';
import type {
  AttendanceInput,
  AttendanceSheet,
  NewTrainingRecord,
  RecordListQuery,
  TrainingRecord,
} from './recordSchemas.ts';

async function assertCanRecordTraining(context: MemberContext, ids: string[]): Promise<void> {
  for (const member of await getMembers(context, ids)) {
    assertPermitted(
      canManageMember(context.actor, member),
      `Member ${context.actor.id} cannot record the training of member ${member.id}`,
    );
  }
}

export async function listTrainingRecords(
  context: MemberContext,
  query: RecordListQuery,
): Promise<Page<TrainingRecord>> {
  const { db, actor } = context;
  if (query.memberId) assertCanViewPrivateRecords(actor, await getMember(context, query.memberId));
  return selectRecordPage(db, { actor }, query);
}

export function findTrainingRecords(
  { db, actor }: MemberContext,
  { stationId, ...period }: { from: CalendarDate; to: CalendarDate; stationId?: string },
): Promise<TrainingRecord[]> {
  return selectRecordsInPeriod(db, { actor, stationId }, period);
}

/** Checks no permission. */
export function getTrainingHours(
  { db }: DepartmentContext,
  memberId: string,
  period: { from: CalendarDate; to: CalendarDate },
): Promise<number> {
  return selectTrainingHours(db, memberId, period);
}

/**
 * The last write wins for each member separately, so that officers of different stations can fill
 * in the same sheet offline. `applied` is false if the write lost for any member.
 */
export async function saveAttendanceSheet(
  context: MemberContext,
  sheetId: string,
  { memberIds, absentMemberIds = [], editedAt, ...completion }: AttendanceInput,
): Promise<WriteResult<AttendanceSheet>> {
  const { db, actor } = context;
  // Sorted, so that concurrent writes lock the rows in the same order.
  const listedIds = [...new Set([...memberIds, ...absentMemberIds])].sort();
  if (listedIds.length === 0) {
    throw new ApiError(400, 'invalid_request', 'memberIds and absentMemberIds are both empty');
  }
  if (completion.completedOn > getToday(context)) {
    throw new ApiError(
      400,
      'training_in_future',
      `completedOn ${completion.completedOn} is after today`,
    );
  }
  await assertCanRecordTraining(context, listedIds);
  const course = await getCourse(context, completion.courseId);

  const shared = { ...completion, sheetId, editedAt: resolveEditedAt(context, editedAt) };
  const writtenRecords = await upsertRecords(
    db,
    listedIds.map(memberId => ({ ...shared, memberId, deleted: !memberIds.includes(memberId) })),
  );
  await applyTrainingRecords(context, course, writtenRecords);
  return {
    entity: { id: sheetId, records: await selectSheetRecords(db, { actor }, sheetId) },
    applied: writtenRecords.length === listedIds.length,
  };
}

export async function createTrainingRecord(
  context: MemberContext,
  { memberId, ...completion }: NewTrainingRecord,
): Promise<TrainingRecord> {
  const { entity } = await saveAttendanceSheet(context, randomUUID(), {
    ...completion,
    memberIds: [memberId],
  });
  return requireFound(entity.records[0], 'attendance sheet', entity.id);
}

/** Also withdraws the certification that the record issued. */
export async function deleteTrainingRecord(context: MemberContext, id: string): Promise<void> {
  const record = requireFound(
    await updateRecordAsDeleted(context.db, id, context.now),
    'training record',
    id,
  );
  await assertCanRecordTraining(context, [record.memberId]);
  await applyTrainingRecords(context, await getCourse(context, record.courseId), [record]);
}
