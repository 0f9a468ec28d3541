import { z } from 'zod';

export const payCodeField = z.string().trim().min(1).max(20);
