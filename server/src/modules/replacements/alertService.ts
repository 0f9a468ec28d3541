import type { DepartmentContext } from '../../context.ts';
import { toLocalDateTime } from '../../time/zonedTime.ts';
import { createAlerts } from '../alerts/service.ts';
import { listManagerIds } from '../members/service.ts';
import type { ReplacementAlertKind } from './alertKinds.ts';
import type { RequestRecord } from './queries.ts';

export function alertMembers(
  context: DepartmentContext,
  kind: ReplacementAlertKind,
  { id, stationName, start, end, filledByName }: RequestRecord,
  recipients: { memberIds: string[]; deduplicationKey?: string },
): Promise<void> {
  const { timeZone } = context.department;
  return createAlerts(context, kind, {
    ...recipients,
    refId: id,
    parameters: {
      stationName,
      filledByName,
      start: toLocalDateTime(start, timeZone),
      end: toLocalDateTime(end, timeZone),
    },
  });
}

/** Alerts the requester, the station's officers and the administrators, except `actorId`. */
export async function alertRequesterAndOfficers(
  context: DepartmentContext,
  kind: ReplacementAlertKind,
  request: RequestRecord,
  actorId?: string,
): Promise<void> {
  const managerIds = await listManagerIds(context, [request.stationId]);
  const memberIds = [request.requesterId, ...managerIds].filter(id => id !== actorId);
  await alertMembers(context, kind, request, { memberIds });
}
