import { useTranslation } from 'react-i18next';
import { useCreateAssignment } from '../../hooks/assignments';
import { showToast } from '../../services/toast';
import { formatExclusionReasons } from '../../utils/eligibilityFormat';
import { joinDetails } from '../../utils/text';

export function useAssignMember(
  slot: { shiftId: string; slotId: string },
  onAssigned?: () => void,
): (memberId: string) => void {
  const { t } = useTranslation();
  const createAssignment = useCreateAssignment(({ displayName, warnings }) => {
    onAssigned?.();
    showToast({
      tone: warnings.length > 0 ? 'info' : 'success',
      message: joinDetails(
        t('shifts.crew.assigned', { name: displayName }),
        formatExclusionReasons(warnings),
      ),
    });
  });

  return memberId => {
    if (!createAssignment.isPending) createAssignment.mutate({ ...slot, memberId });
  };
}
