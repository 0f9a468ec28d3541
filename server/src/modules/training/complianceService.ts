import type { MemberContext } from '../../context.ts';
import type { Page } from '../../db/pagination.ts';
import { calculateRate } from '../../tables/aggregates.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { evaluateExpiry } from '../certifications/expiry.ts';
import {
  selectComplianceCounts,
  selectMatrixCells,
  selectMatrixMemberPage,
  selectMatrixMembers,
  selectPastMatrixMembers,
  type MatrixMember,
} from './complianceQueries.ts';
import type { ComplianceSummary, MatrixQuery, MatrixRow } from './complianceSchemas.ts';

async function addCells(
  { db }: MemberContext,
  members: MatrixMember[],
  date: CalendarDate,
): Promise<MatrixRow[]> {
  const rowsById = new Map<string, MatrixRow>(
    members.map(member => [member.id, { cells: [], ...member }]),
  );
  for (const { memberId, ...cell } of await selectMatrixCells(db, [...rowsById.keys()], date)) {
    const status = cell.certificationId ? evaluateExpiry(cell.expiresOn, date).status : 'missing';
    rowsById.get(memberId)?.cells.push({ status, ...cell });
  }
  return [...rowsById.values()];
}

export async function listMatrixRows(
  context: MemberContext,
  query: MatrixQuery,
): Promise<Page<MatrixRow>> {
  const today = getToday(context);
  const scope = { actor: context.actor, stationId: query.stationId };
  const page = await selectMatrixMemberPage(context.db, scope, today, query);
  return { ...page, items: await addCells(context, page.items, today) };
}

/** The whole matrix, with the members and the certifications of `date`. */
export async function findMatrixRows(
  context: MemberContext,
  { stationId, date }: { stationId?: string; date: CalendarDate },
): Promise<MatrixRow[]> {
  const { db, actor, department } = context;
  const scope = { actor, stationId };
  const { end } = resolveDateRange(date, date, department.timeZone);
  const members =
    date < getToday(context)
      ? await selectPastMatrixMembers(db, scope, date, end)
      : await selectMatrixMembers(db, scope, date);
  return addCells(context, members, date);
}

export async function getComplianceSummary(
  context: MemberContext,
  { stationId }: { stationId?: string },
): Promise<ComplianceSummary> {
  const { db, actor } = context;
  const counts = await selectComplianceCounts(db, { actor, stationId }, getToday(context));
  return { ...counts, complianceRate: calculateRate(counts.compliantCount, counts.memberCount) };
}
