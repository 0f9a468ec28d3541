import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpdateShift } from '../../hooks/shifts';
import { FORM_MUTATION } from '../../services/queryClient';
import type { ShiftSummary } from '../../services/shifts';
import { showErrorToast, showToast } from '../../services/toast';
import { toCalendarDate, type CalendarDate } from '../../utils/calendarDate';
import { formatDay } from '../../utils/dateFormat';

/** Moves a shift to another date and offers undo. The caller shows a rejection. */
export function useMoveShift(): (shift: ShiftSummary, date: CalendarDate) => Promise<void> {
  const { t } = useTranslation();
  const { mutateAsync: updateShift } = useUpdateShift(FORM_MUTATION);

  return useCallback(
    async ({ id, start, end, version }, date) => {
      if (date === toCalendarDate(start)) return;
      const moved = await updateShift({ id, date, version });
      showToast({
        message: t('shifts.moved', { day: formatDay(date) }),
        action: {
          label: t('common.undo'),
          onPress: () =>
            void updateShift({ id, start, end, version: moved.version }).catch(showErrorToast),
        },
      });
    },
    [t, updateShift],
  );
}
