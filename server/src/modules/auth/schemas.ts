import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  instantSchema,
  languageSchema,
  nameSchema,
} from '../../http/schemas.ts';

export const codeRequestSchema = z
  .object({ email: emailSchema, language: languageSchema.default('fr') })
  .meta({ id: 'CodeRequest' });

export const codeVerificationSchema = z
  .object({
    email: emailSchema,
    code: z.string().regex(/^\d{6}$/),
    deviceName: nameSchema.optional(),
    useCookie: z
      .boolean()
      .default(false)
      .describe('Set the refresh token as an HttpOnly cookie instead of returning it'),
  })
  .meta({ id: 'CodeVerification' });

export const refreshRequestSchema = z.object({
  refreshToken: z.string().max(2000).optional().describe('Omitted when the cookie holds it'),
});

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string().optional() })
  .meta({ id: 'Tokens' });

export const deviceSessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string().nullable(),
    createdAt: instantSchema,
    refreshedAt: instantSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'DeviceSession' });

export type CodeRequest = z.infer<typeof codeRequestSchema>;
export type CodeVerification = z.infer<typeof codeVerificationSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type DeviceSession = z.infer<typeof deviceSessionSchema>;
