import { useTranslation } from 'react-i18next';
import { usePendingInspections } from '../../hooks/inspections';
import { useToday } from '../../hooks/useDepartmentTime';
import type { PpeItem } from '../../services/ppe';
import { applyPendingToPpeItem } from '../../utils/pendingInspections';
import { getItemStatus, type ItemStatus } from './itemStatus';

/** `getItemStatus` for today, counting the inspections that are waiting to be sent. */
export function useItemStatusLookup(): (item: PpeItem) => ItemStatus {
  const { t } = useTranslation();
  const today = useToday();
  const pendingInspections = usePendingInspections();

  return storedItem => {
    const item = applyPendingToPpeItem(storedItem, pendingInspections);
    const isPending = pendingInspections.some(({ targetId }) => targetId === item.id);
    if (!isPending || item.status !== 'in_service') return getItemStatus(item, today);
    return {
      tone: 'neutral',
      icon: 'cloud-upload-outline',
      label: t('sync.pendingBadge'),
      detail: t('ppe.inspected'),
    };
  };
}
