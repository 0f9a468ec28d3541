import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateActivity } from '../../hooks/activities';
import { useDepartmentNow } from '../../hooks/useDepartmentTime';
import { parseWallClock } from '../../utils/calendarDate';
import { toTimeRangeValues } from '../../utils/timeRangeForm';
import { useDefaultStationId } from '../shifts/useDefaultStationId';
import { ActivityFields } from './components/ActivityFields';
import { ActivityForm } from './components/ActivityForm';

export default function NewActivityScreen(): ReactNode {
  const { t } = useTranslation();
  const createActivity = useCreateActivity();
  const stationId = useDefaultStationId();
  const end = useDepartmentNow();
  const start = parseWallClock(end).subtract(1, 'hour').format('YYYY-MM-DDTHH:mm');

  return (
    <ActivityForm
      title={t('activities.new')}
      fields={<ActivityFields />}
      initialValues={{
        ...toTimeRangeValues({ start, end }),
        typeId: '',
        stationId,
        number: '',
        notes: '',
        memberIds: [],
      }}
      onSave={activity => createActivity.mutateAsync(activity)}
    />
  );
}
