import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { useMembership } from '../../../hooks/useMembership';
import { showErrorToast, showToast } from '../../../services/toast';
import { canEditPrevention } from '../../../utils/preventionPermissions';

interface RecordActionsProps {
  title: string;
  record: { id: string; archived: boolean };
  onUpdate(changes: { id: string; archived: boolean }): Promise<unknown>;
  onEdit(): void;
}

/** Edit, archive and restore, for the members who may. */
export function RecordActions({ title, record, onUpdate, onEdit }: RecordActionsProps): ReactNode {
  const { t } = useTranslation();
  if (!canEditPrevention(useMembership().member)) return null;

  function setArchived(archived: boolean): void {
    const undoAction = { label: t('common.undo'), onPress: () => setArchived(false) };
    const toast = archived
      ? { message: t('prevention.archive.archived'), action: undoAction }
      : { message: t('prevention.archive.restored') };
    onUpdate({ id: record.id, archived }).then(() => showToast(toast), showErrorToast);
  }

  return (
    <ActionMenu
      title={title}
      actions={[
        { icon: 'pencil-outline', label: t('common.edit'), onPress: onEdit },
        record.archived
          ? {
              icon: 'archive-arrow-up-outline',
              label: t('prevention.archive.restore'),
              onPress: () => setArchived(false),
            }
          : {
              icon: 'archive-outline',
              label: t('prevention.archive.archive'),
              description: t('prevention.archive.consequence'),
              isDestructive: true,
              onPress: () => setArchived(true),
            },
      ]}
    />
  );
}
