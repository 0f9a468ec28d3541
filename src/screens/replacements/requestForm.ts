import { z } from 'zod';
import { i18n } from '../../i18n';
import type { NewReplacement } from '../../services/replacements';
import { addDays, isMultiDay, parseWallClock, toCalendarDate } from '../../utils/calendarDate';
import { dateField, notesField, timeField } from '../../utils/validation';

export interface Period {
  start: string;
  end: string;
}

const TIME_STEP_MINUTES = 30;

const fieldsSchema = z.object({
  coverage: z.enum(['whole', 'partial']),
  startDate: dateField,
  endDate: dateField,
  startTime: timeField,
  endTime: timeField,
  preferredMemberId: z.string(),
  reason: notesField,
});

type RequestFormValues = z.input<typeof fieldsSchema>;

/** Only a multi-day period shows the dates. Otherwise they follow from `bounds`. */
function resolveTimes(values: RequestFormValues, bounds: Period): Period {
  const { startTime, endTime } = values;
  if (isMultiDay(bounds.start, bounds.end)) {
    return { start: `${values.startDate}T${startTime}`, end: `${values.endDate}T${endTime}` };
  }
  const isAfterMidnight = startTime < bounds.start.slice(11, 16);
  const startDate = addDays(toCalendarDate(bounds.start), isAfterMidnight ? 1 : 0);
  const endDate = addDays(startDate, endTime <= startTime ? 1 : 0);
  return { start: `${startDate}T${startTime}`, end: `${endDate}T${endTime}` };
}

export function createRequestSchema(bounds: Period): z.ZodType<NewReplacement, RequestFormValues> {
  const boundsStart = bounds.start.slice(0, 16);
  const boundsEnd = bounds.end.slice(0, 16);
  return fieldsSchema
    .superRefine((values, context) => {
      const { start, end } = resolveTimes(values, bounds);
      const isStartValid = boundsStart <= start && start < boundsEnd;
      const isEndValid = start < end && end <= boundsEnd;
      if (values.coverage === 'whole' || (isStartValid && isEndValid)) return;
      context.addIssue({
        code: 'custom',
        path: [isStartValid ? 'endTime' : 'startTime'],
        message: i18n.t(
          start < end ? 'replacements.form.outsideShift' : 'shifts.errors.shift_ends_before_start',
        ),
      });
    })
    .transform(values => ({
      reason: values.reason,
      preferredMemberId: values.preferredMemberId || undefined,
      ...(values.coverage === 'partial' && resolveTimes(values, bounds)),
    }));
}

/** A period that has started can only be replaced in part, by default 30 to 60 minutes from `now`. */
export function getInitialRequestValues({ start, end }: Period, now: string): RequestFormValues {
  const hasStarted = start.slice(0, 16) <= now;
  const wallClock = parseWallClock(now);
  const leadMinutes = 2 * TIME_STEP_MINUTES - (wallClock.minute() % TIME_STEP_MINUTES);
  const initialStart = hasStarted ? wallClock.add(leadMinutes, 'minute').format() : start;
  return {
    coverage: hasStarted ? 'partial' : 'whole',
    startDate: toCalendarDate(initialStart),
    startTime: initialStart.slice(11, 16),
    endDate: toCalendarDate(end),
    endTime: end.slice(11, 16),
    preferredMemberId: '',
    reason: '',
  };
}
