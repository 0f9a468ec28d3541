import { z } from 'zod';

const YEAR_RANGE_MESSAGE = 'expected a year from 1900 to 2099';

function hasSupportedYear(value: string): boolean {
  return /^(19|20)/.test(value);
}

export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Trimmed text. PostgreSQL can store neither NUL nor an unpaired surrogate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine(text => !/[\0\p{Surrogate}]/u.test(text), 'expected well-formed text without NUL');
}

export const nameSchema = createTextSchema(120).min(1);
export const notesSchema = createTextSchema(4000);
export const searchSchema = createTextSchema(100);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const languageSchema = z.enum(['fr', 'en']).meta({ id: 'Language' });
export const versionSchema = z.int().min(1);

/** A query-string flag. */
export const booleanQuerySchema = z.enum(['true', 'false']).transform(value => value === 'true');

export const calendarDateSchema = z.iso.date().refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** A date-time in a request. Convert it with `resolveInstant`. */
export const dateTimeInputSchema = z.iso
  .datetime({ offset: true, local: true })
  .refine(hasSupportedYear, YEAR_RANGE_MESSAGE);

/** An instant in a response. The router serializes it with the department's offset. */
export const instantSchema = z.date();

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string(),
    detail: z.string(),
    parameters: z.record(z.string(), z.union([z.string(), z.number()])),
  })
  .meta({ id: 'Problem' });
