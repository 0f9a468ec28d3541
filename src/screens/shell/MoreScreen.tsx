import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { OwnProfileRow } from '../../components/OwnProfileRow';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { DestinationGrid } from './components/DestinationGrid';

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { department } = useMembership();

  return (
    <Screen title={t('common.navigation.more')} width="narrow">
      <CardList>
        <OwnProfileRow />
        <ListRow
          leading={<IconTile icon="fire-station" />}
          title={department.name}
          subtitle={t('departments.switchTitle')}
          onPress={() => navigation.navigate('Departments')}
        />
      </CardList>
      <DestinationGrid />
    </Screen>
  );
}
