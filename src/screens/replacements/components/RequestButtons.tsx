import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Row } from '../../../components/common/Row';
import { useReplacementAction } from '../../../hooks/replacements';
import type { Replacement } from '../../../services/replacements';
import { confirmAction } from '../../../store/confirmationStore';
import { useRequestActions, type RequestAction } from '../useRequestActions';
import { AssignButton } from './AssignButton';

interface ActionButtonProps {
  action: Exclude<RequestAction, 'assign'>;
  replacement: Replacement;
}

function ActionButton({ action, replacement }: ActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useReplacementAction(action);
  const { id, assignmentId, requesterName: name } = replacement;
  const label = t(`replacements.actions.${action}`);

  async function runAction(): Promise<void> {
    const isConfirmed =
      action === 'approve' ||
      (await confirmAction({
        title: t(`replacements.confirmations.${action}.title`),
        message: t(`replacements.confirmations.${action}.${assignmentId ? 'shift' : 'slot'}`, {
          name,
        }),
        confirmLabel: label,
        cancelLabel: t('replacements.confirmations.keep'),
      }));
    if (isConfirmed) mutation.mutate(id);
  }

  return (
    <Button
      size="large"
      variant={action === 'approve' ? 'filled' : 'outlined'}
      label={label}
      isBusy={mutation.isPending}
      onPress={() => void runAction()}
    />
  );
}

export function RequestButtons({ replacement }: { replacement: Replacement }): ReactNode {
  const actions = useRequestActions(replacement);
  if (actions.length === 0) return null;
  return (
    <Row>
      {actions.map(action =>
        action === 'assign' ? (
          <AssignButton key={action} replacement={replacement} />
        ) : (
          <ActionButton key={action} action={action} replacement={replacement} />
        ),
      )}
    </Row>
  );
}
