import { z } from 'zod';

export const ppeInspectionDetails = { level: z.enum(['routine', 'advanced']).optional() };
