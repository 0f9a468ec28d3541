import type { DepartmentContext, MemberContext } from '../../context.ts';
import { SUMMARY_ROW_COUNT, type Page } from '../../db/pagination.ts';
import { requireFound } from '../../http/errors.ts';
import { addDays, type CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import {
  assertCanViewPrivateRecords,
  canManageMember,
  OFFICER_ROLES,
} from '../auth/permissions.ts';
import { getMember } from '../members/service.ts';
import { evaluateExpiry, EXPIRY_WARNING_DAYS } from './expiry.ts';
import {
  selectCertificationPage,
  selectCertifications,
  selectFirstCertifications,
  type CertificationRow,
} from './queries.ts';
import type {
  Certification,
  CertificationDetail,
  CertificationListQuery,
  ExpiringCertifications,
} from './schemas.ts';

function toCertification(row: CertificationRow, today: CalendarDate): Certification {
  return row.isCurrent
    ? { ...row, ...evaluateExpiry(row.expiresOn, today) }
    : { status: 'renewed', daysRemaining: null, alertThresholdDays: null, ...row };
}

export function buildRenewalFilter(context: DepartmentContext): {
  isCurrent: true;
  renewalDueBy: CalendarDate;
} {
  return { isCurrent: true, renewalDueBy: addDays(getToday(context), EXPIRY_WARNING_DAYS) };
}

/** The latest certification of each series, by expiry date. */
export async function listCertifications(
  context: MemberContext,
  { memberId, stationId, needsRenewal, ...pageQuery }: CertificationListQuery,
): Promise<Page<Certification>> {
  const { db, actor } = context;
  if (memberId) assertCanViewPrivateRecords(actor, await getMember(context, memberId));
  const page = await selectCertificationPage(
    db,
    {
      memberId,
      scope: { actor, stationId },
      isCurrent: true,
      ...(needsRenewal && buildRenewalFilter(context)),
    },
    pageQuery,
  );
  const today = getToday(context);
  return { ...page, items: page.items.map(row => toCertification(row, today)) };
}

export async function getExpiringCertifications(
  context: MemberContext,
  { stationId }: { stationId?: string },
): Promise<ExpiringCertifications> {
  const { db, actor } = context;
  // Other roles see only their own certifications, which no station filter should hide.
  const scope = OFFICER_ROLES.includes(actor.role) ? { actor, stationId } : { actor };
  const rows = await selectFirstCertifications(
    db,
    { scope, ...buildRenewalFilter(context) },
    SUMMARY_ROW_COUNT,
  );
  return {
    totalCount: rows[0]?.totalCount ?? 0,
    items: rows.map(row => toCertification(row, getToday(context))),
  };
}

export async function getCertification(
  context: MemberContext,
  id: string,
): Promise<CertificationDetail> {
  const row = requireFound(
    (await selectCertifications(context.db, { id }))[0],
    'certification',
    id,
  );
  const member = await getMember(context, row.memberId);
  assertCanViewPrivateRecords(context.actor, member);

  const today = getToday(context);
  const series = await selectCertifications(context.db, {
    memberId: member.id,
    seriesKey: row.seriesKey,
  });
  return {
    ...toCertification(row, today),
    canEdit: canManageMember(context.actor, member),
    history: series
      .toSorted((first, second) => first.issuedOn.localeCompare(second.issuedOn))
      .toReversed()
      .map(entry => toCertification(entry, today)),
  };
}
