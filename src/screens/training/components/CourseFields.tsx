import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/common/Text';
import { MultipleChoiceField } from '../../../components/forms/ChoiceField';
import { FormSection } from '../../../components/forms/FormSection';
import { SelectField } from '../../../components/forms/SelectField';
import { SwitchField } from '../../../components/forms/SwitchField';
import { TextField } from '../../../components/forms/TextField';
import { useRanks } from '../../../hooks/ranks';
import { useSkillOptions } from '../../../hooks/skills';
import type { CourseFormValues } from '../courseForm';

export function CourseFields(): ReactNode {
  const { t } = useTranslation();
  const { values, initialValues } = useFormikContext<CourseFormValues>();
  const { data: ranks = [] } = useRanks();
  const skillOptions = useSkillOptions([initialValues.linkedSkill, ...initialValues.scopeSkills]);

  return (
    <>
      <FormSection title={t('training.fields.course')}>
        <TextField name="name" label={t('training.fields.courseName')} />
        <TextField
          name="validityMonths"
          label={t('training.fields.validityMonths')}
          hint={t('training.fields.validityHint')}
          isOptional
          inputMode="numeric"
        />
        <SelectField
          name="linkedSkill"
          label={t('training.fields.linkedSkill')}
          hint={t('training.fields.linkedSkillHint')}
          isOptional
          options={skillOptions}
        />
      </FormSection>
      <SwitchField
        name="mandatory"
        label={t('training.fields.mandatory')}
        hint={t('training.fields.mandatoryHint')}
      />
      {values.mandatory && (
        <FormSection title={t('training.fields.scope')}>
          <Text variant="secondary">{t('training.fields.scopeHint')}</Text>
          <MultipleChoiceField
            name="scopeRankIds"
            label={t('training.fields.scopeRanks')}
            options={ranks.map(({ id, name }) => ({ value: id, label: name }))}
          />
          <MultipleChoiceField
            name="scopeSkills"
            label={t('members.fields.skills')}
            options={skillOptions}
          />
        </FormSection>
      )}
    </>
  );
}
