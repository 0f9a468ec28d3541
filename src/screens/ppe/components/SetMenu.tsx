import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionMenu } from '../../../components/common/ActionMenu';
import { useAppNavigation } from '../../../navigation/hooks';
import type { PpeEventType, PpeSet } from '../../../services/ppe';
import { EVENT_ICONS } from '../eventIcons';

interface SetMenuProps {
  set: PpeSet;
  onRecordEvent(type: PpeEventType): void;
}

export function SetMenu({ set, onRecordEvent }: SetMenuProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasUsableItems = set.items.some(item => item.status !== 'retired');

  return (
    <ActionMenu
      title={set.displayName}
      actions={[
        set.active && {
          label: t('ppe.add'),
          icon: 'plus',
          onPress: () =>
            navigation.navigate('NewPpeItem', { memberId: set.id, type: set.missingTypes[0] }),
        },
        hasUsableItems && {
          label: t('ppe.actions.cleaned'),
          icon: EVENT_ICONS.cleaned,
          onPress: () => onRecordEvent('cleaned'),
        },
        set.items.length > 0 && {
          label: t('ppe.actions.returned'),
          icon: EVENT_ICONS.returned,
          onPress: () => onRecordEvent('returned'),
        },
        hasUsableItems && {
          label: t('labels.print'),
          icon: 'qrcode',
          onPress: () => navigation.navigate('Labels', { targetType: 'ppe', memberId: set.id }),
        },
      ]}
    />
  );
}
