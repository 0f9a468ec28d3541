import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmationStore } from '../store/confirmationStore';
import { Button } from './common/Button';
import { Sheet } from './common/Sheet';
import { Text } from './common/Text';

/** Shows the question that `confirmAction` is waiting on. */
export function ConfirmationHost(): ReactNode {
  const { t } = useTranslation();
  const pending = useConfirmationStore(state => state.pending);
  if (!pending) return null;

  const { title, message, confirmLabel, cancelLabel = t('common.back'), resolve } = pending;
  return (
    <Sheet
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
    </Sheet>
  );
}
