import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { QueryView } from '../../components/QueryView';
import { StationFilter } from '../../components/StationFilter';
import { useDashboard } from '../../hooks/dashboard';
import { useToday } from '../../hooks/useDepartmentTime';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { formatDay } from '../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../utils/text';
import { AlertBellButton } from '../alerts/components/AlertBellButton';
import { NotificationBanner } from '../alerts/components/NotificationBanner';
import { CustomizationSheet } from './components/CustomizationSheet';
import { WidgetGrid } from './components/WidgetGrid';

export default function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [firstName] = useMembership().member.displayName.split(' ');
  const dashboardQuery = useDashboard();
  const [isCustomizing, setIsCustomizing] = useState(false);

  return (
    <Screen
      title={t('dashboard.greeting', { name: firstName })}
      overline={capitalizeFirstLetter(formatDay(today))}
      headerActions={
        <>
          <StationFilter />
          <AlertBellButton />
        </>
      }
    >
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
