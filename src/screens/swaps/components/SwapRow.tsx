import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Swap } from '../../../services/swaps';
import { toCalendarDate } from '../../../utils/calendarDate';
import { formatDateTime, formatDayAndMonth, formatTime } from '../../../utils/dateFormat';
import { joinWithAnd } from '../../../utils/listFormat';

/** Times are shown only when the dates are the same. */
function formatStarts(first: string, second: string): { first: string; second: string } {
  return toCalendarDate(first) === toCalendarDate(second)
    ? { first: formatDateTime(first), second: formatTime(second) }
    : { first: formatDayAndMonth(first), second: formatDayAndMonth(second) };
}

/** A pending swap. */
export function SwapRow({ swap: { id, offered, requested, actions } }: { swap: Swap }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const isCompact = useLayoutSize() === 'compact';
  const colleagueNames = [offered, requested]
    .filter(({ memberId }) => memberId !== member.id)
    .map(({ memberName }) => memberName);
  const expectedAction = actions.find(action => action === 'accept' || action === 'approve');
  return (
    <ListRow
      leading={!isCompact && <IconTile icon="calendar-sync-outline" />}
      title={joinWithAnd(colleagueNames)}
      subtitle={t('swaps.dates', formatStarts(offered.start, requested.start))}
      trailing={
        <StatusBadge
          tone={expectedAction ? 'warning' : 'neutral'}
          icon={expectedAction ? 'bell-ring-outline' : 'timer-sand'}
          label={t(`swaps.badges.${expectedAction ?? 'waiting'}`)}
        />
      }
      onPress={() => navigation.navigate('Swap', { swapId: id })}
    />
  );
}
