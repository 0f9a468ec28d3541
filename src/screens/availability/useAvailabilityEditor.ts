import { useTranslation } from 'react-i18next';
import { useOwnAvailability } from '../../hooks/availability';
import { enqueueAvailabilityChanges, type AvailabilityChanges } from '../../services/availability';
import { showErrorToast, showToast } from '../../services/toast';

interface AvailabilityEditor {
  /** Rejects when the changes cannot be stored. */
  saveChanges(changes: AvailabilityChanges): Promise<unknown>;
  /** Shows the outcome in a toast, which offers to undo the changes. */
  saveUndoableChanges(changes: AvailabilityChanges): void;
}

export function useAvailabilityEditor(): AvailabilityEditor {
  const { t } = useTranslation();
  const { data: entries = [] } = useOwnAvailability();

  function saveChanges(changes: AvailabilityChanges): Promise<AvailabilityChanges> {
    return enqueueAvailabilityChanges(entries, changes);
  }

  function offerUndo(undoChanges: AvailabilityChanges): void {
    const onPress = (): void => void saveChanges(undoChanges).catch(showErrorToast);
    showToast({ message: t('availability.saved'), action: { label: t('common.undo'), onPress } });
  }

  return {
    saveChanges,
    saveUndoableChanges: changes => void saveChanges(changes).then(offerUndo, showErrorToast),
  };
}
