import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError, assertPermitted } from '../../http/errors.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import { canManageMember } from '../auth/permissions.ts';
import { attachMedia } from '../media/attachmentService.ts';
import { getMember } from '../members/service.ts';
import { enqueueRematch } from '../replacements/jobTypes.ts';
import { resolveExpiryAlerts, resolveOutdatedAlerts } from './alertService.ts';
import {
  deleteCertificationRows,
  insertCertification,
  selectCourseByName,
  updateCertificationRow,
  updateCourseCertifications,
  upsertRecordCertifications,
  type CertifiedCourse,
} from './editQueries.ts';
import { getDefaultExpiry, resolveCertification } from './rules.ts';
import type { CertificationChanges, CertificationDetail, NewCertification } from './schemas.ts';
import { getCertification } from './service.ts';

async function assertCanCertify(context: MemberContext, memberId: string): Promise<void> {
  assertPermitted(
    canManageMember(context.actor, await getMember(context, memberId)),
    `Member ${context.actor.id} cannot edit the certifications of member ${memberId}`,
  );
}

function assertNotIssuedByRecord({ id, trainingRecordId }: CertificationDetail): void {
  if (trainingRecordId) {
    throw new ApiError(
      409,
      'certification_issued_by_training',
      `Certification ${id} follows training record ${trainingRecordId}`,
    );
  }
}

async function buildCertificationRow(
  context: MemberContext,
  input: NewCertification,
): Promise<NewCertification & { courseId: string | null }> {
  await assertCanCertify(context, input.memberId);
  const course = await selectCourseByName(context.db, input.name);
  return resolveCertification(input, course, getToday(context));
}

async function propagateChanges(context: DepartmentContext, memberIds: string[]): Promise<void> {
  await resolveOutdatedAlerts(context, memberIds);
  await enqueueRematch(context);
}

async function finishSave(context: MemberContext, id: string): Promise<CertificationDetail> {
  const certification = await getCertification(context, id);
  const { memberId, documentKey } = certification;
  await attachMedia(context, {
    recordType: 'certification',
    recordId: id,
    keys: documentKey ? [documentKey] : [],
    readers: { memberId },
  });
  await propagateChanges(context, [memberId]);
  return certification;
}

async function removeCertifications(
  context: MemberContext,
  column: 'id' | 'trainingRecordId',
  values: string[],
): Promise<void> {
  for (const { id } of await deleteCertificationRows(context.db, column, values)) {
    await attachMedia(context, { recordType: 'certification', recordId: id, keys: [] });
    await resolveExpiryAlerts(context, id);
    await enqueueRematch(context);
  }
}

/** A certification with the name of an earlier one renews it. */
export async function createCertification(
  context: MemberContext,
  input: NewCertification,
): Promise<CertificationDetail> {
  const { id } = await insertCertification(context.db, await buildCertificationRow(context, input));
  return finishSave(context, id);
}

export async function updateCertification(
  context: MemberContext,
  id: string,
  changes: CertificationChanges,
): Promise<CertificationDetail> {
  const certification = await getCertification(context, id);
  const row = await buildCertificationRow(context, { ...certification, ...changes });
  if (row.name !== certification.name || row.issuedOn !== certification.issuedOn) {
    assertNotIssuedByRecord(certification);
  }
  await updateCertificationRow(context.db, id, row);
  return finishSave(context, id);
}

export async function deleteCertification(context: MemberContext, id: string): Promise<void> {
  const certification = await getCertification(context, id);
  await assertCanCertify(context, certification.memberId);
  assertNotIssuedByRecord(certification);
  await removeCertifications(context, 'id', [id]);
}

/** Issues a certification for each of `records`, and withdraws those of the deleted ones. */
export async function applyTrainingRecords(
  context: MemberContext,
  course: CertifiedCourse,
  records: { id: string; memberId: string; completedOn: CalendarDate; deleted: boolean }[],
): Promise<void> {
  const deletedIds = records.filter(record => record.deleted).map(record => record.id);
  await removeCertifications(context, 'trainingRecordId', deletedIds);

  const rows = records
    .filter(record => !record.deleted)
    .map(({ id, memberId, completedOn }) => ({
      trainingRecordId: id,
      memberId,
      courseId: course.id,
      name: course.name,
      issuedOn: completedOn,
      expiresOn: getDefaultExpiry(completedOn, course),
    }));
  if (rows.length === 0) return;
  await upsertRecordCertifications(context.db, rows);
  await propagateChanges(
    context,
    rows.map(row => row.memberId),
  );
}

/**
 * Links the certifications that have the name of `course`, and applies its name and validity.
 * An expiry date that does not follow from `previousValidityMonths` was entered by hand, and is kept.
 */
export async function applyCourse(
  context: DepartmentContext,
  course: CertifiedCourse,
  previousValidityMonths: number | null,
): Promise<void> {
  const rows = await updateCourseCertifications(context.db, course, previousValidityMonths);
  await propagateChanges(
    context,
    rows.map(row => row.memberId),
  );
}
