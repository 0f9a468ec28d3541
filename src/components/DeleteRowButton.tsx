import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmAction } from '../store/confirmationStore';
import { IconButton } from './common/IconButton';

interface DeleteRowButtonProps {
  /** Names the record. Followed by a question mark, it is the confirmation's title. */
  label: string;
  consequence: string;
  onDelete(): void;
}

export function DeleteRowButton({ label, consequence, onDelete }: DeleteRowButtonProps): ReactNode {
  const { t } = useTranslation();

  async function confirmDeletion(): Promise<void> {
    const confirmation = {
      title: `${label}?`,
      message: consequence,
      confirmLabel: t('common.delete'),
    };
    if (await confirmAction(confirmation)) onDelete();
  }

  return (
    <IconButton
      icon="trash-can-outline"
      color="onSurfaceVariant"
      label={label}
      onPress={() => void confirmDeletion()}
    />
  );
}
