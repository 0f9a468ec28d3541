import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSection } from '../../../components/forms/FormSection';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { useStationOptions } from '../../../hooks/stations';

export function InspectionScheduleFields({ intervalHint }: { intervalHint: string }): ReactNode {
  const { t } = useTranslation();
  const stationOptions = useStationOptions();
  return (
    <FormSection title={t('prevention.sections.inspections')}>
      <SelectField
        name="stationId"
        label={t('common.station')}
        isOptional
        options={stationOptions}
      />
      <DateTimeField
        name="lastInspection"
        mode="date"
        label={t('prevention.fields.lastInspection')}
        hint={t('prevention.fields.lastInspectionHint')}
        isOptional
      />
      <TextField
        name="inspectionIntervalMonths"
        label={t('prevention.fields.interval')}
        hint={intervalHint}
        isOptional
        inputMode="numeric"
      />
    </FormSection>
  );
}
