import { z } from 'zod';
import type { MemberContext } from '../../context.ts';
import { createSummarySchema, SUMMARY_ROW_COUNT } from '../../db/pagination.ts';
import { getToday } from '../../time/today.ts';
import { selectUnusableWaterPoints } from './queries.ts';
import { waterPointSchema } from './schemas.ts';
import { toWaterPoint } from './service.ts';

export const unusableWaterPointsSchema = createSummarySchema(waterPointSchema);

export async function getUnusableWaterPoints(
  context: MemberContext,
  { stationId }: { stationId?: string },
): Promise<z.infer<typeof unusableWaterPointsSchema>> {
  const rows = await selectUnusableWaterPoints(context.db, { stationId, limit: SUMMARY_ROW_COUNT });
  const today = getToday(context);
  return { totalCount: rows[0]?.totalCount ?? 0, items: rows.map(row => toWaterPoint(row, today)) };
}
