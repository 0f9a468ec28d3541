import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateTile } from '../../../components/common/DateTile';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { useStationNameLookup } from '../../../hooks/stations';
import { usePendingSheets } from '../../../hooks/trainingRecords';
import { useDepartmentNow } from '../../../hooks/useDepartmentTime';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { TrainingSession } from '../../../services/trainingSessions';
import { formatTimeRange } from '../../../utils/dateFormat';
import { OFFICER_ROLES } from '../../../utils/permissions';
import { joinDetails } from '../../../utils/text';

export function PendingAttendanceBadge(): ReactNode {
  const { t } = useTranslation();
  return <StatusBadge tone="neutral" icon="cloud-upload-outline" label={t('sync.pendingBadge')} />;
}

interface TrainingSessionRowProps {
  session: TrainingSession;
  showsDate?: boolean;
  /** By default, opens the session. */
  onPress?(): void;
}

export function TrainingSessionRow({
  session,
  showsDate,
  onPress,
}: TrainingSessionRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useDepartmentNow();
  const { member } = useMembership();
  const getStationName = useStationNameLookup();
  const { id, courseName, stationId, start, end, attendeeCount } = session;
  const isPending = usePendingSheets().some(sheet => sheet.id === id);

  function renderStatus(): ReactNode {
    if (isPending) return <PendingAttendanceBadge />;
    if (attendeeCount > 0) {
      return (
        <StatusBadge
          tone="neutral"
          icon="check"
          label={t('training.attendance.count', { count: attendeeCount })}
        />
      );
    }
    const needsAttendance = end < now && OFFICER_ROLES.includes(member.role);
    return (
      needsAttendance && (
        <StatusBadge
          tone="warning"
          icon="alert-outline"
          label={t('training.attendance.toRecord')}
        />
      )
    );
  }

  return (
    <ListRow
      leading={showsDate ? <DateTile date={start} /> : <IconTile icon="school-outline" />}
      title={courseName}
      subtitle={joinDetails(
        formatTimeRange(start, end),
        stationId ? getStationName(stationId) : t('common.allStations'),
      )}
      trailing={renderStatus()}
      onPress={onPress ?? (() => navigation.navigate('TrainingSession', { sessionId: id }))}
    />
  );
}
