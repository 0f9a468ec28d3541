import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShift, useUpdateShift } from '../../hooks/shifts';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { FORM_MUTATION } from '../../services/queryClient';
import type { Shift } from '../../services/shifts';
import { showToast } from '../../services/toast';
import { ShiftFields } from './components/ShiftFields';
import { shiftFormSchema, toShiftFormValues } from './shiftForm';

function EditShiftForm({ initialShift }: { initialShift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateShift = useUpdateShift(FORM_MUTATION);
  // Ignores live updates, so that the server can refuse an edit of an outdated version.
  const [shift] = useState(initialShift);

  const form = useForm({
    schema: shiftFormSchema,
    initialValues: toShiftFormValues(shift),
    onSubmit: async ({ isDraft, start, end, ...fields }) => {
      const status = isDraft ? undefined : 'confirmed';
      const times = shift.block ? {} : { start, end };
      await updateShift.mutateAsync({
        ...fields,
        ...times,
        status,
        id: shift.id,
        version: shift.version,
      });
      showToast({ message: t('common.saved') });
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('shifts.edit')} form={form} submitLabel={t('common.save')}>
      <ShiftFields isBlock={shift.block !== null} canBeDraft={shift.status === 'planned'} />
    </FormScreen>
  );
}

export default function EditShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const shiftQuery = useShift(useRouteParams<'EditShift'>().shiftId);
  return (
    <QueryScreen title={t('shifts.edit')} query={shiftQuery}>
      {shift => <EditShiftForm initialShift={shift} />}
    </QueryScreen>
  );
}
