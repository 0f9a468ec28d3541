import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DecisionButtons } from '../../../components/DecisionButtons';
import { useLeaveAction } from '../../../hooks/leaves';
import type { LeaveAction, LeaveDetail } from '../../../services/leaves';
import { confirmAction } from '../../../store/confirmationStore';

export function LeaveButtons({
  leave: { id, status, actions, memberName },
}: {
  leave: LeaveDetail;
}): ReactNode {
  const { t } = useTranslation();
  const runAction = useLeaveAction(id);

  async function confirmLeaveAction(action: 'cancel' | 'refuse'): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`leaves.confirmations.${action}.title`),
      message: t(`leaves.confirmations.${action}.message`, { name: memberName }),
      confirmLabel: t(`leaves.confirmations.${action}.confirm`),
      cancelLabel: t(`leaves.confirmations.${action}.keep`),
    });
    if (isConfirmed) runAction.mutate(action);
  }

  function startAction(action: LeaveAction): void {
    if (action === 'refuse' || (action === 'cancel' && status === 'approved'))
      void confirmLeaveAction(action);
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
