import { z } from 'zod';
import { i18n } from '../../i18n';
import type { CalendarDate } from '../../utils/calendarDate';
import { dateField } from '../../utils/validation';

export function createPastDateField(today: CalendarDate): z.ZodType<CalendarDate, string> {
  return dateField.refine(date => date <= today, i18n.t('training.fields.futureDate'));
}
