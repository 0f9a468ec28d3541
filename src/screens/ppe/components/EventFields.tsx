import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { NotesField } from '../../../components/forms/NotesField';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { CLEANING_REASONS, DISPOSAL_METHODS, PPE_CONDITIONS } from '../../../constants/ppe';
import { useManagedStationOptions } from '../../../hooks/stations';
import type { PpeEventType } from '../../../services/ppe';
import { buildOptions } from '../../../utils/options';
import { WearerField } from './WearerField';

export function EventFields({ type }: { type: PpeEventType }): ReactNode {
  const { t } = useTranslation();
  const stationOptions = useManagedStationOptions();
  return (
    <>
      {type === 'issued' && <WearerField />}
      {type === 'returned' && (
        <SelectField
          name="stationId"
          label={t('ppe.fields.reserve')}
          isOptional
          options={stationOptions}
        />
      )}
      {(type === 'issued' || type === 'returned') && (
        <ChoiceField
          name="condition"
          label={t('ppe.fields.condition')}
          options={buildOptions(PPE_CONDITIONS, value => t(`ppe.conditions.${value}`))}
        />
      )}
      {type === 'cleaned' && (
        <ChoiceField
          name="cleaningReason"
          label={t('ppe.fields.reason')}
          options={buildOptions(CLEANING_REASONS, value => t(`ppe.cleaningReasons.${value}`))}
        />
      )}
      {type === 'disposed' && (
        <ChoiceField
          name="disposalMethod"
          label={t('ppe.fields.disposalMethod')}
          options={buildOptions(DISPOSAL_METHODS, value => t(`ppe.disposalMethods.${value}`))}
        />
      )}
      <DateTimeField name="date" mode="date" label={t('ppe.fields.date')} />
      {(type === 'cleaned' || type === 'repaired') && (
        <TextField
          name="performedBy"
          label={t('ppe.fields.performedBy')}
          isOptional
          autoCapitalize="words"
        />
      )}
      {type === 'repaired' && (
        <TextField name="cost" label={t('ppe.fields.cost')} isOptional inputMode="decimal" />
      )}
      <NotesField name="notes" label={t('ppe.fields.notes')} isOptional />
    </>
  );
}
