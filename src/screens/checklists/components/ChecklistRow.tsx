import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/common/IconButton';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { useDeleteChecklist } from '../../../hooks/checklists';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Checklist } from '../../../services/checklists';
import { confirmAction } from '../../../store/confirmationStore';
import { joinDetails } from '../../../utils/text';

export function ChecklistRow({ checklist }: { checklist: Checklist }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const deleteChecklist = useDeleteChecklist();
  const { id, targetType, name, sections } = checklist;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('inspections.checklists.deleteTitle', { name }),
      message: t('inspections.checklists.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) deleteChecklist.mutate(id);
  }

  return (
    <ListRow
      leading={<IconTile icon="format-list-checks" />}
      title={name}
      subtitle={joinDetails(
        t('inspections.checklists.itemCount', {
          count: sections.flatMap(({ items }) => items).length,
        }),
        t('inspections.checklists.sectionCount', { count: sections.length }),
      )}
      control={
        <IconButton
          icon="trash-can-outline"
          color="onSurfaceVariant"
          label={t('inspections.checklists.deleteNamed', { name })}
          onPress={() => void confirmDeletion()}
        />
      }
      onPress={() => navigation.navigate('EditChecklist', { targetType, checklistId: id })}
    />
  );
}
