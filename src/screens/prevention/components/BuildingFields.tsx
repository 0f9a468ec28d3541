import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormSection } from '../../../components/forms/FormSection';
import { NotesField } from '../../../components/forms/NotesField';
import { SelectField } from '../../../components/forms/SelectField';
import { TextField } from '../../../components/forms/TextField';
import { BUILDING_USES, RISK_LEVELS } from '../../../constants/prevention';
import { buildOptions } from '../../../utils/options';
import { ContactFields } from './ContactFields';
import { CoordinatesField } from './CoordinatesField';
import { InspectionScheduleFields } from './InspectionScheduleFields';

export function BuildingFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormSection title={t('prevention.sections.location')}>
        <TextField name="address" label={t('prevention.fields.address')} autoCorrect={false} />
        <TextField
          name="municipality"
          label={t('prevention.fields.municipality')}
          isOptional
          autoCapitalize="words"
        />
        <CoordinatesField isOptional />
      </FormSection>
      <FormSection title={t('prevention.buildings.title')}>
        <TextField name="name" label={t('prevention.fields.name')} isOptional />
        <SelectField
          name="use"
          label={t('prevention.fields.use')}
          isOptional
          options={buildOptions(BUILDING_USES, use => t(`prevention.uses.${use}`))}
        />
        <ChoiceField
          name="riskLevel"
          label={t('prevention.fields.riskLevel')}
          options={buildOptions(RISK_LEVELS, level => t(`prevention.riskLevels.${level}`))}
        />
        <NotesField name="notes" label={t('prevention.fields.notes')} isOptional />
      </FormSection>
      <FormSection title={t('prevention.sections.owner')}>
        <TextField
          name="ownerName"
          label={t('prevention.fields.ownerName')}
          isOptional
          autoCapitalize="words"
        />
        <TextField
          name="ownerAddress"
          label={t('prevention.fields.ownerAddress')}
          hint={t('prevention.fields.ownerAddressHint')}
          isOptional
        />
      </FormSection>
      <ContactFields />
      <InspectionScheduleFields intervalHint={t('prevention.buildings.intervalHint')} />
    </>
  );
}
