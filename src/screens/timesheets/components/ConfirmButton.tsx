import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { useConfirmOwnTimesheet } from '../../../hooks/timesheets';
import type { Timesheet } from '../../../services/timesheets';
import { showToast } from '../../../services/toast';

export function ConfirmButton({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { t } = useTranslation();
  const confirmTimesheet = useConfirmOwnTimesheet();
  return (
    <Button
      size="large"
      icon="check"
      label={t('timesheets.confirm')}
      isBusy={confirmTimesheet.isPending}
      onPress={() =>
        confirmTimesheet.mutate(timesheet, {
          onSuccess: () => showToast({ message: t('timesheets.confirmed') }),
        })
      }
    />
  );
}
