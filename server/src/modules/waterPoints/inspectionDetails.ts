import { z } from 'zod';

export const waterPointInspectionDetails = {
  failureStatus: z.enum(['restricted', 'out_of_service']).optional(),
  flowLpm: z.number().min(0).max(100_000).nullish(),
};
