import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StationFilter } from '../../components/StationFilter';
import { useToday } from '../../hooks/useDepartmentTime';
import { Screen } from '../../layout/Screen';
import { formatDay } from '../../utils/dateFormat';
import { capitalizeFirstLetter } from '../../utils/text';

export default function DashboardScreen(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Screen
      title={t('common.navigation.home')}
      overline={capitalizeFirstLetter(formatDay(today))}
      headerActions={<StationFilter />}
    >
      {null}
    </Screen>
  );
}
