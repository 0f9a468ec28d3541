import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../../components/common/IconTile';
import { ListRow } from '../../../components/common/ListRow';
import { StatusBadge } from '../../../components/common/StatusBadge';
import { useSkillNameLookup } from '../../../hooks/skills';
import type { ShiftSummary } from '../../../services/shifts';
import { formatTimeRange } from '../../../utils/dateFormat';
import { joinDetails } from '../../../utils/text';
import { StaffingBadge } from '../../shifts/components/ShiftBadges';
import { countVacancies, formatStaffing, getShiftIcon } from '../../shifts/shiftAppearance';
import { useDragContext } from '../gestures/dragContext';
import { DragSource } from '../gestures/DragSource';
import { useStationLabel } from '../useStationLabel';

export function CalendarShiftRow({ shift }: { shift: ShiftSummary }): ReactNode {
  const { t } = useTranslation();
  const { canDragShift, openShift } = useDragContext();
  const getSkillName = useSkillNameLookup();
  const stationLabel = useStationLabel(shift.stationId);
  const { isMine, type } = shift;
  const { start, end } = shift.block ?? shift;
  const onlyMissingSkill = countVacancies(shift) === 1 && shift.missingSkills[0]?.skill;
  const subtitle = joinDetails(
    shift.status === 'planned' && t('shifts.statuses.planned'),
    stationLabel,
    type === 'shift' && shift.name ? shift.name : t(`shifts.types.${type}`),
    shift.teamName,
    isMine
      ? formatStaffing(shift)
      : onlyMissingSkill && t('shifts.missingSkill', { skill: getSkillName(onlyMissingSkill) }),
  );
  const badge = isMine ? (
    <StatusBadge tone="info" icon="account" label={t(`shifts.own.${type}`)} />
  ) : (
    <StaffingBadge shift={shift} />
  );

  const row = (
    <ListRow
      leading={<IconTile icon={getShiftIcon(shift)} tone={isMine ? 'info' : 'neutral'} />}
      title={formatTimeRange(start, end)}
      subtitle={subtitle}
      trailing={badge}
      onPress={() => openShift(shift)}
    />
  );

  return canDragShift(shift) ? <DragSource shift={shift}>{row}</DragSource> : row;
}
