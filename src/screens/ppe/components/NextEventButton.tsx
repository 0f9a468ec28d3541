import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import type { PpeEventType, PpeItem } from '../../../services/ppe';
import { showToast } from '../../../services/toast';
import { EVENT_ICONS } from '../eventIcons';
import { findNextEvent } from '../itemActions';

interface NextEventButtonProps {
  item: PpeItem;
  onRecordEvent(type: PpeEventType): void;
}

/** The event that the item is waiting for, if any. The others are in its menu. */
export function NextEventButton({ item, onRecordEvent }: NextEventButtonProps): ReactNode {
  const { t } = useTranslation();
  const type = findNextEvent(item);
  if (!type) return null;

  const refuseIssue = (): void =>
    showToast({ message: t('ppe.errors.ppe_retired'), tone: 'error' });
  return (
    <Button
      variant="outlined"
      icon={EVENT_ICONS[type]}
      label={t(type === 'repaired' ? 'ppe.returnToService' : `ppe.actions.${type}`)}
      onPress={item.status === 'retired' ? refuseIssue : () => onRecordEvent(type)}
    />
  );
}
