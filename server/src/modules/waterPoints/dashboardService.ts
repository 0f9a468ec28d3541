import { z } from 'zod';
import type { MemberContext } from '../../context.ts';
import { getToday } from '../../time/today.ts';
import { selectUnusableWaterPoints } from './queries.ts';
import { waterPointSchema } from './schemas.ts';
import { toWaterPoint } from './service.ts';

const ROW_COUNT = 5;

export const unusableWaterPointsSchema = z.object({
  totalCount: z.int(),
  items: z.array(waterPointSchema),
});

export async function getUnusableWaterPoints(
  context: MemberContext,
  { stationId }: { stationId?: string },
): Promise<z.infer<typeof unusableWaterPointsSchema>> {
  const rows = await selectUnusableWaterPoints(context.db, { stationId, limit: ROW_COUNT });
  const today = getToday(context);
  return { totalCount: rows[0]?.totalCount ?? 0, items: rows.map(row => toWaterPoint(row, today)) };
}
