import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { Text } from '../../../components/common/Text';
import { ENTRY_ICONS } from '../../../constants/payroll';
import { useAppNavigation } from '../../../navigation/hooks';
import type { TimesheetEntry } from '../../../services/timesheets';
import { formatTimeRange } from '../../../utils/dateFormat';
import { formatHours } from '../../../utils/numberFormat';
import { joinDetails } from '../../../utils/text';

export function EntryRow({ entry }: { entry: TimesheetEntry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id, kind, shiftId, name, start, end, hours, isAdjusted, isDuringShift } = entry;
  const times = start && end && formatTimeRange(start, end);
  const rowProps = {
    leading: <IconTile icon={ENTRY_ICONS[kind]} />,
    trailing: <Text variant="bodyStrong">{formatHours(hours)}</Text>,
  };

  if (kind === 'training') {
    return (
      <ListRow {...rowProps} title={name} subtitle={t('timesheets.categories.trainingHours')} />
    );
  }
  if (shiftId) {
    return (
      <ListRow
        {...rowProps}
        title={t(`timesheets.categories.${kind === 'shift' ? 'stationHours' : 'onCallHours'}`)}
        subtitle={joinDetails(times, name, isAdjusted && t('timesheets.overridden'))}
        onPress={() => navigation.navigate('Shift', { shiftId })}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      title={name}
      subtitle={joinDetails(
        times,
        isAdjusted && t('activities.minimumApplied'),
        isDuringShift && t('activities.duringShift'),
      )}
      onPress={() => navigation.navigate('Activity', { activityId: id })}
    />
  );
}
