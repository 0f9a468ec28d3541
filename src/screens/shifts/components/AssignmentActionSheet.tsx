import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components/common/ActionMenu';
import { useCancelAssignment, useUpdateAssignment } from '../../../hooks/assignments';
import { useDepartmentNow } from '../../../hooks/useDepartmentTime';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Assignment } from '../../../services/assignments';
import type { Shift } from '../../../services/shifts';
import { confirmAction } from '../../../store/confirmationStore';
import { hasStarted } from '../../../utils/localRange';
import { useActiveRequest } from '../../replacements/useRequestTargets';

interface AssignmentActionSheetProps {
  shift: Shift;
  assignment: Assignment;
  onRequestReplacement(): void;
  onClose(): void;
}

export function AssignmentActionSheet({
  shift,
  assignment,
  onRequestReplacement,
  onClose,
}: AssignmentActionSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useDepartmentNow();
  const updateAssignment = useUpdateAssignment();
  const cancelAssignment = useCancelAssignment();
  const { id, memberId, displayName: name, status } = assignment;
  const canRecordAttendance = shift.status !== 'planned' && hasStarted(assignment, now);
  const isReplaceable = shift.status === 'confirmed' && status === 'assigned';
  const replacementId = useActiveRequest({ shiftId: shift.id, assignment })?.id;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('shifts.crew.unassignTitle', { name }),
      message: t('shifts.crew.unassignMessage'),
      confirmLabel: t('shifts.crew.unassign'),
    });
    if (isConfirmed) cancelAssignment.mutate(id);
  }

  return (
    <ActionSheet
      title={name}
      onClose={onClose}
      actions={[
        {
          icon: 'account-outline',
          label: t('shifts.crew.viewProfile'),
          onPress: () => navigation.navigate('Member', { memberId }),
        },
        replacementId !== undefined && {
          icon: 'swap-horizontal',
          label: t('replacements.actions.viewRequest'),
          onPress: () => navigation.navigate('Replacement', { replacementId, view: 'request' }),
        },
        replacementId === undefined &&
          isReplaceable && {
            icon: 'swap-horizontal',
            label: t('replacements.form.assignment.title'),
            onPress: onRequestReplacement,
          },
        canRecordAttendance &&
          status !== 'worked' && {
            icon: 'account-check-outline',
            label: t('shifts.crew.markWorked'),
            onPress: () => updateAssignment.mutate({ id, status: 'worked' }),
          },
        status === 'worked' && {
          icon: 'clock-edit-outline',
          label: t('shifts.hours.edit'),
          onPress: () => navigation.navigate('EditHours', { shiftId: shift.id, assignmentId: id }),
        },
        canRecordAttendance &&
          status !== 'absent' && {
            icon: 'account-off-outline',
            label: t('shifts.crew.markAbsent'),
            onPress: () => updateAssignment.mutate({ id, status: 'absent' }),
          },
        {
          icon: 'account-minus-outline',
          label: t('shifts.crew.unassign'),
          isDestructive: true,
          onPress: () => void confirmRemoval(),
        },
      ]}
    />
  );
}
