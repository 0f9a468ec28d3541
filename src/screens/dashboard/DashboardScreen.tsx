import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { QueryView } from '../../components/QueryView';
import { StationFilter } from '../../components/StationFilter';
import { useDashboard } from '../../hooks/dashboard';
import { useStationOptions } from '../../hooks/stations';
import { useToday } from '../../hooks/useDepartmentTime';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { formatDay } from '../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../utils/text';
import { AlertBellButton } from '../alerts/components/AlertBellButton';
import { NotificationBanner } from '../alerts/components/NotificationBanner';
import { CustomizationSheet } from './components/CustomizationSheet';
import { WidgetGrid } from './components/WidgetGrid';

export function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const date = capitalizeFirstLetter(formatDay(useToday()));
  const [firstName] = useMembership().member.displayName.split(' ');
  const dashboardQuery = useDashboard();
  const [isCustomizing, setIsCustomizing] = useState(false);
  const isCompact = useLayoutSize() === 'compact';
  // A phone has no room for the station filter beside the greeting.
  const hasFilterRow = useStationOptions().length > 1 && isCompact;

  return (
    <Screen
      title={t('dashboard.greeting', { name: firstName })}
      overline={hasFilterRow ? undefined : date}
      headerActions={
        <>
          {!hasFilterRow && <StationFilter />}
          <AlertBellButton />
        </>
      }
    >
      {hasFilterRow && (
        <View style={styles.filterRow}>
          <Text color="onSurfaceVariant">{date}</Text>
          <StationFilter />
        </View>
      )}
      <NotificationBanner />
      <QueryView query={dashboardQuery}>
        {dashboard => (
          <>
            <WidgetGrid dashboard={dashboard} />
            <Button
              variant="text"
              icon="view-dashboard-edit-outline"
              label={t('dashboard.customize')}
              onPress={() => setIsCustomizing(true)}
            />
            {isCustomizing && (
              <CustomizationSheet dashboard={dashboard} onClose={() => setIsCustomizing(false)} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filterRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: -4,
  },
});
