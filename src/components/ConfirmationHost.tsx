import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { registerConfirmationHost, useConfirmationStore } from '../store/confirmationStore';
import { Button } from './common/Button';
import { SheetFrame } from './common/SheetFrame';
import { Text } from './common/Text';

/**
 * Shows the question that `confirmAction` is waiting on. iOS presents a modal only from the topmost
 * one, so the root and each open sheet have a host, and the host mounted last is the active one.
 */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const hostId = useId();
  const pending = useConfirmationStore(state =>
    state.hostIds.at(-1) === hostId ? state.pending : null,
  );
  useEffect(() => registerConfirmationHost(hostId), [hostId]);
  if (!pending) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.back'), resolve } = pending;
  return (
    <SheetFrame
      title={title}
      onClose={() => resolve(false)}
      footer={
        <>
          <Button label={confirmLabel} onPress={() => resolve(true)} />
          <Button variant="outlined" label={cancelLabel} onPress={() => resolve(false)} />
        </>
      }
    >
      <Text color="onSurfaceVariant">{message}</Text>
    </SheetFrame>
  );
}
