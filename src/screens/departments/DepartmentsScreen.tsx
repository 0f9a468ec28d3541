import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { CardList } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { ListRow } from '../../components/common/ListRow';
import { StatusBadge } from '../../components/common/StatusBadge';
import { useLeaveDepartment } from '../../hooks/departments';
import { useMembership } from '../../hooks/useMembership';
import { Screen } from '../../layout/Screen';
import { useAppNavigation } from '../../navigation/hooks';
import { confirmAction } from '../../store/confirmationStore';
import { useSessionStore } from '../../store/sessionStore';

export default function DepartmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { department: current } = useMembership();
  const account = useSessionStore(state => state.account);
  const leaveDepartment = useLeaveDepartment();

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('departments.leaveTitle', { name: current.name }),
      message: t('departments.leaveMessage'),
      confirmLabel: t('departments.leave'),
    });
    if (isConfirmed) leaveDepartment.mutate();
  }

  return (
    <Screen title={t('departments.switchTitle')} subtitle={account?.email} width="narrow">
      <CardList>
        {account?.memberships.map(({ department, member }) => (
          <ListRow
            key={department.id}
            leading={<IconTile icon="fire-station" />}
            title={department.name}
            subtitle={t(`members.roles.${member.role}`)}
            trailing={
              department.id === current.id && (
                <StatusBadge tone="success" icon="check" label={t('departments.current')} />
              )
            }
            onPress={() => useSessionStore.setState({ selectedDepartmentId: department.id })}
          />
        ))}
      </CardList>
      {account?.canCreateDepartment && (
        <Button
          variant="outlined"
          icon="plus"
          label={t('departments.create')}
          onPress={() => navigation.navigate('NewDepartment')}
        />
      )}
      <Button
        variant="destructive"
        label={t('departments.leave')}
        isBusy={leaveDepartment.isPending}
        onPress={() => void confirmLeaving()}
      />
    </Screen>
  );
}
