import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSection } from '../../../components/forms/FormSection';
import { SelectField } from '../../../components/forms/SelectField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { useManagedStationOptions } from '../../../hooks/stations';
import { formatHours } from '../../../utils/numberFormat';
import { buildOptions } from '../../../utils/options';
import { endsNextDay, getDurationHours, SHIFT_TYPES, type ShiftFieldValues } from '../shiftForm';
import { RequiredSkillsField } from './RequiredSkillsField';

interface ShiftFieldsProps {
  /** A template requires a name and has no date. */
  isTemplate?: boolean;
  canBeDraft?: boolean;
}

export function ShiftFields({ isTemplate, canBeDraft }: ShiftFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { values } = useFormikContext<ShiftFieldValues>();
  const stationOptions = useManagedStationOptions();
  const hasTimes = values.startTime !== '' && values.endTime !== '';

  return (
    <>
      <FormSection title={t('shifts.title')}>
        <TextField
          name="name"
          label={t('shifts.fields.name')}
          placeholder={t('shifts.fields.namePlaceholder')}
          isOptional={!isTemplate}
        />
        <SelectField name="stationId" label={t('common.station')} options={stationOptions} />
        <ChoiceField
          name="type"
          label={t('shifts.fields.type')}
          options={buildOptions(SHIFT_TYPES, type => t(`shifts.types.${type}`))}
        />
      </FormSection>
      <FormSection title={t('shifts.fields.times')}>
        {!isTemplate && <DateTimeField name="date" mode="date" label={t('shifts.fields.date')} />}
        <Row>
          <DateTimeField name="startTime" mode="time" label={t('shifts.fields.startTime')} />
          <DateTimeField name="endTime" mode="time" label={t('shifts.fields.endTime')} />
        </Row>
        {hasTimes && (
          <Text variant="secondary">
            {t(endsNextDay(values) ? 'shifts.fields.overnightDuration' : 'shifts.fields.duration', {
              duration: formatHours(getDurationHours(values)),
            })}
          </Text>
        )}
      </FormSection>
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
