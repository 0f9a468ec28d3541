import type { DepartmentContext } from '../../context.ts';
import { createAlerts, resolveAlerts } from '../alerts/service.ts';
import { findMembers } from '../members/service.ts';
import { WATER_POINT_UNUSABLE } from './alertKinds.ts';
import type { WaterPoint } from './schemas.ts';
import { canInspectWaterPoint, INSPECTOR_ROLES } from './service.ts';

/** After a status change, tells everyone responsible for the point if it is not usable. */
export async function updateStatusAlerts(
  context: DepartmentContext,
  waterPoint: Pick<WaterPoint, 'id' | 'stationId' | 'kind' | 'number' | 'address' | 'status'>,
): Promise<void> {
  await resolveAlerts(context, [WATER_POINT_UNUSABLE], { refId: waterPoint.id });
  if (waterPoint.status === 'usable') return;

  const members = await findMembers(context, { roles: INSPECTOR_ROLES, active: true });
  const recipients = members.filter(member => canInspectWaterPoint(member, waterPoint.stationId));
  await createAlerts(context, WATER_POINT_UNUSABLE, {
    memberIds: recipients.map(({ id }) => id),
    refId: waterPoint.id,
    parameters: waterPoint,
  });
}
