import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { PeriodFields, validatePeriod } from '../../../components/forms/PeriodFields';
import { StationField } from '../../../components/forms/StationField';
import { useCreateDeadline } from '../../../hooks/availabilityDeadlines';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useForm } from '../../../hooks/useForm';
import { showToast } from '../../../services/toast';
import { addDays, addMonths, getMonthRange } from '../../../utils/calendarDate';
import { dateField } from '../../../utils/validation';
import { useDefaultStationId } from '../../shifts/useDefaultStationId';

const DEFAULT_ANSWER_DAY_COUNT = 7;

const deadlineFormSchema = z
  .object({
    stationId: z.string().min(1),
    startsOn: dateField,
    endsOn: dateField,
    dueOn: dateField,
  })
  .superRefine(validatePeriod);

export function NewDeadlineSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const stationId = useDefaultStationId();
  const dueOn = addDays(useToday(), DEFAULT_ANSWER_DAY_COUNT);
  const { from, to } = getMonthRange(addMonths(dueOn, 1));
  const createDeadline = useCreateDeadline();
  const form = useForm({
    schema: deadlineFormSchema,
    initialValues: { stationId, startsOn: from, endsOn: to, dueOn },
    onSubmit: async values => {
      const { respondents = [] } = await createDeadline.mutateAsync(values);
      showToast({ message: t('availabilityDeadlines.sent', { count: respondents.length }) });
      onClose();
    },
  });

  return (
    <FormSheet
      title={t('availabilityDeadlines.add')}
      form={form}
      submitLabel={t('availabilityDeadlines.submit')}
      onClose={onClose}
    >
      <StationField />
      <PeriodFields />
      <DateTimeField
        name="dueOn"
        mode="date"
        label={t('availabilityDeadlines.dueDate')}
        hint={t('availabilityDeadlines.dueDateHint')}
      />
    </FormSheet>
  );
}
