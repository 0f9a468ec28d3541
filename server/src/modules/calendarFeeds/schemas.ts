import { z } from 'zod';
import { instantSchema } from '../../http/schemas.ts';

export const feedStatusSchema = z
  .object({ createdAt: instantSchema.nullable().describe('Null without a feed') })
  .meta({ id: 'CalendarFeedStatus' });

export const createdFeedSchema = z.object({ url: z.string() });
export const feedParamsSchema = z.object({ token: z.string().max(100) });

export type FeedStatus = z.infer<typeof feedStatusSchema>;
export type CreatedFeed = z.infer<typeof createdFeedSchema>;
