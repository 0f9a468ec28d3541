import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../../components/common/Card';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { usePendingSwaps } from '../../../hooks/swaps';
import { useDepartmentNow } from '../../../hooks/useDepartmentTime';
import { useMembership } from '../../../hooks/useMembership';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Assignment } from '../../../services/assignments';
import type { Shift } from '../../../services/shifts';
import type { Duty } from '../../../services/swaps';
import { hasStarted } from '../../../utils/localRange';
import { SwapRow } from './SwapRow';

function AssignmentSwaps({ assignment }: { assignment: Assignment }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: swaps = [] } = usePendingSwaps();
  const includesAssignment = ({ memberId, start, end }: Duty): boolean =>
    memberId === assignment.memberId && start <= assignment.start && assignment.start < end;

  return (
    <CardList>
      {swaps
        .filter(({ offered, requested }) => [offered, requested].some(includesAssignment))
        .map(swap => (
          <SwapRow key={swap.id} swap={swap} />
        ))}
      <ListRow
        leading={<IconTile icon="calendar-sync-outline" />}
        title={t('swaps.propose.title')}
        subtitle={t('swaps.propose.description')}
        onPress={() => navigation.navigate('NewSwap', { offeredAssignmentId: assignment.id })}
      />
    </CardList>
  );
}

/** Renders nothing unless the member has an upcoming assignment in the shift. */
export function ShiftSwaps({ shift }: { shift: Shift }): ReactNode {
  const { member } = useMembership();
  const now = useDepartmentNow();
  const assignment = shift.assignments.find(
    ({ memberId, status, start }) =>
      memberId === member.id && status === 'assigned' && !hasStarted({ start }, now),
  );
  return assignment && shift.status === 'confirmed' && <AssignmentSwaps assignment={assignment} />;
}
