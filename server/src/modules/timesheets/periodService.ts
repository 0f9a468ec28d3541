import type { DepartmentContext } from '../../context.ts';
import type { Language } from '../../db/schema.generated.ts';
import { ApiError } from '../../http/errors.ts';
import { getWeekStart, type CalendarDate } from '../../time/calendarDate.ts';
import { getToday } from '../../time/today.ts';
import { resolveDateRange } from '../../time/zonedTime.ts';
import { getOpenPeriodDates } from './periodDates.ts';
import {
  blockHoursWrites,
  deletePeriodLock,
  insertPeriodLock,
  selectLockedPeriods,
  selectPaySettings,
  selectRunningShift,
  upsertPaySettings,
  type ResolvedPeriod,
} from './periodQueries.ts';
import type { PayPeriod, PaySettings } from './schemas.ts';

const DEFAULT_PAY_CODES = {
  fr: { stationPayCode: 'REG', onCallPayCode: 'GARDE', trainingPayCode: 'FORM' },
  en: { stationPayCode: 'REG', onCallPayCode: 'ONCALL', trainingPayCode: 'TRAIN' },
};

export function createDefaultPaySettings(
  context: DepartmentContext,
  language: Language,
): Promise<void> {
  return upsertPaySettings(context.db, {
    ...DEFAULT_PAY_CODES[language],
    frequency: 'biweekly',
    anchorDate: getWeekStart(getToday(context), context.department.weekStartDay),
  });
}

export function getPaySettings({ db }: DepartmentContext): Promise<PaySettings> {
  return selectPaySettings(db);
}

export async function updatePaySettings(
  { db }: DepartmentContext,
  changes: Partial<PaySettings>,
): Promise<PaySettings> {
  const settings = { ...(await selectPaySettings(db)), ...changes };
  await upsertPaySettings(db, settings);
  return settings;
}

export async function getPayPeriod(
  { db, department }: DepartmentContext,
  date: CalendarDate,
): Promise<ResolvedPeriod> {
  const lockedPeriods = await selectLockedPeriods(db);
  const lockedPeriod = lockedPeriods.find(({ from, to }) => from <= date && date <= to);
  if (lockedPeriod) return lockedPeriod;

  const { from, to } = getOpenPeriodDates(await selectPaySettings(db), lockedPeriods, date);
  return { from, to, ...resolveDateRange(from, to, department.timeZone), lockedAt: null };
}

/** From then on, the `guard_hours` triggers refuse every change to the period's hours. */
export async function lockPayPeriod(
  context: DepartmentContext,
  date: CalendarDate,
): Promise<PayPeriod> {
  const { db, now } = context;
  await blockHoursWrites(db);
  const period = await getPayPeriod(context, date);
  if (period.lockedAt) return period;
  if (period.end > now) {
    throw new ApiError(409, 'period_not_ended', `The pay period lasts through ${period.to}`);
  }
  const runningShift = await selectRunningShift(db, period);
  if (runningShift) {
    throw new ApiError(
      409,
      'period_has_running_shift',
      `Shift ${runningShift.id} is not completed`,
    );
  }
  await insertPeriodLock(db, period);
  return { ...period, lockedAt: now };
}

export async function reopenPayPeriod(
  context: DepartmentContext,
  date: CalendarDate,
): Promise<PayPeriod> {
  await deletePeriodLock(context.db, date);
  return getPayPeriod(context, date);
}
