import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components/common/Notice';
import { KeyFigures } from '../../../components/KeyFigures';
import { useToday } from '../../../hooks/useDepartmentTime';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { TimesheetOverview } from '../../../services/timesheets';
import { formatDateTime } from '../../../utils/dateFormat';
import { formatHours } from '../../../utils/numberFormat';
import { UnlockedPeriodNotice } from './PreviousPeriodNotices';

export function OverviewHeader({ overview }: { overview: TimesheetOverview }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const isAdministrator = useMembership().member.role === 'admin';
  const { period, items, totals } = overview;
  const confirmedCount = items.filter(item => item.status === 'confirmed').length;
  const unnumbered = items.filter(item => item.employeeNumber === null && !item.anonymized);
  const [firstUnnumbered] = unnumbered;

  return (
    <>
      {isAdministrator && period.to >= today && <UnlockedPeriodNotice currentPeriod={period} />}
      {period.lockedAt !== null && (
        <Notice
          tone="info"
          icon="lock-outline"
          message={t('timesheets.lockedAt', { date: formatDateTime(period.lockedAt) })}
        />
      )}
      {isAdministrator && firstUnnumbered && (
        <Notice
          tone="warning"
          message={t('timesheets.missingNumber', {
            count: unnumbered.length,
            name: firstUnnumbered.displayName,
          })}
          action={{
            label: t('common.edit'),
            onPress: () => navigation.navigate('EditMember', { memberId: firstUnnumbered.id }),
          }}
        />
      )}
      {items.length > 0 && (
        <KeyFigures
          figures={[
            { label: t('timesheets.totalHours'), value: formatHours(totals.totalHours) },
            {
              label: t('timesheets.confirmations'),
              value: t('timesheets.confirmedFraction', { confirmedCount, total: items.length }),
            },
          ]}
        />
      )}
    </>
  );
}
