import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { EmptyState } from '../../../components/EmptyState';
import type { Shift } from '../../../services/shifts';
import { AssignmentRow } from './AssignmentRow';
import { VacantSlotRow } from './VacantSlotRow';

export function CrewList({ shift }: { shift: Shift }): ReactNode {
  const { t } = useTranslation();
  if (shift.status === 'cancelled') {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={t('shifts.cancelledTitle')}
        message={t('shifts.cancelledMessage')}
      />
    );
  }

  const assignments = shift.assignments.filter(
    ({ status }) => status !== 'replaced' && status !== 'cancelled',
  );
  return (
    <CardList>
      {shift.slots.flatMap(slot => [
        ...assignments
          .filter(({ slotId }) => slotId === slot.id)
          .map(assignment => (
            <AssignmentRow key={assignment.id} shift={shift} assignment={assignment} />
          )),
        !slot.isFilled && <VacantSlotRow key={slot.id} shift={shift} slot={slot} />,
      ])}
    </CardList>
  );
}
