import type { DepartmentContext } from '../../context.ts';
import { countDaysBetween } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import { createAlerts } from '../alerts/service.ts';
import { listManagerIds } from '../members/service.ts';
import { OVERDUE_ALERT, REMINDER_ALERT, type DeadlineAlertKind } from './alertKinds.ts';
import { selectDeadlines, type DeadlineRecord } from './queries.ts';

/** Days before the due date. */
const REMINDER_DAY_COUNTS = [3, 0];

function listUnansweredIds({ respondents }: DeadlineRecord): string[] {
  return respondents.filter(({ answer }) => answer === 'none').map(({ id }) => id);
}

/** Each member gets at most one alert of `kind` a day. */
export function alertUnansweredMembers(
  context: DepartmentContext,
  kind: DeadlineAlertKind,
  deadline: DeadlineRecord,
): Promise<void> {
  return createAlerts(context, kind, {
    memberIds: listUnansweredIds(deadline),
    refId: deadline.id,
    parameters: deadline,
    deduplicationKey: getToday(context),
  });
}

export function sendReminders(context: DepartmentContext, deadline: DeadlineRecord): Promise<void> {
  return alertUnansweredMembers(context, REMINDER_ALERT, deadline);
}

async function reportMissingAnswers(
  context: DepartmentContext,
  deadline: DeadlineRecord,
): Promise<void> {
  const unansweredCount = listUnansweredIds(deadline).length;
  if (unansweredCount === 0) return;
  await createAlerts(context, OVERDUE_ALERT, {
    memberIds: await listManagerIds(context, [deadline.stationId]),
    refId: deadline.id,
    parameters: { ...deadline, unansweredCount },
    deduplicationKey: deadline.dueOn,
  });
}

export async function checkDeadlines(context: DepartmentContext): Promise<void> {
  const today = getToday(context);
  for (const deadline of await selectDeadlines(context.db, { minEndsOn: today })) {
    const remainingDayCount = countDaysBetween(today, deadline.dueOn);
    if (REMINDER_DAY_COUNTS.includes(remainingDayCount)) await sendReminders(context, deadline);
    if (remainingDayCount < 0) await reportMissingAnswers(context, deadline);
  }
}
