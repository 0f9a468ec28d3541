import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useForm } from '../../../hooks/useForm';
import { i18n } from '../../../i18n';
import { addMonths } from '../../../utils/calendarDate';
import { dateField } from '../../../utils/validation';
import type { ReportPeriod } from '../periods';

const MAX_YEAR_COUNT = 10;

const periodSchema = z
  .object({ from: dateField, to: dateField })
  .refine(({ from, to }) => from <= to, {
    path: ['to'],
    error: () => i18n.t('reports.period.reversed'),
  })
  .refine(({ from, to }) => to < addMonths(from, 12 * MAX_YEAR_COUNT), {
    path: ['to'],
    error: () => i18n.t('reports.period.tooLong', { count: MAX_YEAR_COUNT }),
  });

interface CustomPeriodSheetProps {
  period: ReportPeriod;
  onSelect(period: ReportPeriod): void;
  onClose(): void;
}

export function CustomPeriodSheet({
  period,
  onSelect,
  onClose,
}: CustomPeriodSheetProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    schema: periodSchema,
    initialValues: period,
    onSubmit: async values => onSelect(values),
  });
  return (
    <FormSheet
      title={t('reports.period.custom')}
      form={form}
      submitLabel={t('reports.period.apply')}
      onClose={onClose}
    >
      <DateTimeField name="from" mode="date" label={t('reports.period.from')} />
      <DateTimeField name="to" mode="date" label={t('reports.period.to')} />
    </FormSheet>
  );
}
