import { z } from 'zod';
import { i18n } from '../../i18n';
import type { NewReplacement } from '../../services/replacements';
import { addDays, parseWallClock, toCalendarDate } from '../../utils/calendarDate';
import { notesField, timeField } from '../../utils/validation';

export interface Period {
  start: string;
  end: string;
}

const TIME_STEP_MINUTES = 30;

const fieldsSchema = z.object({
  coverage: z.enum(['whole', 'partial']),
  startTime: timeField,
  endTime: timeField,
  preferredMemberId: z.string(),
  reason: notesField,
});

type RequestFormValues = z.input<typeof fieldsSchema>;

/** Gives each time its date inside `bounds`, which may cross midnight. */
function resolveTimes({ startTime, endTime }: RequestFormValues, bounds: Period): Period {
  const isAfterMidnight = startTime < bounds.start.slice(11, 16);
  const startDate = addDays(toCalendarDate(bounds.start), isAfterMidnight ? 1 : 0);
  const endDate = addDays(startDate, endTime <= startTime ? 1 : 0);
  return { start: `${startDate}T${startTime}`, end: `${endDate}T${endTime}` };
}

export function createRequestSchema(bounds: Period): z.ZodType<NewReplacement, RequestFormValues> {
  const boundsEnd = bounds.end.slice(0, 16);
  return fieldsSchema
    .superRefine((values, context) => {
      const { start, end } = resolveTimes(values, bounds);
      if (values.coverage === 'whole' || end <= boundsEnd) return;
      context.addIssue({
        code: 'custom',
        path: [start < boundsEnd ? 'endTime' : 'startTime'],
        message: i18n.t('replacements.form.outsideShift'),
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
  return {
    coverage: hasStarted ? 'partial' : 'whole',
    startTime: hasStarted
      ? wallClock.add(leadMinutes, 'minute').format('HH:mm')
      : start.slice(11, 16),
    endTime: end.slice(11, 16),
    preferredMemberId: '',
    reason: '',
  };
}
