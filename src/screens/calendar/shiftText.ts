import { i18n } from '../../i18n';
import type { ShiftSummary } from '../../services/shifts';
import { formatDay, formatTime, formatTimeRange } from '../../utils/dateFormat';
import { joinDetails } from '../../utils/text';
import { formatStaffing } from '../shifts/shiftAppearance';

/** `C12` for "Caserne 12", and `Village` for "Caserne du Village". */
function abbreviateStationName(name: string): string {
  const number = /\d+/.exec(name)?.[0];
  return number ? `${name.charAt(0)}${number}` : name.slice(name.lastIndexOf(' ') + 1);
}

export function getShortShiftName(shift: ShiftSummary, stationLabel: string | undefined): string {
  if (shift.isMine) return i18n.t('shifts.you');
  if (stationLabel) return abbreviateStationName(stationLabel);
  return shift.name ?? formatTime(shift.start);
}

/** States in words what a pill shows with its icon, colour and outline. */
export function describeShift(shift: ShiftSummary, stationLabel: string | undefined): string {
  const { type, status, isMine } = shift;
  const { start, end } = shift.block ?? shift;
  return joinDetails(
    formatTimeRange(start, end),
    formatDay(shift.start),
    shift.name,
    stationLabel,
    isMine ? i18n.t(`shifts.own.${type}`) : type === 'on_call' && i18n.t('shifts.types.on_call'),
    (status === 'planned' || status === 'cancelled') && i18n.t(`shifts.statuses.${status}`),
    formatStaffing(shift),
  );
}
