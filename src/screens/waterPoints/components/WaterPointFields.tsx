import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { FormSection } from '../../../components/forms/FormSection';
import { NotesField } from '../../../components/forms/NotesField';
import { TextField } from '../../../components/forms/TextField';
import { CoordinatesField } from '../../prevention/components/CoordinatesField';
import { InspectionScheduleFields } from '../../prevention/components/InspectionScheduleFields';
import { listKindOptions, listStatusOptions } from '../waterPointOptions';

export function WaterPointFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormSection title={t('waterPoints.title')}>
        <ChoiceField name="kind" label={t('waterPoints.fields.kind')} options={listKindOptions()} />
        <TextField
          name="number"
          label={t('waterPoints.fields.number')}
          isOptional
          autoCorrect={false}
        />
        <ChoiceField
          name="status"
          label={t('waterPoints.fields.status')}
          options={listStatusOptions()}
        />
      </FormSection>
      <FormSection title={t('prevention.sections.location')}>
        <CoordinatesField />
        <TextField name="address" label={t('waterPoints.fields.address')} isOptional />
        <NotesField name="accessNotes" label={t('waterPoints.fields.accessNotes')} isOptional />
      </FormSection>
      <FormSection title={t('waterPoints.capacity')}>
        <TextField
          name="flowLpm"
          label={t('waterPoints.fields.flowInput')}
          hint={t('waterPoints.fields.flowHint')}
          isOptional
          inputMode="decimal"
        />
        <TextField
          name="volumeLitres"
          label={t('waterPoints.fields.volumeInput')}
          isOptional
          inputMode="numeric"
        />
      </FormSection>
      <InspectionScheduleFields intervalHint={t('waterPoints.intervalHint')} />
    </>
  );
}
