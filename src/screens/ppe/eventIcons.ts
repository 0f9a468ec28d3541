import type { IconName } from '../../components/common/Icon';
import type { PpeEventType } from '../../services/ppe';

export const EVENT_ICONS: Record<PpeEventType, IconName> = {
  issued: 'account-arrow-left-outline',
  returned: 'archive-arrow-down-outline',
  cleaned: 'washing-machine',
  sent_to_repair: 'wrench-outline',
  repaired: 'wrench-check-outline',
  retired: 'cancel',
  disposed: 'trash-can-outline',
};
