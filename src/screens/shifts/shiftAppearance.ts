import type { IconName } from '../../components/common/Icon';
import type { Tone } from '../../constants/colors';
import { i18n } from '../../i18n';
import type { RequiredSkill, ShiftSummary, ShiftType } from '../../services/shifts';
import { memoizeText } from '../../utils/memoizeText';

const DAY_SHIFT_START_TIMES = { from: '04:00', until: '16:00' };

/** `start` is a date-time or `HH:mm`. */
export function getShiftIcon({ type, start }: { type: ShiftType; start: string }): IconName {
  if (type === 'on_call') return 'radio-handheld';
  const time = start.slice(start.indexOf('T') + 1);
  const isDayShift = time >= DAY_SHIFT_START_TIMES.from && time < DAY_SHIFT_START_TIMES.until;
  return isDayShift ? 'white-balance-sunny' : 'weather-night';
}

export function countSlots(requiredSkills: RequiredSkill[]): number {
  return requiredSkills.reduce((sum, { count }) => sum + count, 0);
}

/** A completed or cancelled shift has nothing left to fill. */
export function countVacancies(...shifts: ShiftSummary[]): number {
  const openShifts = shifts.filter(({ status }) => status === 'planned' || status === 'confirmed');
  return countSlots(openShifts.flatMap(({ missingSkills }) => missingSkills));
}

export function getVacancyTone(vacancyCount: number): Tone {
  return vacancyCount > 1 ? 'error' : 'warning';
}

export function getShiftTone(shift: ShiftSummary): Tone {
  if (shift.isMine) return 'info';
  const vacancyCount = countVacancies(shift);
  return vacancyCount > 0 ? getVacancyTone(vacancyCount) : 'neutral';
}

const formatSlotCounts = memoizeText((filledCount: number, slotCount: number) =>
  i18n.t('shifts.staffing', { filledCount, slotCount }),
);

/** `3 sur 4` */
export function formatStaffing({ filledCount, slotCount }: ShiftSummary): string {
  return formatSlotCounts(filledCount, slotCount);
}
