import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ChipGroup } from '../../../components/common/Chip';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useForm } from '../../../hooks/useForm';
import { i18n } from '../../../i18n';
import { addMonths } from '../../../utils/calendarDate';
import { buildOptions } from '../../../utils/options';
import { dateField } from '../../../utils/validation';
import { getPresetPeriod, PERIOD_PRESETS, type ReportPeriod } from '../periods';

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

interface PeriodSheetProps {
  period: ReportPeriod;
  onSelect(period: ReportPeriod): void;
  onClose(): void;
}

export function PeriodSheet({ period, onSelect, onClose }: PeriodSheetProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const selectedPreset = PERIOD_PRESETS.find(preset => {
    const { from, to } = getPresetPeriod(preset, today);
    return from === period.from && to === period.to;
  });
  const form = useForm({
    schema: periodSchema,
    initialValues: period,
    onSubmit: async values => onSelect(values),
  });
  return (
    <FormSheet
      title={t('reports.period.title')}
      form={form}
      submitLabel={t('reports.period.apply')}
      onClose={onClose}
    >
      <ChipGroup
        label={t('reports.period.title')}
        options={buildOptions(PERIOD_PRESETS, preset => t(`reports.period.presets.${preset}`))}
        selectedValues={form.dirty ? [] : [selectedPreset]}
        onPress={preset => onSelect(getPresetPeriod(preset, today))}
      />
      <DateTimeField name="from" mode="date" label={t('reports.period.from')} />
      <DateTimeField name="to" mode="date" label={t('reports.period.to')} />
    </FormSheet>
  );
}
