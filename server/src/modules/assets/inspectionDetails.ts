import { z } from 'zod';

export const odometerSchema = z.int().min(0).max(9_999_999);

export const assetInspectionDetails = { odometerKm: odometerSchema.nullish() };
