import { useActiveMembers } from '../../hooks/members';
import { useShift } from '../../hooks/shifts';
import { useMembership } from '../../hooks/useMembership';
import type { NewReplacement } from '../../services/replacements';
import type { Option } from '../../utils/options';

export type TargetFields = Pick<NewReplacement, 'assignmentId' | 'slotId' | 'start' | 'end'>;

/** The station's other members who hold the slot's skill. The server checks the private rules. */
export function useColleagueOptions(shiftId: string, target: TargetFields): Option[] {
  const { member } = useMembership();
  const { data: shift } = useShift(shiftId);
  const { data: members = [] } = useActiveMembers();
  if (!shift) return [];
  const assignment = shift.assignments.find(({ id }) => id === target.assignmentId);
  const skill = shift.slots.find(({ id }) => id === (assignment?.slotId ?? target.slotId))?.skill;
  const requesterId = assignment?.memberId ?? member.id;
  return members
    .filter(({ id, stationIds }) => id !== requesterId && stationIds.includes(shift.stationId))
    .filter(({ skills }) => !skill || skills.includes(skill))
    .map(({ id, displayName, rank }) => ({
      value: id,
      label: displayName,
      description: rank ?? undefined,
    }));
}
