import type { DepartmentContext } from '../../context.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { addMilliseconds, MINUTE_MS } from '../../time/duration.ts';
import {
  deleteUnusedPushTokens,
  selectDeliverableAlerts,
  updateAlertAsEmailed,
} from './deliveryQueries.ts';
import { DELIVER_ALERTS_JOB, EMAIL_ALERT_JOB } from './jobTypes.ts';
import { composeAlertMail, renderAlertRow } from './rendering.ts';

/** After the last retry, a device gets the alert when it reconnects. */
const RETRY_DELAYS_MS = [15_000, MINUTE_MS, 5 * MINUTE_MS];

/** Sends each alert that no device has acknowledged, and schedules the next attempt. */
export async function deliverAlerts(
  context: DepartmentContext,
  { alertIds, retryCount }: { alertIds: string[]; retryCount: number },
): Promise<void> {
  const deliverable = await selectDeliverableAlerts(context.db, alertIds);
  const unacknowledged = deliverable.filter(row => row.acknowledgedAt === null);
  for (const row of unacknowledged) {
    const { id, kind, category, refId, path, title, message } = renderAlertRow(row, row.language);
    const data = { alertId: id, kind, category, refId, path };
    await context.services.pushGateway.send(row.memberId, title, message, data);
  }

  const retryDelayMs = RETRY_DELAYS_MS[retryCount];
  const retryIds = unacknowledged.filter(row => row.hasDevice).map(row => row.id);
  if (retryDelayMs === undefined || retryIds.length === 0) return;
  await enqueueJob(
    context,
    DELIVER_ALERTS_JOB,
    { alertIds: retryIds, retryCount: retryCount + 1 },
    { runAt: addMilliseconds(context.now, retryDelayMs) },
  );
}

/** One job per email, so that a refused address neither blocks nor repeats the others. */
export async function queueAlertEmails(
  context: DepartmentContext,
  { alertIds }: { alertIds: string[] },
): Promise<void> {
  for (const alertId of alertIds) {
    await enqueueJob(context, EMAIL_ALERT_JOB, { alertId }, { key: alertId });
  }
}

export async function emailUnreadAlert(
  { db, department, now, services }: DepartmentContext,
  { alertId }: { alertId: string },
): Promise<void> {
  const [row] = await selectDeliverableAlerts(db, [alertId]);
  if (!row?.email || row.emailedAt) return;
  const sender = { departmentName: department.name, publicUrl: services.publicUrl };
  await services.mailer.send({
    to: row.email,
    ...composeAlertMail(row.language, renderAlertRow(row, row.language), sender),
  });
  await updateAlertAsEmailed(db, alertId, now);
}

export function expirePushTokens({ db }: DepartmentContext): Promise<void> {
  return deleteUnusedPushTokens(db);
}
