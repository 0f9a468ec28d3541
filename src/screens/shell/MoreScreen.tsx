import { CommonActions } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { Section } from '../../components/common/Section';
import { OwnProfileRow } from '../../components/OwnProfileRow';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { NAVIGATION_GROUPS } from '../../navigation/routeDefinition';
import { useNavigationItems } from '../../navigation/useNavigationItems';

export default function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { department } = useMembership();
  const items = useNavigationItems().filter(item => !item.isTab);
  const groups = NAVIGATION_GROUPS.filter(group => items.some(item => item.group === group));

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
      {groups.map(group => (
        <Section key={group} title={t(`common.navigation.groups.${group}`)}>
          <CardList>
            {items
              .filter(item => item.group === group)
              .map(item => (
                <ListRow
                  key={item.routeName}
                  leading={<IconTile icon={item.icon} />}
                  title={item.label}
                  onPress={() => navigation.dispatch(CommonActions.navigate(item.routeName))}
                />
              ))}
          </CardList>
        </Section>
      ))}
    </Screen>
  );
}
