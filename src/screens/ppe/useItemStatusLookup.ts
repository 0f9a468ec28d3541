import { usePendingInspections } from '../../hooks/inspections';
import { useToday } from '../../hooks/useDepartmentTime';
import type { PpeItem } from '../../services/ppe';
import { applyPendingToPpeItem } from '../../utils/pendingInspections';
import { getItemStatus, type ItemStatus } from './itemStatus';

/** `getItemStatus` for today, counting the failed inspections that are waiting to be sent. */
export function useItemStatusLookup(): (item: PpeItem) => ItemStatus {
  const today = useToday();
  const pendingInspections = usePendingInspections();
  return item => getItemStatus(applyPendingToPpeItem(item, pendingInspections), today);
}
