import { useState, type ReactNode } from 'react';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge, type StatusAppearance } from '../../../components/common/StatusBadge';
import { useSkillNameLookup } from '../../../hooks/skills';
import { useMembership } from '../../../hooks/useMembership';
import { i18n } from '../../../i18n';
import { useAppNavigation } from '../../../navigation/hooks';
import type { Assignment } from '../../../services/assignments';
import type { Shift } from '../../../services/shifts';
import { formatTimeRange } from '../../../utils/dateFormat';
import { isSameRange } from '../../../utils/localRange';
import { formatHours } from '../../../utils/numberFormat';
import { canManageStation } from '../../../utils/permissions';
import { joinDetails } from '../../../utils/text';
import { RequestSheet } from '../../replacements/components/RequestSheet';
import { AssignmentActionSheet } from './AssignmentActionSheet';

function getBadge(
  assignment: Assignment,
  isOwn: boolean,
): (StatusAppearance & { label: string }) | undefined {
  const { status, hoursWorked, overrideHours, isReplacement } = assignment;
  if (status === 'absent') {
    return { tone: 'error', icon: 'account-off-outline', label: i18n.t('shifts.crew.absent') };
  }
  if (typeof hoursWorked === 'number') {
    const icon = overrideHours === null ? 'check' : 'clock-edit-outline';
    return { tone: 'neutral', icon, label: formatHours(hoursWorked) };
  }
  if (isOwn) return { tone: 'info', icon: 'account', label: i18n.t('shifts.you') };
  if (isReplacement) {
    return { tone: 'neutral', icon: 'swap-horizontal', label: i18n.t('shifts.crew.substitute') };
  }
  return undefined;
}

/** Undefined when the member holds the whole shift, or its whole block. */
function formatPartialRange(shift: Shift, assignment: Assignment): string | undefined {
  const { blockRange } = assignment;
  if (!isSameRange(assignment, shift)) return formatTimeRange(assignment.start, assignment.end);
  if (!blockRange || !shift.block || isSameRange(blockRange, shift.block)) return undefined;
  return formatTimeRange(blockRange.start, blockRange.end);
}

/** Opens the assignment's actions for an officer, and the member's profile for anyone else. */
export function AssignmentRow({
  shift,
  assignment,
}: {
  shift: Shift;
  assignment: Assignment;
}): ReactNode {
  const navigation = useAppNavigation();
  const { member } = useMembership();
  const getSkillName = useSkillNameLookup();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isRequesting, setIsRequesting] = useState(false);
  const { memberId, displayName, skill, rank, overrideReason } = assignment;
  const skillName = skill && getSkillName(skill);
  const badge = getBadge(assignment, memberId === member.id);

  function handlePress(): void {
    if (canManageStation(member, shift.stationId)) setIsMenuOpen(true);
    else navigation.navigate('Member', { memberId });
  }

  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={joinDetails(
          formatPartialRange(shift, assignment),
          skillName,
          // "Pompier I" already says "Pompier".
          rank && !skillName?.startsWith(rank) && rank,
          overrideReason,
        )}
        trailing={badge && <StatusBadge {...badge} />}
        onPress={handlePress}
      />
      {isMenuOpen && (
        <AssignmentActionSheet
          shift={shift}
          assignment={assignment}
          onRequestReplacement={() => setIsRequesting(true)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isRequesting && (
        <RequestSheet
          shiftId={shift.id}
          assignment={assignment}
          onClose={() => setIsRequesting(false)}
        />
      )}
    </>
  );
}
