import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { useAppNavigation } from '../../../navigation/hooks';
import { useImportAction } from '../../imports/useImportAction';

export function InventoryMenu(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const importAction = useImportAction('ppe');

  return (
    <ActionMenu
      title={t('ppe.title')}
      actions={[
        {
          icon: 'chart-bar',
          label: t('ppe.retirements.title'),
          onPress: () => navigation.navigate('PpeRetirements'),
        },
        {
          icon: 'qrcode',
          label: t('labels.print'),
          onPress: () => navigation.navigate('Labels', { targetType: 'ppe' }),
        },
        {
          icon: 'format-list-checks',
          label: t('inspections.checklists.title'),
          onPress: () => navigation.navigate('Checklists', { targetType: 'ppe' }),
        },
        importAction ?? false,
      ]}
    />
  );
}
