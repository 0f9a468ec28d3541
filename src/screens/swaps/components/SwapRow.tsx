import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Swap } from '../../../services/swaps';
import { formatDayAndMonth } from '../../../utils/dateFormat';
import { formatCrewNames } from '../../replacements/replacementText';

/** A pending swap. */
export function SwapRow({ swap: { id, offered, requested, actions } }: { swap: Swap }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const colleagueNames = [offered, requested]
    .filter(({ memberId }) => memberId !== member.id)
    .map(({ memberName }) => memberName);
  const expectedAction = actions.find(action => action === 'accept' || action === 'approve');
  return (
    <ListRow
      leading={<IconTile icon="swap-vertical" />}
      title={formatCrewNames(colleagueNames)}
      subtitle={t('swaps.dates', {
        first: formatDayAndMonth(offered.start),
        second: formatDayAndMonth(requested.start),
      })}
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
