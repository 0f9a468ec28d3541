import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../../components/forms/FormSheet';
import { NotesField } from '../../../components/forms/NotesField';
import { SelectField } from '../../../components/forms/SelectField';
import { useCreateReplacement } from '../../../hooks/replacements';
import { useDepartmentNow } from '../../../hooks/useDepartmentTime';
import { useForm } from '../../../hooks/useForm';
import { useAppNavigation } from '../../../navigation/hooks';
import type { LocalRange } from '../../../utils/localRange';
import { createRequestSchema, getInitialRequestValues } from '../requestForm';
import { useColleagueOptions, type TargetFields } from '../useColleagueOptions';
import { PeriodHeading } from './PeriodHeading';
import { CoverageFields, DeadlineFields } from './RequestFields';

interface RequestFormProps {
  shiftId: string;
  target: TargetFields;
  period: LocalRange;
  /** The day of an on-call block from which the form was opened. */
  segment?: LocalRange;
  onClose(): void;
  /** Shown between the period and the fields. */
  children: ReactNode;
}

export default function RequestForm({
  shiftId,
  target,
  period,
  segment,
  onClose,
  children,
}: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colleagueOptions = useColleagueOptions(shiftId, target);
  const createReplacement = useCreateReplacement();
  const now = useDepartmentNow();
  const kind = target.assignmentId ? 'assignment' : 'slot';
  const form = useForm({
    schema: createRequestSchema(period, now),
    initialValues: getInitialRequestValues(period, now, segment),
    onSubmit: async values => {
      const { id } = await createReplacement.mutateAsync({ ...target, ...values });
      onClose();
      navigation.navigate('Replacement', { replacementId: id, view: 'request' });
    },
  });

  return (
    <FormSheet
      title={t(`replacements.form.${kind}.title`)}
      submitLabel={t(`replacements.form.${kind}.submit`)}
      form={form}
      onClose={onClose}
    >
      <PeriodHeading period={period} variant="title" />
      {children}
      <CoverageFields period={period} />
      <DeadlineFields />
      {colleagueOptions.length > 0 && (
        <SelectField
          name="preferredMemberId"
          label={t('replacements.form.preferredMember')}
          options={colleagueOptions}
          isOptional
        />
      )}
      {kind === 'assignment' && (
        <NotesField
          name="reason"
          label={t('replacements.form.reason')}
          hint={t('replacements.form.reasonHint')}
          isOptional
        />
      )}
    </FormSheet>
  );
}
