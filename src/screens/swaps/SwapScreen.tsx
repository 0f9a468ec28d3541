import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common/Notice';
import type { StatusAppearance } from '../../components/common/StatusBadge';
import { DecisionButtons } from '../../components/DecisionButtons';
import { useSwap, useSwapAction } from '../../hooks/swaps';
import { QueryScreen } from '../../layout/QueryScreen';
import { Screen } from '../../layout/Screen';
import { useRouteParams } from '../../navigation/hooks';
import type { Swap } from '../../services/swaps';
import { DutyPair } from './components/DutyPair';

const STATUS_APPEARANCES: Record<Swap['status'], StatusAppearance> = {
  proposed: { tone: 'info', icon: 'timer-sand' },
  awaiting_approval: { tone: 'warning', icon: 'account-clock-outline' },
  completed: { tone: 'success', icon: 'check-circle-outline' },
  declined: { tone: 'neutral', icon: 'close-circle-outline' },
  refused: { tone: 'neutral', icon: 'close-circle-outline' },
  withdrawn: { tone: 'neutral', icon: 'undo-variant' },
  expired: { tone: 'neutral', icon: 'timer-off-outline' },
};

function SwapDetail({
  swap: { id, status, offered, requested, actions },
}: {
  swap: Swap;
}): ReactNode {
  const { t } = useTranslation();
  const runAction = useSwapAction(id);
  const message = actions.includes('accept')
    ? t('swaps.received', { name: offered.memberName })
    : t(`swaps.statuses.${status}`, { name: requested.memberName });

  return (
    <Screen
      title={t('swaps.title')}
      width="narrow"
      footer={
        actions.length > 0 && (
          <DecisionButtons
            actions={actions}
            pendingAction={runAction.isPending ? runAction.variables : undefined}
            getLabel={action => t(`swaps.actions.${action}`)}
            onPress={runAction.mutate}
          />
        )
      }
    >
      <Notice
        {...STATUS_APPEARANCES[status]}
        message={message}
        detail={t(`swaps.hints.${status}`)}
      />
      <DutyPair offered={offered} requested={requested} hasLinks />
    </Screen>
  );
}

export default function SwapScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useSwap(useRouteParams<'Swap'>().swapId);
  return (
    <QueryScreen title={t('swaps.title')} query={query}>
      {swap => <SwapDetail swap={swap} />}
    </QueryScreen>
  );
}
