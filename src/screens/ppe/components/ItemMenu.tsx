import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu, type MenuAction } from '../../../components/common/ActionMenu';
import { useFileExport } from '../../../components/media/useFileExport';
import { getLanguage } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PpeItem } from '../../../services/ppe';
import { getItemName } from '../itemStatus';

export function ItemMenu({
  item,
  eventActions,
}: {
  item: PpeItem;
  eventActions: MenuAction[];
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { exportFile, exportDialog } = useFileExport();
  const name = getItemName(item);
  const exportHistory = (): void =>
    exportFile({
      url: '/reports/ppe',
      params: { itemId: item.id, format: 'pdf', language: getLanguage() },
      fileName: `${name}.pdf`,
    });
  return (
    <>
      <ActionMenu
        title={name}
        actions={[
          {
            label: t('common.edit'),
            icon: 'pencil-outline',
            onPress: () => navigation.navigate('EditPpeItem', { itemId: item.id }),
          },
          ...eventActions,
          item.status !== 'retired' && {
            label: t('labels.printOne'),
            icon: 'qrcode',
            onPress: () => navigation.navigate('Labels', { targetType: 'ppe', id: item.id }),
          },
          { label: t('ppe.history.export'), icon: 'file-export-outline', onPress: exportHistory },
        ]}
      />
      {exportDialog}
    </>
  );
}
