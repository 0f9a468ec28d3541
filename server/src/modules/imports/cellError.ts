import type { z } from 'zod';
import { ApiError } from '../../http/errors.ts';
import type { CauseCode } from './causeMessages.ts';

/** Rejects a row. `fieldKey` is null when the cause concerns the whole row. */
export class CellError extends Error {
  readonly fieldKey: string | null;
  readonly code: CauseCode;
  readonly detail: string;

  constructor(fieldKey: string | null, code: CauseCode, detail: string | number | bigint = '') {
    super(`${fieldKey ?? 'row'}: ${code}`);
    this.fieldKey = fieldKey;
    this.code = code;
    this.detail = String(detail);
  }
}

/** The field that each rule of another module concerns. */
const RULE_FIELD_KEYS: [CauseCode, string][] = [
  ['coordinates_swapped', 'lat'],
  ['coordinates_unsigned', 'lng'],
  ['coordinates_outside_canada', 'lat'],
  ['ppe_manufactured_in_future', 'manufactureDate'],
  ['ppe_retirement_too_late', 'retirementDate'],
  ['ppe_retirement_too_early', 'retirementDate'],
  ['ppe_date_out_of_range', 'initialAdvancedInspection'],
  ['certification_issued_in_future', 'issuedOn'],
  ['certification_expires_before_issue', 'expiresOn'],
];

/** Rethrows an error that is not the rejection of a row. */
export function toCellError(error: unknown): CellError {
  if (error instanceof CellError) return error;
  const rule = RULE_FIELD_KEYS.find(([code]) => error instanceof ApiError && error.code === code);
  if (!rule) throw error;
  const [code, fieldKey] = rule;
  return new CellError(fieldKey, code);
}

export function convertSchemaIssue(issue: z.core.$ZodIssue, isDate: boolean): CellError {
  const fieldKey = String(issue.path[0]);
  if (isDate) return new CellError(fieldKey, 'invalid_date');
  if (issue.code === 'too_big') {
    return new CellError(
      fieldKey,
      issue.origin === 'string' ? 'too_long' : 'too_big',
      issue.maximum,
    );
  }
  if (issue.code === 'too_small') return new CellError(fieldKey, 'too_small', issue.minimum);
  if (issue.code === 'invalid_type' && issue.expected === 'int') {
    return new CellError(fieldKey, 'invalid_integer');
  }
  const isEmail = issue.code === 'invalid_format' && issue.format === 'email';
  return new CellError(fieldKey, isEmail ? 'invalid_email' : 'invalid_value');
}
