import { z } from 'zod';
import { idSchema, nameSchema } from '../../http/schemas.ts';

export const rankSchema = z
  .object({ id: idSchema, name: z.string(), level: z.int().describe('Greater is more senior') })
  .meta({ id: 'Rank' });

export const rankInputSchema = z.object({ name: nameSchema });

export const rankOrderSchema = z.object({
  rankIds: z.array(idSchema).max(200).describe('Every rank id, from lowest to highest'),
});

export type Rank = z.infer<typeof rankSchema>;
