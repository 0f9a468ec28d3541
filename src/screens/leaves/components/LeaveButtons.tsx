import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButtons } from '../../../components/DecisionButtons';
import { useLeaveAction } from '../../../hooks/leaves';
import type { LeaveAction, LeaveDetail } from '../../../services/leaves';
import { confirmAction } from '../../../store/confirmationStore';

export function LeaveButtons({
  leave: { id, status, actions },
}: {
  leave: LeaveDetail;
}): ReactNode {
  const { t } = useTranslation();
  const runAction = useLeaveAction(id);

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('leaves.cancellation.title'),
      message: t('leaves.cancellation.message'),
      confirmLabel: t('leaves.cancellation.confirm'),
      cancelLabel: t('leaves.cancellation.keep'),
    });
    if (isConfirmed) runAction.mutate('cancel');
  }

  function startAction(action: LeaveAction): void {
    if (action === 'cancel' && status === 'approved') void confirmCancellation();
    else runAction.mutate(action);
  }

  return (
    <DecisionButtons
      actions={actions}
      pendingAction={runAction.isPending ? runAction.variables : undefined}
      getLabel={action => t(`leaves.actions.${action}`)}
      onPress={startAction}
    />
  );
}
