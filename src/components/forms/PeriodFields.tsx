import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { i18n } from '../../i18n';
import { countDaysBetween } from '../../utils/calendarDate';
import { DateTimeField } from './DateTimeField';

const MAX_PERIOD_DAYS = 366;

/** The `superRefine` callback for the schema of a form that has PeriodFields. */
export function validatePeriod(
  { startsOn, endsOn }: { startsOn: string; endsOn: string },
  context: z.RefinementCtx,
): void {
  if (startsOn <= endsOn && countDaysBetween(startsOn, endsOn) < MAX_PERIOD_DAYS) return;
  context.addIssue({
    code: 'custom',
    path: ['endsOn'],
    message: i18n.t('common.validation.period'),
  });
}

/** Holds the dates `startsOn` and `endsOn`, both included. */
export function PeriodFields(): ReactNode {
  const { t } = useTranslation();
  const { values, setValues } = useFormikContext<{ startsOn: string; endsOn: string }>();

  /** One day then takes one choice, and the second picker opens on the right month. */
  function updateEndDate(startsOn: string): void {
    const followsStart = values.endsOn < startsOn || values.endsOn === values.startsOn;
    if (followsStart) void setValues({ ...values, startsOn, endsOn: startsOn });
  }

  return (
    <>
      <DateTimeField
        name="startsOn"
        mode="date"
        label={t('common.firstDay')}
        onChange={updateEndDate}
      />
      <DateTimeField name="endsOn" mode="date" label={t('common.lastDay')} />
    </>
  );
}
