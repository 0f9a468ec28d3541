import { ApiError } from '../../http/errors.ts';
import { addMonths, type CalendarDate } from '../../time/calendarDate.ts';
import type { CertifiedCourse } from './editQueries.ts';
import type { NewCertification } from './schemas.ts';

export function getDefaultExpiry(
  issuedOn: CalendarDate,
  course?: CertifiedCourse,
): CalendarDate | null {
  return course?.validityMonths ? addMonths(issuedOn, course.validityMonths) : null;
}

/** Checks the dates, and applies the name and validity of `course`. */
export function resolveCertification(
  { memberId, name, issuedOn, expiresOn, documentKey }: NewCertification,
  course: CertifiedCourse | undefined,
  today: CalendarDate,
): NewCertification & { courseId: string | null } {
  if (issuedOn > today) {
    throw new ApiError(
      400,
      'certification_issued_in_future',
      `issuedOn ${issuedOn} is after today`,
    );
  }
  if (expiresOn && expiresOn < issuedOn) {
    throw new ApiError(
      400,
      'certification_expires_before_issue',
      `expiresOn ${expiresOn} is before issuedOn ${issuedOn}`,
    );
  }
  return {
    memberId,
    issuedOn,
    documentKey,
    courseId: course?.id ?? null,
    name: course?.name ?? name,
    expiresOn: expiresOn ?? getDefaultExpiry(issuedOn, course),
  };
}
