import { z } from 'zod';
import type { MemberContext } from '../../context.ts';
import { waterPointSchema } from './schemas.ts';
import { findWaterPoints } from './service.ts';

const ROW_COUNT = 5;

export const unusableWaterPointsSchema = z.object({
  totalCount: z.int(),
  items: z.array(waterPointSchema),
});

/** Out-of-service points first, then restricted ones. */
export async function getUnusableWaterPoints(
  context: MemberContext,
  { stationId }: { stationId?: string },
): Promise<z.infer<typeof unusableWaterPointsSchema>> {
  const waterPoints = [
    ...(await findWaterPoints(context, { stationId, status: 'out_of_service' })),
    ...(await findWaterPoints(context, { stationId, status: 'restricted' })),
  ];
  return { totalCount: waterPoints.length, items: waterPoints.slice(0, ROW_COUNT) };
}
