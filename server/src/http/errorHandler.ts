import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import { MulterError } from 'multer';
import pg from 'pg';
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
  if (error instanceof pg.DatabaseError) return convertDatabaseError(error);
  if (error instanceof MulterError) return new ApiError(400, 'invalid_request', error.message);
  if (isExpressClientError(error)) {
    const code = error.status === 413 ? 'payload_too_large' : 'invalid_request';
    return new ApiError(error.status, code, error.message);
  }
  return undefined;
}

export const handleError: ErrorRequestHandler = (error: unknown, request, response, next) => {
  if (response.headersSent) return next(error);

  const refusal = convertError(error);
  // Only the stack is logged: the other fields of a database error can hold row values.
  if (!refusal) request.log.error({ stack: (error as Error).stack }, 'Unhandled error');
  const { status, code, message, parameters } =
    refusal ?? new ApiError(500, 'internal_error', 'Unexpected server error');
  response
    .status(status)
    .type('application/problem+json')
    .json({ title: STATUS_CODES[status], status, code, detail: message, parameters });
};
