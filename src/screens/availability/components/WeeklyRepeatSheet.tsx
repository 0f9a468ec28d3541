import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MultipleChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useForm } from '../../../hooks/useForm';
import { useMembership } from '../../../hooks/useMembership';
import type { AvailabilityEntry } from '../../../utils/availabilityRanges';
import { getWeekStart, listDates } from '../../../utils/calendarDate';
import { formatWeekday } from '../../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../../utils/text';
import { buildDefaultDraft, toCommonFormValues, weeklyFormSchema } from '../availabilityForms';
import { useAvailabilityEditor } from '../useAvailabilityEditor';
import { getWeekdayIndex } from '../weeklyGroups';
import { DeleteEntriesButton, RepeatUntilField, StatusField, TimeFields } from './EntryFields';

const MONDAY = 1;

interface WeeklyRepeatSheetProps {
  /** The entries of one repeat. Empty for a new repeat. */
  entries: AvailabilityEntry[];
  onClose(): void;
}

export function WeeklyRepeatSheet({ entries, onClose }: WeeklyRepeatSheetProps): ReactNode {
  const { t } = useTranslation();
  const { employment } = useMembership().member;
  const today = useToday();
  const { saveChanges } = useAvailabilityEditor();
  const idsByWeekday = new Map(entries.map(({ id, start }) => [getWeekdayIndex(start), id]));
  const form = useForm({
    schema: weeklyFormSchema,
    initialValues: {
      ...toCommonFormValues(entries[0] ?? buildDefaultDraft(today, employment)),
      weekdays: [...idsByWeekday.keys()].map(String),
    },
    onSubmit: drafts => {
      const saved = drafts.map(draft => ({
        ...draft,
        id: idsByWeekday.get(getWeekdayIndex(draft.start)),
      }));
      return saveChanges({ saved, deleted: entries }).then(onClose);
    },
  });
  const weekdayOptions = listDates(getWeekStart(today, MONDAY), 7).map(date => ({
    value: String(getWeekdayIndex(date)),
    label: capitalizeFirstLetter(formatWeekday(date)),
  }));

  return (
    <FormSheet
      title={t(entries.length > 0 ? 'availability.weekly.edit' : 'availability.weekly.add')}
      form={form}
      onClose={onClose}
    >
      <StatusField />
      <MultipleChoiceField
        name="weekdays"
        label={t('availability.form.weekdays')}
        options={weekdayOptions}
      />
      <TimeFields />
      <DateTimeField name="date" mode="date" label={t('availability.form.from')} />
      <RepeatUntilField />
      {entries.length > 0 && <DeleteEntriesButton entries={entries} onDelete={onClose} />}
    </FormSheet>
  );
}
