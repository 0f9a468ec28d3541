import { z } from 'zod';
import type { DepartmentContext } from '../../context.ts';
import { defineJobType, enqueueJob } from '../../jobs/job.ts';
import type { AlertKind } from './alertKind.ts';
import { getAlertKind } from './kindRegistry.ts';
import { insertAlerts, selectUnresolvedAlerts, updateAlertsAsResolved } from './queries.ts';

export const DELIVER_ALERTS_JOB = defineJobType(
  'deliver_alerts',
  z.object({ alertIds: z.array(z.uuid()) }),
);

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
  if (inserted.length > 0) {
    await enqueueJob(context, DELIVER_ALERTS_JOB, { alertIds: inserted.map(({ id }) => id) });
  }
}

/** Marks alerts about `refId` as no longer needing attention, for one member or for all. */
export function resolveAlerts(
  { db, now }: DepartmentContext,
  kinds: AlertKind[],
  target: { refId: string; memberId?: string },
): Promise<void> {
  return updateAlertsAsResolved(db, { ...target, kinds: kinds.map(({ name }) => name) }, now);
}

export async function deliverAlerts(
  { db, services }: DepartmentContext,
  { alertIds }: { alertIds: string[] },
): Promise<void> {
  for (const alert of await selectUnresolvedAlerts(db, alertIds)) {
    const { id, memberId, kind, refId, parameters, language } = alert;
    const { title, body, path } = getAlertKind(kind).renderAlert(refId, parameters, language);
    await services.pushGateway.send(memberId, title, body, { alertId: id, kind, refId, path });
  }
}
