import type { MemberContext } from '../../context.ts';
import { disablePlanReuse } from '../../db/preparedStatements.ts';
import type { Language } from '../../db/schema.generated.ts';
import { ApiError, assertPermitted } from '../../http/errors.ts';
import { addMonths, type CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import { assertCanManageStation } from '../auth/permissions.ts';
import { getStation, listStations } from '../stations/service.ts';
import { buildComplianceReport } from './complianceReport.ts';
import { buildHoursReport } from './hoursReport.ts';
import { buildMaintenanceReport } from './maintenanceReport.ts';
import { buildPpeReport } from './ppeReport.ts';
import { buildPreventionReport } from './preventionReport.ts';
import { createTranslate, type ReportRequest } from './request.ts';
import type { Report, ReportContent, ReportKind, ReportQuery } from './schemas.ts';
import { sortReportRows } from './sortReportRows.ts';
import { buildTrainingReport } from './trainingReport.ts';

const MAX_PERIOD_MONTHS = 120;

const REPORT_BUILDERS: Record<
  ReportKind,
  (context: MemberContext, request: ReportRequest) => Promise<ReportContent>
> = {
  compliance: buildComplianceReport,
  hours: buildHoursReport,
  maintenance: buildMaintenanceReport,
  training: buildTrainingReport,
  ppe: buildPpeReport,
  prevention: buildPreventionReport,
};

function buildFileName(title: string, from: CalendarDate, to: CalendarDate): string {
  const words =
    title
      .normalize('NFD')
      .replaceAll(/\p{Mark}/gu, '')
      .toLowerCase()
      .match(/\w+/g) ?? [];
  return [...words, from, to].join('-');
}

/** An officer's reports on members cover only the stations that they manage. */
async function describeScope(
  context: MemberContext,
  kind: ReportKind,
  { stationId, translate }: ReportRequest,
): Promise<string> {
  const { actor } = context;
  const isRestricted =
    actor.role === 'officer' && ['compliance', 'hours', 'training', 'ppe'].includes(kind);
  if (stationId) {
    const station = await getStation(context, stationId);
    if (isRestricted) assertCanManageStation(actor, stationId);
    return station.name;
  }
  if (!isRestricted) return translate('Toutes les casernes', 'All stations');
  const stations = await listStations(context);
  return stations
    .filter(({ id }) => actor.stationIds.includes(id))
    .map(({ name }) => name)
    .join(', ');
}

export async function getReport(
  context: MemberContext,
  kind: ReportKind,
  query: ReportQuery & { language: Language },
): Promise<Report> {
  assertPermitted(
    context.actor.role !== 'prevention' || kind === 'prevention',
    `Role prevention cannot read the ${kind} report`,
  );
  const { to = getToday(context), from = `${to.slice(0, 7)}-01` } = query;
  if (from > to || to >= addMonths(from, MAX_PERIOD_MONTHS)) {
    throw new ApiError(
      400,
      'invalid_request',
      `to (${to}) must be within the ${MAX_PERIOD_MONTHS} months that start on from (${from})`,
    );
  }

  await disablePlanReuse(context.db);
  const request = { ...query, from, to, translate: createTranslate(query.language) };
  const scopeName = await describeScope(context, kind, request);
  const report = { kind, from, to, scopeName, ...(await REPORT_BUILDERS[kind](context, request)) };
  return {
    ...report,
    chart: report.chart?.bars.some(bar => bar.values.some(Boolean)) ? report.chart : undefined,
    rows: sortReportRows(report),
    fileName: buildFileName(report.title, report.from, report.to),
  };
}
