import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import pg from 'pg';
import { isDatabaseUnavailable } from '../db/transientErrors.ts';
import { redactError } from '../redactError.ts';
import { ApiError } from './errors.ts';

const FOREIGN_KEY_VIOLATION = '23503';
const UNIQUE_VIOLATION = '23505';
const EXCLUSION_VIOLATION = '23P01';
const GENERATED_CONSTRAINT_NAME = /_(pkey|key|excl|idx)$/;

/** An explicitly named unique or exclusion constraint gives its name as the error code. */
function convertDatabaseError({ code, constraint = '' }: pg.DatabaseError): ApiError | undefined {
  if (code === FOREIGN_KEY_VIOLATION) {
    return new ApiError(404, 'not_found', `A referenced record does not exist (${constraint})`);
  }
  if (code === UNIQUE_VIOLATION || code === EXCLUSION_VIOLATION) {
    const errorCode = GENERATED_CONSTRAINT_NAME.test(constraint) ? 'conflict' : constraint;
    return new ApiError(409, errorCode, `The request violates constraint ${constraint}`);
  }
  return undefined;
}

function isExpressClientError(error: unknown): error is Error & { status: number } {
  return error instanceof Error && 'status' in error && Number(error.status) < 500;
}

function convertError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (isDatabaseUnavailable(error)) {
    return new ApiError(503, 'internal_error', 'The database is unreachable');
  }
  if (error instanceof pg.DatabaseError) return convertDatabaseError(error);
  if (isExpressClientError(error)) {
    const code = error.status === 413 ? 'payload_too_large' : 'invalid_request';
    return new ApiError(error.status, code, error.message);
  }
  return undefined;
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) return next(error);

  const refusal = convertError(error);
  if (!refusal) request.log.error({ stack: redactError(error).stack }, 'Unhandled error');
  const { status, code, message, parameters } =
    refusal ?? new ApiError(500, 'internal_error', 'Unexpected server error');
  response
    .status(status)
    .type('application/problem+json')
    .json({ title: STATUS_CODES[status], status, code, detail: message, parameters });
};
