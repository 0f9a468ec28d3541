import type { DepartmentContext, MemberContext } from '../../context.ts';
import { ApiError, requireFound } from '../../http/errors.ts';
import type { CalendarDate } from '../../time/calendarDate.ts';
import { addDueStatus } from '../../time/dueStatus.ts';
import { getToday } from '../../time/today.ts';
import { resolveDueAlerts } from './dueService.ts';
import {
  deleteScheduleRow,
  insertSchedule,
  recomputeLastMaintenance,
  selectSchedule,
  updateScheduleRow,
  type ScheduleRow,
} from './maintenanceQueries.ts';
import type { MaintenanceSchedule, ScheduleInput } from './maintenanceSchemas.ts';
import { lockManagedAsset } from './service.ts';

export function assertMaintenanceDate(
  context: DepartmentContext,
  date: CalendarDate | null | undefined,
): void {
  if (date && date > getToday(context)) {
    throw new ApiError(
      400,
      'maintenance_date_in_future',
      `Maintenance date ${date} is in the future`,
    );
  }
}

export async function getSchedule({ db }: DepartmentContext, id: string): Promise<ScheduleRow> {
  return requireFound(await selectSchedule(db, id), 'maintenance schedule', id);
}

export async function createSchedule(
  context: MemberContext,
  assetId: string,
  input: ScheduleInput,
): Promise<MaintenanceSchedule> {
  await lockManagedAsset(context, assetId);
  assertMaintenanceDate(context, input.lastMaintenance);
  const row = await insertSchedule(context.db, {
    ...input,
    assetId,
    baselineDate: input.lastMaintenance,
  });
  return addDueStatus(row, getToday(context));
}

export async function updateSchedule(
  context: MemberContext,
  id: string,
  changes: Partial<ScheduleInput>,
): Promise<MaintenanceSchedule> {
  const previous = await getSchedule(context, id);
  await lockManagedAsset(context, previous.assetId);
  const { name = previous.name, intervalDays, lastMaintenance } = changes;
  assertMaintenanceDate(context, lastMaintenance);
  const row = await updateScheduleRow(context.db, id, {
    name,
    intervalDays,
    lastMaintenance,
    baselineDate: lastMaintenance === previous.lastMaintenance ? undefined : lastMaintenance,
  });
  if (row.nextDue !== previous.nextDue) await resolveDueAlerts(context, previous);
  return addDueStatus(row, getToday(context));
}

export async function deleteSchedule(context: MemberContext, id: string): Promise<void> {
  const schedule = await getSchedule(context, id);
  await lockManagedAsset(context, schedule.assetId);
  await deleteScheduleRow(context.db, id);
  await resolveDueAlerts(context, schedule);
}

/** Moves the due date after one of the schedule's records was added or deleted. */
export async function refreshSchedule(context: DepartmentContext, id: string): Promise<void> {
  const previous = await getSchedule(context, id);
  const { nextDue } = await recomputeLastMaintenance(context.db, id);
  if (nextDue !== previous.nextDue) await resolveDueAlerts(context, previous);
}
