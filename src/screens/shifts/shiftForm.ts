import { z } from 'zod';
import { i18n } from '../../i18n';
import type { Shift } from '../../services/shifts';
import { parseWallClock } from '../../utils/calendarDate';
import { buildRange } from '../../utils/localRange';
import { endsNextDay, toTimeRangeValues } from '../../utils/timeRangeForm';
import { allowEmptyField, dateField, nameField, timeField } from '../../utils/validation';

export const SHIFT_TYPES = ['shift', 'on_call'] as const;
export const MAX_SLOTS_PER_SKILL = 50;

/** The fields that a shift and a template have in common. */
export const shiftFieldsSchema = z.object({
  stationId: z.string().min(1),
  type: z.enum(SHIFT_TYPES),
  startTime: timeField,
  endTime: timeField,
  requiredSkills: z
    .array(z.object({ skill: z.string().nullable(), count: z.number() }))
    .min(1)
    .max(20),
});

export type ShiftFieldValues = z.input<typeof shiftFieldsSchema>;
type Times = Pick<ShiftFieldValues, 'startTime' | 'endTime'>;

export const DEFAULT_SHIFT_FIELDS: Omit<ShiftFieldValues, 'stationId'> = {
  type: 'shift',
  startTime: '06:00',
  endTime: '18:00',
  requiredSkills: [{ skill: null, count: 4 }],
};

/** Wall-clock hours. Equal times give 24. */
export function getDurationHours(times: Times): number {
  const start = parseWallClock(`2000-01-01T${times.startTime}`);
  const hours = parseWallClock(`2000-01-01T${times.endTime}`).diff(start, 'hour', true);
  return endsNextDay(times) ? hours + 24 : hours;
}

export const shiftFormSchema = shiftFieldsSchema
  .extend({
    name: allowEmptyField(nameField),
    date: dateField,
    endDate: allowEmptyField(dateField),
    isDraft: z.boolean(),
  })
  .transform(({ date, endDate, startTime, endTime, ...fields }) => {
    const times = { startTime, endTime, endDate: fields.type === 'on_call' ? endDate : null };
    return { ...fields, ...buildRange(date, times) };
  })
  .refine(({ start, end }) => start < end, {
    path: ['endDate'],
    error: () => i18n.t('shifts.errors.shift_ends_before_start'),
  });

export function toShiftFormValues(shift: Shift): z.input<typeof shiftFormSchema> {
  return {
    name: shift.name ?? '',
    stationId: shift.stationId,
    type: shift.type,
    ...toTimeRangeValues(shift),
    endDate: '',
    requiredSkills: shift.requiredSkills,
    isDraft: shift.status === 'planned',
  };
}
