import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../components/common/Card';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { useShift } from '../../hooks/shifts';
import { useForm } from '../../hooks/useForm';
import { FormScreen } from '../../layout/FormScreen';
import { QueryScreen } from '../../layout/QueryScreen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { Shift } from '../../services/shifts';
import { toCalendarDate } from '../../utils/calendarDate';
import { dateField } from '../../utils/validation';
import { ShiftHeading } from './components/ShiftHeading';
import { useMoveShift } from './useMoveShift';

const moveFormSchema = z.object({ date: dateField });

function MoveShiftForm({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const moveShift = useMoveShift();

  const form = useForm({
    schema: moveFormSchema,
    initialValues: { date: toCalendarDate(shift.start) },
    onSubmit: async ({ date }) => {
      await moveShift(shift, date);
      navigation.goBack();
    },
  });

  return (
    <FormScreen title={t('shifts.move')} form={form} submitLabel={t('shifts.moveSubmit')}>
      <ShiftHeading shift={shift} />
      <Card>
        <DateTimeField
          name="date"
          mode="date"
          label={t('shifts.fields.newDate')}
          hint={shift.status === 'confirmed' ? t('shifts.moveHint') : undefined}
        />
      </Card>
    </FormScreen>
  );
}

export default function MoveShiftScreen(): ReactNode {
  const { t } = useTranslation();
  const shiftQuery = useShift(useRouteParams<'MoveShift'>().shiftId);
  return (
    <QueryScreen title={t('shifts.move')} query={shiftQuery}>
      {shift => <MoveShiftForm shift={shift} />}
    </QueryScreen>
  );
}
