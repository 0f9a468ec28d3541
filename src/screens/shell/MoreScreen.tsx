import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { OwnProfileRow } from '../../components/OwnProfileRow';
import { Screen } from '../../layout/Screen';
import { CurrentDepartmentRow } from '../departments/components/CurrentDepartmentRow';
import { DestinationGrid } from './components/DestinationGrid';

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation();

  return (
    <Screen title={t('common.navigation.more')} width="narrow">
      <CardList>
        <OwnProfileRow />
        <CurrentDepartmentRow />
      </CardList>
      <DestinationGrid />
    </Screen>
  );
}
