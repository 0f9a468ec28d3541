import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSection } from '../../../components/forms/FormSection';
import { NotesField } from '../../../components/forms/NotesField';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { PPE_TYPES } from '../../../constants/ppe';
import { useManagedStationOptions } from '../../../hooks/stations';
import { buildOptions } from '../../../utils/options';
import type { ItemFormValues } from '../itemForm';
import { WearerField } from './WearerField';

/** An existing item changes wearer through its actions, which record the date and condition. */
export function ItemFields({ isNew }: { isNew?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { values } = useFormikContext<ItemFormValues>();
  const stationOptions = useManagedStationOptions();
  return (
    <>
      <FormSection title={t('ppe.sections.label')}>
        <ChoiceField
          name="type"
          label={t('ppe.fields.type')}
          options={buildOptions(PPE_TYPES, type => t(`ppe.types.${type}`))}
        />
        <TextField
          name="serial"
          label={t('ppe.fields.serial')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <DateTimeField
          name="manufactureDate"
          mode="date"
          label={t('ppe.fields.manufactureDate')}
          hint={t('ppe.hints.manufactureDate')}
        />
        <TextField name="manufacturer" label={t('ppe.fields.manufacturer')} isOptional />
        <TextField name="model" label={t('ppe.fields.model')} isOptional />
        <TextField name="size" label={t('ppe.fields.size')} isOptional autoCorrect={false} />
      </FormSection>
      <FormSection title={t('ppe.sections.tracking')}>
        {isNew && <WearerField isOptional />}
        {values.memberId === '' && (
          <SelectField
            name="stationId"
            label={t('ppe.fields.reserve')}
            isOptional
            options={stationOptions}
          />
        )}
        <DateTimeField
          name="initialAdvancedInspection"
          mode="date"
          label={t('ppe.fields.initialAdvancedInspection')}
          hint={t('ppe.hints.initialAdvancedInspection')}
          isOptional
        />
        <DateTimeField
          name="retirementDate"
          mode="date"
          label={t('ppe.fields.retirementDate')}
          hint={t('ppe.hints.retirementDate')}
          isOptional
        />
        <TextField
          name="replacementCost"
          label={t('ppe.fields.replacementCost')}
          hint={t('ppe.hints.replacementCost')}
          isOptional
          inputMode="decimal"
        />
        <NotesField name="notes" label={t('ppe.fields.notes')} isOptional />
      </FormSection>
    </>
  );
}
