import { z } from 'zod';
import type { MemberContext } from '../../context.ts';
import { createSummarySchema, SUMMARY_ROW_COUNT } from '../../db/pagination.ts';
import { getWarningHorizon } from '../../time/dueStatus.ts';
import { getToday } from '../../time/today.ts';
import { countBuildings, selectOpenDeficiencies } from './queries.ts';
import { buildingSchema, openDeficiencySchema } from './schemas.ts';
import { listBuildings } from './service.ts';

export const dueBuildingsSchema = createSummarySchema(buildingSchema);

export const openBuildingDeficienciesSchema = createSummarySchema(openDeficiencySchema);

export async function getDueBuildings(
  context: MemberContext,
  { stationId }: { stationId?: string },
): Promise<z.infer<typeof dueBuildingsSchema>> {
  const dueBy = getWarningHorizon(getToday(context));
  const [{ items }, totalCount] = await Promise.all([
    listBuildings(context, { stationId, due: true, limit: SUMMARY_ROW_COUNT }),
    countBuildings(context.db, { stationId, dueBy }),
  ]);
  return { totalCount, items };
}

export async function getOpenBuildingDeficiencies(
  context: MemberContext,
  { stationId }: { stationId?: string },
): Promise<z.infer<typeof openBuildingDeficienciesSchema>> {
  const today = getToday(context);
  const items = await selectOpenDeficiencies(context.db, {
    stationId,
    today,
    limit: SUMMARY_ROW_COUNT,
  });
  return { totalCount: items[0]?.totalCount ?? 0, items };
}
