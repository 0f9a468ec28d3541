import type { DepartmentContext, MemberContext } from '../../context.ts';
import { requireFound } from '../../http/errors.ts';
import { assertPastDate } from '../buildings/pastDate.ts';
import { getFlowClass } from './flowClass.ts';
import { deleteFlowTestRow, selectFlowTests, upsertFlowTest } from './flowTestQueries.ts';
import { refreshHistoryColumns } from './queries.ts';
import type { FlowTest, NewFlowTest } from './schemas.ts';
import { getWaterPoint, lockInspectableWaterPoint } from './service.ts';

/** Latest first. */
export async function listFlowTests(
  context: DepartmentContext,
  waterPointId: string,
): Promise<FlowTest[]> {
  const { id } = await getWaterPoint(context, waterPointId);
  const rows = await selectFlowTests(context.db, id);
  return rows.map(row => ({ ...row, flowClass: getFlowClass(row.flowLpm) }));
}

export async function createFlowTest(
  context: MemberContext,
  waterPointId: string,
  input: NewFlowTest,
): Promise<FlowTest> {
  const { db, actor } = context;
  await lockInspectableWaterPoint(context, waterPointId);
  assertPastDate(context, input.date);
  const row = await upsertFlowTest(db, { ...input, waterPointId, testerId: actor.id });
  await refreshHistoryColumns(db, waterPointId);
  return { ...row, flowClass: getFlowClass(row.flowLpm), testerName: actor.displayName };
}

export async function deleteFlowTest(
  context: MemberContext,
  waterPointId: string,
  id: string,
): Promise<void> {
  await lockInspectableWaterPoint(context, waterPointId);
  requireFound(await deleteFlowTestRow(context.db, waterPointId, id), 'flow test', id);
  await refreshHistoryColumns(context.db, waterPointId);
}
