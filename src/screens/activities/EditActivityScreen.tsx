import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useActivity, useUpdateActivity } from '../../hooks/activities';
import { useMembership } from '../../hooks/useMembership';
import { QueryScreen } from '../../layout/QueryScreen';
import { useRouteParams } from '../../navigation/hooks';
import type { ActivityDetail } from '../../services/activities';
import { canManageStation } from '../../utils/permissions';
import { toTimeRangeValues } from '../../utils/timeRangeForm';
import { ActivityFields } from './components/ActivityFields';
import { ActivityForm } from './components/ActivityForm';

function EditActivityForm({ activity }: { activity: ActivityDetail }): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const updateActivity = useUpdateActivity();
  // A live update must not advance the version on which the typed values are based.
  const [version] = useState(activity.version);
  const { id, stationId, attendees, isLocked } = activity;
  const initialValues = {
    ...activity,
    ...toTimeRangeValues(activity),
    memberIds: attendees.map(attendee => attendee.id),
  };

  return canManageStation(member, stationId) ? (
    <ActivityForm
      title={t('activities.edit')}
      fields={<ActivityFields />}
      initialValues={initialValues}
      isLocked={isLocked}
      onSave={changes => updateActivity.mutateAsync({ ...changes, id, version })}
    />
  ) : (
    <ActivityForm
      title={t('activities.editAttendees')}
      initialValues={initialValues}
      isLocked={isLocked}
      onSave={({ memberIds }) => updateActivity.mutateAsync({ memberIds, id, version })}
    />
  );
}

export default function EditActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useActivity(useRouteParams<'EditActivity'>().activityId);
  return (
    <QueryScreen title={t('activities.edit')} query={query}>
      {activity => <EditActivityForm activity={activity} />}
    </QueryScreen>
  );
}
