import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Row';
import { useLockPayPeriod, useReopenPayPeriod } from '../../../hooks/timesheets';
import type { PayPeriod } from '../../../services/timesheets';
import { confirmAction } from '../../../store/confirmationStore';
import { formatDateRange } from '../../../utils/dateFormat';
import { PeriodExportButton } from './PeriodExportButton';

/** For an administrator, once the period has ended. */
export function PeriodActions({ period }: { period: PayPeriod }): ReactNode {
  const { t } = useTranslation();
  const mutations = { lock: useLockPayPeriod(), reopen: useReopenPayPeriod() };

  async function confirmChange(change: keyof typeof mutations): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`timesheets.${change}.title`, { dates: formatDateRange(period.from, period.to) }),
      message: t(`timesheets.${change}.message`),
      confirmLabel: t(`timesheets.${change}.confirm`),
    });
    if (isConfirmed) mutations[change].mutate(period);
  }

  if (period.lockedAt === null) {
    return (
      <Button
        size="large"
        icon="lock-outline"
        label={t('timesheets.lock.action')}
        isBusy={mutations.lock.isPending}
        onPress={() => void confirmChange('lock')}
      />
    );
  }
  return (
    <Row>
      <Button
        size="large"
        variant="outlined"
        icon="lock-open-variant-outline"
        label={t('timesheets.reopen.action')}
        isBusy={mutations.reopen.isPending}
        onPress={() => void confirmChange('reopen')}
      />
      <PeriodExportButton period={period} />
    </Row>
  );
}
