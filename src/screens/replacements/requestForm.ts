import { z } from 'zod';
import { i18n } from '../../i18n';
import type { NewReplacement } from '../../services/replacements';
import { addDays, isMultiDay, parseWallClock, toCalendarDate } from '../../utils/calendarDate';
import { buildRange, hasStarted, toLocalRange, type LocalRange } from '../../utils/localRange';
import { toTimeRangeValues } from '../../utils/timeRangeForm';
import { notesField } from '../../utils/validation';

export const COVERAGES = ['whole', 'partial'] as const;
export const DEADLINE_KINDS = ['default', 'custom'] as const;
const TIME_STEP_MINUTES = 30;

// A hidden field must not block the submission, so dates and times are validated only while shown.
const fieldsSchema = z.object({
  coverage: z.enum(COVERAGES),
  startDate: z.string(),
  endDate: z.string(),
  startTime: z.string(),
  endTime: z.string(),
  deadlineKind: z.enum(DEADLINE_KINDS),
  deadlineDate: z.string(),
  deadlineTime: z.string(),
  preferredMemberId: z.string(),
  reason: notesField,
});

type RequestFormValues = z.input<typeof fieldsSchema>;

interface FieldError {
  field: keyof RequestFormValues;
  message: string;
}

/** Only multi-day `bounds` show the dates. Otherwise they follow from the times. */
function resolveRange(values: RequestFormValues, bounds: LocalRange): LocalRange {
  const { startDate, startTime } = values;
  if (values.coverage === 'whole') return bounds;
  if (isMultiDay(bounds.start, bounds.end)) {
    return buildRange(startDate, values);
  }
  const isAfterMidnight = startTime < bounds.start.slice(11);
  return buildRange(addDays(toCalendarDate(bounds.start), isAfterMidnight ? 1 : 0), values);
}

function resolveDeadline({
  deadlineKind,
  deadlineDate,
  deadlineTime,
}: RequestFormValues): string | undefined {
  return deadlineKind === 'custom' ? `${deadlineDate}T${deadlineTime}` : undefined;
}

function findRequiredError(values: RequestFormValues): FieldError | undefined {
  const fields: FieldError['field'][] = [];
  if (values.coverage === 'partial') fields.push('startDate', 'startTime', 'endTime');
  if (values.deadlineKind === 'custom') fields.push('deadlineDate', 'deadlineTime');
  const field = fields.find(name => values[name] === '');
  return field && { field, message: i18n.t('common.validation.required') };
}

function findRangeError(values: RequestFormValues, bounds: LocalRange): FieldError | undefined {
  const { start, end } = resolveRange(values, bounds);
  const message = i18n.t('replacements.form.outsideShift');
  if (start < bounds.start || start >= bounds.end) return { field: 'startTime', message };
  if (end > bounds.end) return { field: 'endTime', message };
  if (start < end) return undefined;
  return { field: 'endTime', message: i18n.t('shifts.errors.shift_ends_before_start') };
}

function findDeadlineError(
  values: RequestFormValues,
  bounds: LocalRange,
  now: string,
): FieldError | undefined {
  const deadline = resolveDeadline(values);
  const { start } = resolveRange(values, bounds);
  if (deadline === undefined || (now < deadline && deadline <= start)) return undefined;
  return {
    field: 'deadlineTime',
    message: i18n.t('replacements.errors.invalid_replacement_deadline'),
  };
}

export function createRequestSchema(
  period: LocalRange,
  now: string,
): z.ZodType<NewReplacement, RequestFormValues> {
  const bounds = toLocalRange(period);

  return fieldsSchema
    .superRefine((values, context) => {
      const error =
        findRequiredError(values) ??
        findRangeError(values, bounds) ??
        findDeadlineError(values, bounds, now);
      if (error) context.addIssue({ code: 'custom', path: [error.field], message: error.message });
    })
    .transform(values => ({
      reason: values.reason,
      deadline: resolveDeadline(values),
      preferredMemberId: values.preferredMemberId || undefined,
      ...(values.coverage === 'partial' && resolveRange(values, bounds)),
    }));
}

/**
 * A `period` that has started can only be replaced in part. The part defaults to `segment`, or to
 * what remains of it 30 to 60 minutes from `now`.
 */
export function getInitialRequestValues(
  period: LocalRange,
  now: string,
  segment = period,
): RequestFormValues {
  const wallClock = parseWallClock(now);
  const leadMinutes = 2 * TIME_STEP_MINUTES - (wallClock.minute() % TIME_STEP_MINUTES);
  const start = hasStarted(segment, now)
    ? wallClock.add(leadMinutes, 'minute').format()
    : segment.start;
  const { date: startDate, startTime, endTime } = toTimeRangeValues({ start, end: segment.end });
  const today = toCalendarDate(now);
  const previousDate = addDays(toCalendarDate(period.start), -1);

  return {
    coverage: hasStarted(period, now) ? 'partial' : 'whole',
    startDate,
    startTime,
    endDate: '',
    endTime,
    deadlineKind: 'default',
    deadlineDate: previousDate < today ? today : previousDate,
    deadlineTime: '',
    preferredMemberId: '',
    reason: '',
  };
}
