import type { DepartmentContext } from '../../context.ts';
import { toLocalDateTime } from '../../time/zonedTime.ts';
import { createAlerts } from '../alerts/service.ts';
import type { SwapAlertKind } from './alertKinds.ts';
import type { SwapRecord } from './schemas.ts';

export function alertMembers(
  context: DepartmentContext,
  kind: SwapAlertKind,
  { id, offered, requested }: SwapRecord,
  memberIds: string[],
): Promise<void> {
  const duties = [offered, requested].map(({ memberName, start }) => ({
    memberName,
    start: toLocalDateTime(start, context.department.timeZone),
  }));
  return createAlerts(context, kind, { memberIds, refId: id, parameters: { duties } });
}
