import { z } from 'zod';

export const buildingInspectionDetails = {
  visitOutcome: z.enum(['completed', 'absent', 'refused']).optional(),
};
