import { z } from 'zod';
import { i18n } from '../../i18n';
import type { Member } from '../../services/members';
import type { AvailabilityDraft, AvailabilityRange } from '../../utils/availabilityRanges';
import { listDates, toCalendarDate } from '../../utils/calendarDate';
import { buildRange, getDurationMinutes, MINUTES_PER_DAY } from '../../utils/localRange';
import { allowEmptyField, dateField, timeField } from '../../utils/validation';
import { getWeekdayIndex } from './weeklyGroups';

const MAX_ONE_OFF_DAYS = 366;
const MAX_WEEKLY_DAYS = 7;

export const FORM_STATUSES = ['available', 'unavailable'] as const;

const commonFormSchema = z.object({
  status: z.enum(FORM_STATUSES),
  date: dateField,
  startTime: timeField,
  endTime: timeField,
  repeatUntil: allowEmptyField(dateField),
});

function addIssue(
  context: z.RefinementCtx,
  field: string,
  message = i18n.t('availability.errors.availability_range_invalid'),
): void {
  context.addIssue({ code: 'custom', path: [field], message });
}

export const rangeFormSchema = commonFormSchema
  .extend({ endDate: allowEmptyField(dateField), weeklyRepeat: z.boolean() })
  .transform((values, context): AvailabilityDraft => {
    const { status, date, weeklyRepeat } = values;
    const range = buildRange(date, values);
    const repeatUntil = weeklyRepeat ? values.repeatUntil : null;
    const maxDays = weeklyRepeat ? MAX_WEEKLY_DAYS : MAX_ONE_OFF_DAYS;

    if (range.end <= range.start) addIssue(context, 'endDate');
    if (repeatUntil && repeatUntil < date) addIssue(context, 'repeatUntil');
    if (getDurationMinutes(range) > maxDays * MINUTES_PER_DAY) {
      addIssue(
        context,
        'endDate',
        i18n.t('availability.errors.availability_too_long', { maxDays }),
      );
    }
    return { ...range, available: status === 'available', weeklyRepeat, repeatUntil };
  });

/** Yields one weekly entry per chosen weekday. */
export const weeklyFormSchema = commonFormSchema
  .extend({ weekdays: z.array(z.string()).min(1) })
  .transform((values, context): AvailabilityDraft[] => {
    const { status, weekdays, repeatUntil } = values;
    const dates = listDates(values.date, 7).filter(
      date => weekdays.includes(String(getWeekdayIndex(date))) && date <= (repeatUntil ?? date),
    );
    if (dates.length === 0) addIssue(context, 'repeatUntil');
    return dates.map(date => ({
      ...buildRange(date, values),
      available: status === 'available',
      weeklyRepeat: true,
      repeatUntil,
    }));
  });

export function toCommonFormValues(
  draft: AvailabilityRange & Pick<AvailabilityDraft, 'repeatUntil'>,
): z.input<typeof commonFormSchema> {
  return {
    status: draft.available ? 'available' : 'unavailable',
    date: toCalendarDate(draft.start),
    startTime: draft.start.slice(11),
    endTime: draft.end.slice(11),
    repeatUntil: draft.repeatUntil ?? '',
  };
}

/** An evening and night, since most members have day jobs. It reverses the default of `employment`. */
export function buildDefaultDraft(
  date: string,
  employment: Member['employment'],
): AvailabilityDraft {
  return {
    ...buildRange(date, { startTime: '18:00', endTime: '06:00' }),
    available: employment === 'part_time',
    weeklyRepeat: false,
  };
}
