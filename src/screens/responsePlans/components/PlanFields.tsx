import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { DocumentsField } from '../../../components/forms/DocumentField';
import { FormSection } from '../../../components/forms/FormSection';
import { NotesField } from '../../../components/forms/NotesField';
import { TextField } from '../../../components/forms/TextField';
import { PLAN_SECTIONS } from '../../../constants/prevention';
import { ContactFields } from '../../prevention/components/ContactFields';
import { PlanBuildingsField } from './PlanBuildingsField';

export function PlanFields(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <FormSection title={t('prevention.plans.title')}>
        <PlanBuildingsField />
        <TextField name="title" label={t('prevention.plans.titleField')} />
        <DocumentsField name="fileKeys" label={t('prevention.plans.files')} isOptional />
        <DateTimeField
          name="reviewDate"
          mode="date"
          label={t('prevention.plans.reviewDate')}
          isOptional
        />
      </FormSection>
      <FormSection title={t('prevention.plans.content')}>
        {PLAN_SECTIONS.map(({ name }) => (
          <NotesField
            key={name}
            name={name}
            label={t(`prevention.plans.sections.${name}`)}
            isOptional
          />
        ))}
      </FormSection>
      <ContactFields />
    </>
  );
}
