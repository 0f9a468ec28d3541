import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { HOURS_CATEGORIES } from '../../../constants/payroll';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useMembership } from '../../../hooks/useMembership';
import type { Timesheet } from '../../../services/timesheets';
import { formatHours } from '../../../utils/numberFormat';
import { needsConfirmation } from '../needsConfirmation';
import { TimesheetStatusBadge } from './TimesheetStatusBadge';

export function TotalsCard({ timesheet }: { timesheet: Timesheet }): ReactNode {
  const { t } = useTranslation();
  const { member: viewer } = useMembership();
  const isCompact = useLayoutSize() === 'compact';
  const { id, totals, status } = timesheet;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="title">{formatHours(totals.totalHours)}</Text>
        <View>
          <TimesheetStatusBadge status={status} />
        </View>
      </View>
      <View style={[styles.categories, !isCompact && styles.categoryColumns]}>
        {HOURS_CATEGORIES.filter(category => totals[category] > 0).map(category => (
          <View key={category} style={isCompact && styles.row}>
            <Text variant="secondary">{t(`timesheets.categories.${category}`)}</Text>
            <Text variant={isCompact ? 'secondaryStrong' : 'heading'}>
              {formatHours(totals[category])}
            </Text>
          </View>
        ))}
      </View>
      {id === viewer.id && needsConfirmation(timesheet) && (
        <Text variant="caption">
          {t(status === 'changed' ? 'timesheets.changedHint' : 'timesheets.confirmHint')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  categories: { rowGap: 8 },
  categoryColumns: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 32 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
