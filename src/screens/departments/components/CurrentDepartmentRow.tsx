import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';

export function CurrentDepartmentRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { department } = useMembership();
  return (
    <ListRow
      leading={<IconTile icon="fire-station" />}
      title={department.name}
      subtitle={t('departments.switchTitle')}
      onPress={() => navigation.navigate('Departments')}
    />
  );
}
