import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useActivity } from '../../hooks/activities';
import { useMembership } from '../../hooks/useMembership';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useAppNavigation, useRouteParams } from '../../navigation/hooks';
import type { ActivityDetail } from '../../services/activities';
import { canManageStation, OFFICER_ROLES } from '../../utils/permissions';
import { ActivityDetails } from './components/ActivityDetails';
import { ActivityMenu } from './components/ActivityMenu';
import { LockedPeriodNotice } from './components/LockedPeriodNotice';

function ActivityContent({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const { id, typeName, number, stationId, isLocked } = activity;
  const managesStation = canManageStation(member, stationId);
  const canEdit = OFFICER_ROLES.includes(member.role) && !isLocked;

  return (
    <Screen
      title={typeName}
      subtitle={number || undefined}
      headerActions={canEdit && managesStation && <ActivityMenu activity={activity} />}
      footer={
        canEdit && (
          <Button
            size="large"
            icon="pencil-outline"
            label={t(managesStation ? 'activities.edit' : 'activities.editAttendees')}
            onPress={() => navigation.navigate('EditActivity', { activityId: id })}
          />
        )
      }
    >
      {isLocked && <LockedPeriodNotice />}
      <ActivityDetails activity={activity} />
    </Screen>
  );
}

export default function ActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useActivity(useRouteParams<'Activity'>().activityId);
  return (
    <QueryScreen title={t('activities.one')} query={query}>
      {activity => <ActivityContent activity={activity} />}
    </QueryScreen>
  );
}
