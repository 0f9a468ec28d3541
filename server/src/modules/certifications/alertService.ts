import type { DepartmentContext } from '../../context.ts';
import { getToday } from '../../time/today.ts';
import { createAlerts, resolveAlerts } from '../alerts/service.ts';
import { getMember, listManagerIds } from '../members/service.ts';
import {
  CERTIFICATION_EXPIRED,
  CERTIFICATION_EXPIRING,
  certificationAlertKinds,
} from './alertKinds.ts';
import { evaluateExpiry } from './expiry.ts';
import { selectAlertKeys, selectCertifications, selectIdsWithOutdatedAlerts } from './queries.ts';
import { buildRenewalFilter } from './service.ts';

export function resolveExpiryAlerts(context: DepartmentContext, refId: string): Promise<void> {
  return resolveAlerts(context, certificationAlertKinds, { refId });
}

/** Resolves the alerts of certifications that were renewed, or whose expiry date has changed. */
export async function resolveOutdatedAlerts(
  context: DepartmentContext,
  memberIds: string[],
): Promise<void> {
  for (const { id } of await selectIdsWithOutdatedAlerts(context.db, memberIds)) {
    await resolveExpiryAlerts(context, id);
  }
}

/** Raises each certification's most urgent threshold once, in place of the previous one. */
export async function raiseExpiryAlerts(context: DepartmentContext): Promise<void> {
  const certifications = await selectCertifications(context.db, buildRenewalFilter(context));
  const raisedKeys = await selectAlertKeys(
    context.db,
    certifications.map(({ id }) => id),
  );

  for (const { id, memberId, memberName, name, expiresOn } of certifications) {
    const thresholdDays = evaluateExpiry(expiresOn, getToday(context)).alertThresholdDays;
    const deduplicationKey = `${id}:${expiresOn}:${thresholdDays ?? 'expired'}`;
    if (expiresOn === null || raisedKeys.has(deduplicationKey)) continue;

    const { stationIds } = await getMember(context, memberId);
    const memberIds = [memberId, ...(await listManagerIds(context, stationIds))];
    const alert = { memberIds, refId: id, deduplicationKey };
    const parameters = { name, memberName, expiresOn };
    await resolveExpiryAlerts(context, id);
    if (thresholdDays === null) {
      await createAlerts(context, CERTIFICATION_EXPIRED, { ...alert, parameters });
    } else {
      await createAlerts(context, CERTIFICATION_EXPIRING, {
        ...alert,
        parameters: { ...parameters, thresholdDays },
      });
    }
  }
}
