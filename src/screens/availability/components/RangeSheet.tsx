import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { SwitchField } from '../../../components/forms/SwitchField';
import { useOwnAvailability } from '../../../hooks/availability';
import { useForm } from '../../../hooks/useForm';
import type { AvailabilityDraft } from '../../../utils/availabilityRanges';
import { isMultiDay, toCalendarDate } from '../../../utils/calendarDate';
import { rangeFormSchema, toCommonFormValues } from '../availabilityForms';
import { useAvailabilityEditor } from '../useAvailabilityEditor';
import { useSelectedWeek } from '../useSelectedWeek';
import { DeleteEntriesButton, RepeatUntilField, StatusField, TimeFields } from './EntryFields';

export function RangeSheet({
  draft,
  onClose,
}: {
  draft: AvailabilityDraft;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { selectWeek } = useSelectedWeek();
  const { saveChanges } = useAvailabilityEditor();
  const entry = useOwnAvailability().data?.find(({ id }) => id === draft.id);
  const form = useForm({
    schema: rangeFormSchema,
    initialValues: {
      ...toCommonFormValues(draft),
      endDate: isMultiDay(draft.start, draft.end) ? toCalendarDate(draft.end) : '',
      weeklyRepeat: draft.weeklyRepeat,
    },
    onSubmit: async values => {
      await saveChanges({ saved: [{ ...values, id: draft.id }] });
      if (!entry) selectWeek(toCalendarDate(values.start));
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(entry ? 'availability.custom.edit' : 'availability.custom.add')}
      form={form}
      onClose={onClose}
    >
      <StatusField />
      <DateTimeField name="date" mode="date" label={t('availability.form.date')} />
      <TimeFields hasEndDate={form.values.endDate !== ''} />
      <DateTimeField
        name="endDate"
        mode="date"
        label={t('availability.form.endDate')}
        hint={t('availability.form.endDateHint')}
        isOptional
      />
      <SwitchField name="weeklyRepeat" label={t('availability.weekly.title')} />
      {form.values.weeklyRepeat && <RepeatUntilField />}
      {entry && <DeleteEntriesButton entries={[entry]} onDelete={onClose} />}
    </FormSheet>
  );
}
