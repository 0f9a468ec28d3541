import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { ChoiceField } from '../../../components/forms/ChoiceField';
import { DateTimeField } from '../../../components/forms/DateTimeField';
import { FormSheet } from '../../../components/forms/FormSheet';
import { NotesField } from '../../../components/forms/NotesField';
import { SelectField } from '../../../components/forms/SelectField';
import { useCreateReplacement } from '../../../hooks/replacements';
import { useDepartmentNow } from '../../../hooks/useDepartmentTime';
import { useForm } from '../../../hooks/useForm';
import { useAppNavigation } from '../../../navigation/hooks';
import { isMultiDay } from '../../../utils/calendarDate';
import { buildOptions } from '../../../utils/options';
import { createRequestSchema, getInitialRequestValues, type Period } from '../requestForm';
import { useColleagueOptions, type TargetIds } from '../useColleagueOptions';
import { PeriodHeading } from './PeriodHeading';

interface RequestFormProps {
  shiftId: string;
  target: TargetIds;
  period: Period;
  onClose(): void;
}

export default function RequestForm({
  shiftId,
  target,
  period,
  onClose,
}: RequestFormProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const colleagueOptions = useColleagueOptions(shiftId, target);
  const createReplacement = useCreateReplacement();
  const kind = target.assignmentId ? 'assignment' : 'slot';
  const form = useForm({
    schema: createRequestSchema(period),
    initialValues: getInitialRequestValues(period, useDepartmentNow()),
    onSubmit: async values => {
      const { id } = await createReplacement.mutateAsync({ ...values, ...target });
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
      <Text variant="secondary">{t(`replacements.form.${kind}.hint`)}</Text>
      <ChoiceField
        name="coverage"
        label={t('replacements.form.coverage')}
        options={buildOptions(['whole', 'partial'] as const, value =>
          t(`replacements.form.coverages.${value}`),
        )}
      />
      {form.values.coverage === 'partial' && isMultiDay(period.start, period.end) && (
        <Row>
          <DateTimeField name="startDate" mode="date" label={t('shifts.fields.startDate')} />
          <DateTimeField name="endDate" mode="date" label={t('shifts.fields.endDate')} />
        </Row>
      )}
      {form.values.coverage === 'partial' && (
        <Row>
          <DateTimeField name="startTime" mode="time" label={t('shifts.fields.startTime')} />
          <DateTimeField name="endTime" mode="time" label={t('shifts.fields.endTime')} />
        </Row>
      )}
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
