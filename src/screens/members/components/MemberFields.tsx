import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { ChoiceField, MultipleChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSection } from '../../../components/forms/FormSection';
import { SelectField } from '../../../components/forms/SelectField';
import { EMAIL_INPUT_PROPS, TextField } from '../../../components/forms/TextField';
import { LANGUAGE_OPTIONS } from '../../../constants/languages';
import { EMPLOYMENTS, ROLES } from '../../../constants/members';
import { useRankOptions } from '../../../hooks/ranks';
import { useSkillOptions } from '../../../hooks/skills';
import { useStationOptions } from '../../../hooks/stations';
import { buildOptions } from '../../../utils/options';
import type { MemberFormValues } from '../memberForm';

export function MemberFields({ hasAccount }: { hasAccount?: boolean }): ReactNode {
  const { t } = useTranslation();
  const { values, initialValues } = useFormikContext<MemberFormValues>();
  const rankOptions = useRankOptions();
  const stationOptions = useStationOptions(initialValues.stationIds);
  const skillOptions = useSkillOptions(initialValues.skills);

  return (
    <>
      <FormSection title={t('members.sections.identity')}>
        <TextField
          name="displayName"
          label={t('members.fields.displayName')}
          autoCapitalize="words"
        />
        <TextField
          name="email"
          label={t('members.fields.email')}
          hint={t('members.fields.emailHint')}
          isOptional
          {...EMAIL_INPUT_PROPS}
        />
        {hasAccount && values.email !== initialValues.email && (
          <Notice tone="warning" message={t('members.fields.emailChange')} />
        )}
        <TextField name="phone" label={t('members.fields.phone')} isOptional inputMode="tel" />
        <ChoiceField
          name="language"
          label={t('members.fields.language')}
          options={LANGUAGE_OPTIONS}
        />
      </FormSection>
      <FormSection title={t('members.sections.position')}>
        <ChoiceField
          name="role"
          label={t('members.fields.role')}
          hint={t(`members.roleHints.${values.role}`)}
          options={buildOptions(ROLES, role => t(`members.roles.${role}`))}
        />
        <SelectField
          name="rank"
          label={t('members.fields.rank')}
          isOptional
          options={rankOptions}
        />
        <ChoiceField
          name="employment"
          label={t('members.fields.employment')}
          options={buildOptions(EMPLOYMENTS, value => t(`members.employments.${value}`))}
        />
        <MultipleChoiceField
          name="stationIds"
          label={t('members.fields.stations')}
          options={stationOptions}
        />
        <MultipleChoiceField
          name="skills"
          label={t('members.fields.skills')}
          isOptional
          options={skillOptions}
        />
      </FormSection>
      <FormSection title={t('members.sections.seniority')}>
        <TextField
          name="employeeNumber"
          label={t('members.fields.employeeNumber')}
          isOptional
          autoCorrect={false}
        />
        <DateTimeField
          name="hireDate"
          mode="date"
          label={t('members.fields.hireDate')}
          isOptional
        />
        <DateTimeField
          name="rankDate"
          mode="date"
          label={t('members.fields.rankDate')}
          isOptional
        />
      </FormSection>
    </>
  );
}
