import type { ReactNode } from 'react';
import { DateTile } from '../../../components/common/DateTile';
import { ListRow } from '../../../components/common/ListRow';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Leave } from '../../../services/leaves';
import { formatLeaveDates, formatLeaveDuration } from '../leaveText';
import { LeaveBadge } from './LeaveBadge';

interface LeaveRowProps {
  leave: Leave;
  /** Defaults to opening the leave's screen. */
  onPress?(): void;
}

export function LeaveRow({ leave, onPress }: LeaveRowProps): ReactNode {
  const navigation = useAppNavigation();
  const isOwnLeave = useMembership().member.id === leave.memberId;
  return (
    <ListRow
      leading={<DateTile date={leave.startsOn} />}
      title={formatLeaveDates(leave)}
      subtitle={isOwnLeave ? formatLeaveDuration(leave) : leave.memberName}
      trailing={<LeaveBadge status={leave.status} />}
      onPress={onPress ?? (() => navigation.navigate('Leave', { leaveId: leave.id }))}
    />
  );
}
