import type { DepartmentContext } from '../../context.ts';
import { SUMMARY_ROW_COUNT } from '../../db/pagination.ts';
import { addDueStatus, getDueStatus } from '../../time/dueStatus.ts';
import { getToday } from '../../time/today.ts';
import type { AlertKind } from '../alerts/alertKind.ts';
import { createAlerts, resolveAlerts } from '../alerts/service.ts';
import { listManagerIds } from '../members/service.ts';
import { MAINTENANCE_DUE_SOON_ALERT, MAINTENANCE_OVERDUE_ALERT } from './alertKinds.ts';
import { selectDueSchedules, type ScheduleRow } from './maintenanceQueries.ts';
import type { DueMaintenanceSummary } from './maintenanceSchemas.ts';

type DueDate = Pick<ScheduleRow, 'id' | 'assetId' | 'nextDue'>;

/** Identifies the alerts about one due date of one schedule. */
function getAlertTarget({ id, assetId, nextDue }: DueDate): {
  refId: string;
  deduplicationKey: string;
} {
  return { refId: assetId, deduplicationKey: `${id}:${nextDue}` };
}

export async function getDueMaintenanceSummary(
  context: DepartmentContext,
  { stationId }: { stationId?: string },
): Promise<DueMaintenanceSummary> {
  const today = getToday(context);
  const rows = await selectDueSchedules(context.db, today, { stationId, limit: SUMMARY_ROW_COUNT });
  return {
    totalCount: rows[0]?.totalCount ?? 0,
    overdueCount: rows[0]?.overdueCount ?? 0,
    items: rows.map(row => addDueStatus(row, today)),
  };
}

export function resolveDueAlerts(
  context: DepartmentContext,
  schedule: DueDate,
  kinds: AlertKind[] = [MAINTENANCE_DUE_SOON_ALERT, MAINTENANCE_OVERDUE_ALERT],
): Promise<void> {
  return resolveAlerts(context, kinds, getAlertTarget(schedule));
}

export async function raiseMaintenanceAlerts(context: DepartmentContext): Promise<void> {
  const today = getToday(context);
  const schedules = await selectDueSchedules(context.db, today);
  for (const stationId of new Set(schedules.map(schedule => schedule.stationId))) {
    const memberIds = await listManagerIds(context, [stationId]);
    for (const schedule of schedules.filter(other => other.stationId === stationId)) {
      const { assetName, name: scheduleName, nextDue } = schedule;
      const isOverdue = getDueStatus(nextDue, today) === 'overdue';
      if (isOverdue) await resolveDueAlerts(context, schedule, [MAINTENANCE_DUE_SOON_ALERT]);
      await createAlerts(
        context,
        isOverdue ? MAINTENANCE_OVERDUE_ALERT : MAINTENANCE_DUE_SOON_ALERT,
        {
          ...getAlertTarget(schedule),
          memberIds,
          parameters: { assetName, scheduleName, nextDue },
        },
      );
    }
  }
}
