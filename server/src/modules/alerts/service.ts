import type { DepartmentContext } from '../../context.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { addMilliseconds, MINUTE_MS } from '../../time/duration.ts';
import type { AlertKind } from './alertKind.ts';
import { DELIVER_ALERTS_JOB, QUEUE_ALERT_EMAILS_JOB } from './jobTypes.ts';
import { insertAlerts, updateAlertsAsResolved, type AlertTarget } from './queries.ts';

const OFFER_EMAIL_DELAY_MS = MINUTE_MS;

interface NewAlerts<Parameters> {
  memberIds: string[];
  refId: string;
  parameters: Parameters;
  /** With a key, each member gets at most one alert per kind, `refId` and key. */
  deduplicationKey?: string;
}

/** Stores one alert per member, and delivers them once the transaction commits. */
export async function createAlerts<Parameters>(
  context: DepartmentContext,
  kind: AlertKind<Parameters>,
  { memberIds, parameters, ...alert }: NewAlerts<NoInfer<Parameters>>,
): Promise<void> {
  if (memberIds.length === 0) return;
  const storedParameters = JSON.stringify(kind.parametersSchema.parse(parameters));
  const inserted = await insertAlerts(
    context.db,
    [...new Set(memberIds)].map(memberId => ({
      ...alert,
      memberId,
      kind: kind.name,
      parameters: storedParameters,
    })),
  );
  if (inserted.length === 0) return;

  const alertIds = inserted.map(({ id }) => id);
  await enqueueJob(context, DELIVER_ALERTS_JOB, { alertIds, retryCount: 0 });
  if (kind.category === 'offers') {
    const runAt = addMilliseconds(context.now, OFFER_EMAIL_DELAY_MS);
    await enqueueJob(context, QUEUE_ALERT_EMAILS_JOB, { alertIds }, { runAt });
  }
}

/** Marks the alerts that match `target` as no longer needing attention. */
export function resolveAlerts(
  { db, now }: DepartmentContext,
  kinds: AlertKind[],
  target: AlertTarget,
): Promise<void> {
  return updateAlertsAsResolved(db, { ...target, kinds: kinds.map(({ name }) => name) }, now);
}
