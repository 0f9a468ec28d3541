import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { NotFoundState } from '../../components/EmptyState';
import { FormSection } from '../../components/forms/FormSection';
import { NotesField } from '../../components/forms/NotesField';
import { TextField } from '../../components/forms/TextField';
import { useUpdateAssignment } from '../../hooks/assignments';
import { useShift } from '../../hooks/shifts';
import { useForm } from '../../hooks/useForm';
import { i18n } from '../../i18n';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Assignment } from '../../services/assignments';
import { FORM_MUTATION } from '../../services/queryClient';
import type { Shift } from '../../services/shifts';
import { showToast } from '../../services/toast';
import { formatNumberInput } from '../../utils/numberFormat';
import { allowEmptyField, createNumberField } from '../../utils/validation';
import { ShiftHeading } from './components/ShiftHeading';

const hoursFormSchema = z
  .object({
    hoursWorked: allowEmptyField(createNumberField(z.number().min(0).max(48))),
    overrideReason: allowEmptyField(z.string().max(500)),
  })
  .refine(({ hoursWorked, overrideReason }) => hoursWorked === null || overrideReason !== null, {
    path: ['overrideReason'],
    error: () => i18n.t('common.validation.required'),
  });

function HoursForm({ shift, assignment }: { shift: Shift; assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateAssignment = useUpdateAssignment(FORM_MUTATION);
  const hours = assignment.overrideHours ?? assignment.hoursWorked;

  const form = useForm({
    schema: hoursFormSchema,
    initialValues: {
      hoursWorked: typeof hours === 'number' ? formatNumberInput(hours) : '',
      overrideReason: assignment.overrideReason ?? '',
    },
    onSubmit: async override => {
      await updateAssignment.mutateAsync({ id: assignment.id, ...override });
      showToast({ message: t('common.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('shifts.hours.edit')} form={form} submitLabel={t('common.save')}>
      <ShiftHeading shift={shift} />
      <FormSection title={assignment.displayName}>
        <TextField
          name="hoursWorked"
          label={t('shifts.hours.title')}
          hint={t('shifts.hours.editHint')}
          inputMode="decimal"
        />
        <NotesField name="overrideReason" label={t('shifts.hours.reason')} />
      </FormSection>
    </FormScreen>
  );
}

export default function EditHoursScreen(): ReactNode {
  const { t } = useTranslation();
  const { shiftId, assignmentId } = useRouteParams<'EditHours'>();
  const shiftQuery = useShift(shiftId);
  const assignment = shiftQuery.data?.assignments.find(({ id }) => id === assignmentId);
  const title = t('shifts.hours.edit');
  return (
    <QueryScreen title={title} query={shiftQuery}>
      {shift =>
        assignment ? (
          <HoursForm shift={shift} assignment={assignment} />
        ) : (
          <Screen title={title}>
            <NotFoundState />
          </Screen>
        )
      }
    </QueryScreen>
  );
}
