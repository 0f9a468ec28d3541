import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { useProposeSwap } from '../../../hooks/swaps';
import { useAppNavigation } from '../../../navigation/hooks';
import { closeThenRun } from '../../../platform/modalDismissal';
import type { Duty, Swap } from '../../../services/swaps';
import { DutyPair } from './DutyPair';

interface ProposalSheetProps {
  offered: Duty;
  requested: Duty;
  onClose(): void;
}

export function ProposalSheet({ offered, requested, onClose }: ProposalSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const proposeSwap = useProposeSwap();
  const proposal = { offeredAssignmentId: offered.id, requestedAssignmentId: requested.id };

  function openSwap({ id }: Swap): void {
    void closeThenRun(onClose, () => navigation.replace('Swap', { swapId: id }));
  }

  return (
    <Sheet
      title={t('swaps.title')}
      onClose={onClose}
      footer={
        <Button
          size="large"
          icon="send-outline"
          label={t('swaps.propose.submit')}
          isBusy={proposeSwap.isPending}
          onPress={() => proposeSwap.mutate(proposal, { onSuccess: openSwap })}
        />
      }
    >
      <DutyPair offered={offered} requested={requested} />
      <Text variant="secondary">{t('swaps.hints.proposed')}</Text>
    </Sheet>
  );
}
