import { i18n } from '../../i18n';
import type { Replacement } from '../../services/replacements';
import { countDaysBetween, toCalendarDate, type CalendarDate } from '../../utils/calendarDate';
import { formatDayAndMonth, formatShortWeekday, formatTime } from '../../utils/dateFormat';
import { joinWithAnd } from '../../utils/listFormat';
import { abbreviateFirstName } from '../../utils/text';

const EVENING_START = '17:00';

/** `ce soir`, `demain`. Undefined for any other day. */
export function formatRelativeDay(start: string, today: CalendarDate): string | undefined {
  const period = start.slice(11, 16) >= EVENING_START ? 'evening' : 'day';
  const dayCount = countDaysBetween(today, toCalendarDate(start));
  if (dayCount === 0) return i18n.t(`replacements.today.${period}`);
  return dayCount === 1 ? i18n.t(`replacements.tomorrow.${period}`) : undefined;
}

/** `17 h` today, `mar. 17 h` within a week, and `le 15 janvier` after that. */
export function formatDeadline(deadline: string, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, toCalendarDate(deadline));
  if (dayCount === 0) return formatTime(deadline);
  return dayCount < 7
    ? `${formatShortWeekday(deadline)} ${formatTime(deadline)}`
    : i18n.t('replacements.offer.deadlineDate', { date: formatDayAndMonth(deadline) });
}

/** `M. Gagnon, S. Roy et É. Côté` */
export function formatCrewNames(names: string[]): string {
  return joinWithAnd(names.map(name => abbreviateFirstName(name).replace(' ', '\u00a0')));
}

/** Who needs a replacement, and who gives it once the request is filled. */
export function formatParticipants(replacement: Replacement): string {
  const { status, assignmentId, requesterName, filledByName } = replacement;
  if (status !== 'filled') return assignmentId ? requesterName : i18n.t('replacements.vacantSlot');
  return i18n.t(assignmentId ? 'replacements.replaces' : 'replacements.fillsSlot', {
    filledByName,
    requesterName,
  });
}
