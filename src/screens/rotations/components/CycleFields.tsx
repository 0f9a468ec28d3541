import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MultipleChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSection } from '../../../components/forms/FormSection';
import { TextField } from '../../../components/forms/TextField';
import { useShiftTemplates } from '../../../hooks/shiftTemplates';
import { useTeams } from '../../../hooks/teams';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useMembership } from '../../../hooks/useMembership';
import { getWeekStart, listDates, parseWallClock } from '../../../utils/calendarDate';
import { formatShortWeekday } from '../../../utils/dateFormat';
import type { Option } from '../../../utils/options';
import { MAX_CYCLE_DAYS, type RotationFormValues } from '../rotationForm';

/** A selected day beyond a shortened cycle stays listed, so that it can be deselected. */
function listDayOptions(cycleDays: number, selectedValues: string[]): Option[] {
  return Array.from({ length: MAX_CYCLE_DAYS }, (_, index) => ({
    value: String(index),
    label: String(index + 1),
  })).filter(({ value }, index) => index < cycleDays || selectedValues.includes(value));
}

function CustomCycleFields({ values }: { values: RotationFormValues }): ReactNode {
  const { t } = useTranslation();
  const records = [...(useShiftTemplates().data ?? []), ...(useTeams().data ?? [])];
  const getName = (id: string): string => records.find(record => record.id === id)?.name ?? '';
  return (
    <>
      <TextField name="cycleDays" label={t('rotations.fields.cycleDays')} inputMode="numeric" />
      {values.templates.map(({ templateId, dayIndexes }, index) => (
        <MultipleChoiceField
          key={templateId}
          name={`templates.${index}.dayIndexes`}
          label={t('rotations.fields.dayIndexes', { name: getName(templateId) })}
          options={listDayOptions(Number(values.cycleDays), dayIndexes)}
        />
      ))}
      {values.teams.map(({ teamId }, index) => (
        <TextField
          key={teamId}
          name={`teams.${index}.offsetDays`}
          label={t('rotations.fields.offsetDays', { name: getName(teamId) })}
          inputMode="numeric"
        />
      ))}
    </>
  );
}

export function CycleFields({ values }: { values: RotationFormValues }): ReactNode {
  const { t } = useTranslation();
  const weekStart = getWeekStart(useToday(), useMembership().department.weekStartDay);
  const { pattern } = values;
  return (
    <FormSection title={t('rotations.fields.cycle')}>
      {pattern === 'weekly' ? (
        <MultipleChoiceField
          name="weekdays"
          label={t('rotations.fields.weekdays')}
          options={listDates(weekStart, 7).map(date => ({
            value: String(parseWallClock(date).day()),
            label: formatShortWeekday(date),
          }))}
        />
      ) : (
        <DateTimeField
          name="anchorDate"
          mode="date"
          label={t('rotations.fields.anchorDate')}
          hint={pattern === 'twenty_four_hour' ? t('rotations.fields.mondayHint') : undefined}
        />
      )}
      {pattern === 'custom' && <CustomCycleFields values={values} />}
    </FormSection>
  );
}
