import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateOnCallBlock, useCreateShift } from '../../hooks/shifts';
import { useToday } from '../../hooks/useDepartmentTime';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import { FORM_MUTATION } from '../../services/queryClient';
import { showToast } from '../../services/toast';
import { isMultiDay } from '../../utils/calendarDate';
import { formatDay } from '../../utils/dateFormat';
import { ShiftFields } from './components/ShiftFields';
import { DEFAULT_SHIFT_FIELDS, shiftFormSchema } from './shiftForm';
import { useDefaultStationId } from './useDefaultStationId';

export default function NewShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const params = useRouteParams<'NewShift'>();
  const today = useToday();
  const stationId = useDefaultStationId(params?.stationId);
  const createShift = useCreateShift(FORM_MUTATION);
  const createBlock = useCreateOnCallBlock();

  const form = useForm({
    schema: shiftFormSchema,
    initialValues: {
      ...DEFAULT_SHIFT_FIELDS,
      name: '',
      stationId,
      date: params?.date ?? today,
      endDate: '',
      isDraft: params?.status === 'planned',
    },
    onSubmit: async ({ isDraft, ...fields }) => {
      const status = isDraft ? 'planned' : 'confirmed';
      const mutation = isMultiDay(fields.start, fields.end) ? createBlock : createShift;
      const shift = await mutation.mutateAsync({ ...fields, status });
      showToast({ message: t('shifts.added', { day: formatDay(shift.start) }) });
      navigation.replace('Shift', { shiftId: shift.id });
    },
  });

  return (
    <FormScreen title={t('shifts.custom')} form={form} submitLabel={t('shifts.addSubmit')}>
      <ShiftFields canBeDraft canSpanDays />
    </FormScreen>
  );
}
