import { z } from 'zod';
import { pageQuerySchema } from '../../db/pagination.ts';
import { idSchema, instantSchema } from '../../http/schemas.ts';
import { dutySchema } from '../duties/schemas.ts';

const swapActionSchema = z
  .enum(['accept', 'decline', 'withdraw', 'approve', 'refuse'])
  .meta({ id: 'SwapAction' });

export const swapSchema = z
  .object({
    id: idSchema,
    status: z
      .enum([
        'proposed',
        'awaiting_approval',
        'completed',
        'declined',
        'refused',
        'withdrawn',
        'expired',
      ])
      .meta({ id: 'SwapStatus' }),
    // The proposer's duty, then the colleague's.
    offered: dutySchema,
    requested: dutySchema,
    actions: z.array(swapActionSchema).describe('What the member may do, the main action last'),
    createdAt: instantSchema,
  })
  .meta({ id: 'Swap' });

export const swapOptionsSchema = z
  .object({ offered: dutySchema, options: z.array(dutySchema) })
  .meta({ id: 'SwapOptions' });

export const newSwapSchema = z
  .object({ offeredAssignmentId: idSchema, requestedAssignmentId: idSchema })
  .meta({ id: 'NewSwap' });

export const swapListQuerySchema = pageQuerySchema.extend({
  stationId: idSchema.optional().describe("The member's own swaps always match"),
});

export type Swap = z.infer<typeof swapSchema>;
export type SwapAction = z.infer<typeof swapActionSchema>;
export type NewSwap = z.infer<typeof newSwapSchema>;
export type SwapListQuery = z.infer<typeof swapListQuerySchema>;
export type SwapRecord = Omit<Swap, 'actions'>;
