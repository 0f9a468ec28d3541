import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSection } from '../../../components/forms/FormSection';
import { StationField } from '../../../components/forms/StationField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { formatHours } from '../../../utils/numberFormat';
import { buildOptions } from '../../../utils/options';
import { endsNextDay } from '../../../utils/timeRangeForm';
import { getDurationHours, SHIFT_TYPES, type ShiftFieldValues } from '../shiftForm';
import { RequiredSkillsField } from './RequiredSkillsField';

interface ShiftFieldsProps {
  /** A template requires a name and has no date. */
  isTemplate?: boolean;
  /** An existing on-call block keeps its station, type and times. */
  isBlock?: boolean;
  /** Offers an end date for on-call duty. */
  canSpanDays?: boolean;
  canBeDraft?: boolean;
}

function TimeFields({ isTemplate, canSpanDays }: ShiftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { values } = useFormikContext<ShiftFieldValues & { endDate?: string }>();
  const hasTimes = values.startTime !== '' && values.endTime !== '';
  const showsEndDate = canSpanDays && values.type === 'on_call';
  return (
    <FormSection title={t('shifts.fields.times')}>
      {!isTemplate && <DateTimeField name="date" mode="date" label={t('shifts.fields.date')} />}
      <Row>
        <DateTimeField name="startTime" mode="time" label={t('shifts.fields.startTime')} />
        <DateTimeField name="endTime" mode="time" label={t('shifts.fields.endTime')} />
      </Row>
      {hasTimes && !(showsEndDate && values.endDate) && (
        <Text variant="secondary">
          {t(endsNextDay(values) ? 'shifts.fields.overnightDuration' : 'shifts.fields.duration', {
            duration: formatHours(getDurationHours(values)),
          })}
        </Text>
      )}
      {showsEndDate && (
        <DateTimeField
          name="endDate"
          mode="date"
          label={t('shifts.fields.endDate')}
          hint={t('shifts.fields.endDateHint')}
          isOptional
        />
      )}
    </FormSection>
  );
}

export function ShiftFields({
  isTemplate,
  isBlock,
  canSpanDays,
  canBeDraft,
}: ShiftFieldsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <>
      <FormSection title={t('shifts.title')}>
        <TextField
          name="name"
          label={t('shifts.fields.name')}
          placeholder={t('shifts.fields.namePlaceholder')}
          isOptional={!isTemplate}
        />
        {!isBlock && (
          <>
            <StationField />
            <ChoiceField
              name="type"
              label={t('shifts.fields.type')}
              options={buildOptions(SHIFT_TYPES, type => t(`shifts.types.${type}`))}
            />
          </>
        )}
      </FormSection>
      {!isBlock && <TimeFields isTemplate={isTemplate} canSpanDays={canSpanDays} />}
      <RequiredSkillsField />
      {canBeDraft && (
        <SwitchField
          name="isDraft"
          label={t('shifts.statuses.planned')}
          hint={t('shifts.fields.draftHint')}
        />
      )}
    </>
  );
}
