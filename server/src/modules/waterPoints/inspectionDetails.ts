import { z } from 'zod';
import { flowSchema } from './schemas.ts';

export const waterPointInspectionDetails = {
  failureStatus: z.enum(['restricted', 'out_of_service']).optional(),
  flowLpm: flowSchema.nullish(),
};
