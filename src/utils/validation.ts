import { z } from 'zod';
import { getLanguage, i18n } from '../i18n';

// The browser's content security policy forbids the code generation that zod tries by default.
z.config({ jitless: true });

/** The message for any issue whose schema gives none. */
export function translateIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.input === '' || issue.input === undefined) return i18n.t('common.validation.required');
  if (issue.code === 'too_small') {
    return issue.origin === 'array'
      ? i18n.t('common.validation.chooseOne')
      : i18n.t('common.validation.minimum', { minimum: Number(issue.minimum) });
  }
  if (issue.code === 'too_big') {
    const maximum = Number(issue.maximum);
    return i18n.t(
      issue.origin === 'string' ? 'common.validation.tooLong' : 'common.validation.maximum',
      { maximum },
    );
  }
  if (issue.code === 'invalid_format' && issue.format === 'email')
    return i18n.t('common.validation.email');
  if (issue.code === 'invalid_type' && issue.expected === 'number')
    return i18n.t('common.validation.number');
  if (issue.code === 'invalid_type' && issue.expected === 'int')
    return i18n.t('common.validation.integer');
  return i18n.t('common.validation.invalid');
}

/** Accepts a decimal comma or point, and spaces between thousands. NaN when invalid or empty. */
export function parseDecimal(text: string): number {
  // In English, "1,500" could be 1500 or 1.5.
  if (getLanguage() === 'en' && /,\d{3}\s*$/.test(text)) return NaN;
  const normalized = text.replace(/\s/g, '').replace(',', '.').replace('−', '-');
  return /^-?\d*\.?\d+$/.test(normalized) ? Number(normalized) : NaN;
}

/** A field that holds a string, is empty until filled in, and must then satisfy `schema`. */
export function requireField<Output>(schema: z.ZodType<Output>): z.ZodType<Output, string> {
  return z
    .string()
    .trim()
    .min(1)
    .transform((text): unknown => text)
    .pipe(schema);
}

/** Like `requireField`, but an empty field gives null. */
export function allowEmptyField<Output>(
  schema: z.ZodType<Output>,
): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((text): unknown => text.trim() || null)
    .pipe(schema.nullable());
}

/** A number typed as text. */
export function createNumberField(schema: z.ZodType<number, number>): z.ZodType<number, string> {
  return z.string().trim().min(1).transform(parseDecimal).pipe(schema);
}

export const nameField = z.string().trim().min(1).max(120);
export const notesField = z.string().trim().max(4000);
export const emailField = requireField(z.email().max(254));
export const dateField = requireField(z.iso.date().regex(/^(19|20)/));
export const timeField = requireField(z.iso.time());
