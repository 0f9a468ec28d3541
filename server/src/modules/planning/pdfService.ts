import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../http/errors.ts';
import type { FileResponse } from '../../http/route.ts';
import { PDF_COLORS, PDF_CONTENT_TYPE } from '../../pdf/document.ts';
import { buildFramedDocument } from '../../pdf/pageFrame.ts';
import { renderPdf } from '../../pdf/renderPdf.ts';
import { groupBy } from '../../tables/aggregates.ts';
import { addDays, addMonths, getWeekStart, type CalendarDate } from '../../time/calendarDate.ts';
import { formatMonth, formatTime, formatWeekday } from '../../time/formatting.ts';
import { toCalendarDate, toLocalDateTime } from '../../time/zonedTime.ts';
import { listShifts } from '../shifts/readService.ts';
import type { ShiftSummary } from '../shifts/schemas.ts';
import { getStation } from '../stations/service.ts';
import { buildMonthGrid, type Paragraph } from './monthGrid.ts';
import type { MonthPdfQuery } from './schemas.ts';

const MAX_SHIFT_COUNT = 1000;

const MESSAGES = {
  fr: { title: 'Horaire', onCall: 'Garde externe', draft: 'Brouillon', vacant: 'À combler :' },
  en: { title: 'Schedule', onCall: 'On call', draft: 'Draft', vacant: 'Vacant:' },
};

/** `M. Gagnon` */
function abbreviateName(name: string): string {
  return name.replace(/^(.)\S*\s+/u, '$1. ');
}

function describeShift({ actor, department }: MemberContext, shift: ShiftSummary): Paragraph[] {
  const messages = MESSAGES[actor.language];
  const times = [shift.start, shift.end]
    .map(instant => formatTime(toLocalDateTime(instant, department.timeZone), actor.language))
    .join('–');
  const heading = [times];
  if (shift.type === 'on_call') heading.push(messages.onCall);
  if (shift.teamName) heading.push(shift.teamName);
  if (shift.status === 'planned') heading.push(messages.draft);
  const vacancyCount = shift.slotCount - shift.filledCount;

  return [
    { phrases: heading, bold: true },
    { phrases: shift.crew.map(({ displayName }) => abbreviateName(displayName)) },
    {
      phrases: vacancyCount > 0 ? [`${messages.vacant} ${vacancyCount}`] : [],
      color: PDF_COLORS.warning,
    },
  ];
}

function listWeekDates(weekStart: CalendarDate): CalendarDate[] {
  return Array.from({ length: 7 }, (_, index) => addDays(weekStart, index));
}

export async function createMonthPdf(
  context: MemberContext,
  { stationId, date }: MonthPdfQuery,
): Promise<FileResponse> {
  const { language } = context.actor;
  const { timeZone, weekStartDay } = context.department;
  const station = await getStation(context, stationId);
  const month = date.slice(0, 7);
  const from = `${month}-01`;
  const to = addDays(addMonths(from, 1), -1);
  const page = await listShifts(context, { stationId, from, to, limit: MAX_SHIFT_COUNT });
  if (page.nextCursor !== null) {
    throw new ApiError(400, 'too_many_slots', `${month} has more than ${MAX_SHIFT_COUNT} shifts`);
  }
  const shiftsByDate = groupBy(
    page.items.filter(({ status }) => status !== 'cancelled'),
    ({ start }) => toCalendarDate(start, timeZone),
  );

  function describeDay(day: CalendarDate): Paragraph[] {
    if (!day.startsWith(month)) return [];
    return [
      { phrases: [String(Number(day.slice(8)))], bold: true, color: PDF_COLORS.primary },
      ...(shiftsByDate.get(day) ?? []).flatMap(shift => describeShift(context, shift)),
    ];
  }

  const gridStart = getWeekStart(from, weekStartDay);
  const weeks: Paragraph[][][] = [];
  for (let weekStart = gridStart; weekStart <= to; weekStart = addDays(weekStart, 7)) {
    weeks.push(listWeekDates(weekStart).map(describeDay));
  }
  const weekdayNames = listWeekDates(gridStart).map(day => formatWeekday(day, language));
  const { title } = MESSAGES[language];
  const document = buildFramedDocument(context, {
    language,
    title: `${title} · ${formatMonth(from, language)}`,
    subtitle: station.name,
    orientation: 'landscape',
    content: [buildMonthGrid(weekdayNames, weeks)],
  });
  return {
    contentType: PDF_CONTENT_TYPE,
    fileName: `${title.toLowerCase()}-${month}.pdf`,
    createContent: () => renderPdf(document),
  };
}
