import { z } from 'zod';
import type { MemberContext } from '../../context.ts';
import { getToday } from '../../time/today.ts';
import { getWarningHorizon } from '../assets/dueStatus.ts';
import { countBuildings, selectOpenDeficiencies } from './queries.ts';
import { buildingSchema, openDeficiencySchema } from './schemas.ts';
import { listBuildings } from './service.ts';

const ROW_COUNT = 5;

export const dueBuildingsSchema = z.object({ totalCount: z.int(), items: z.array(buildingSchema) });

export const openBuildingDeficienciesSchema = z.object({
  totalCount: z.int(),
  items: z.array(openDeficiencySchema),
});

export async function getDueBuildings(
  context: MemberContext,
  { stationId }: { stationId?: string },
): Promise<z.infer<typeof dueBuildingsSchema>> {
  const { items } = await listBuildings(context, { stationId, due: true, limit: ROW_COUNT });
  const dueBy = getWarningHorizon(getToday(context));
  return { totalCount: await countBuildings(context.db, { stationId, dueBy }), items };
}

export async function getOpenBuildingDeficiencies(
  context: MemberContext,
  { stationId }: { stationId?: string },
): Promise<z.infer<typeof openBuildingDeficienciesSchema>> {
  const today = getToday(context);
  const items = await selectOpenDeficiencies(context.db, { stationId, today, limit: ROW_COUNT });
  return { totalCount: items[0]?.totalCount ?? 0, items };
}
