import type { ErrorRequestHandler } from 'express';
import type pg from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import { getDatabaseError, isConnectionError, SQLSTATE } from '../db/errors.ts';
import { createAccountDeletedError, HttpError } from './errors.ts';

/** The errors that Express and its body parsers raise for a malformed request. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  limit: z.number().optional(),
});

function convertDatabaseError({ code, constraint }: pg.DatabaseError): HttpError | undefined {
  if (code === SQLSTATE.diskFull) {
    return new HttpError('storage_full', 'The database has no free space');
  }
  if (code === SQLSTATE.foreignKeyViolation) {
    return constraint?.endsWith('_users_id_fk')
      ? createAccountDeletedError()
      : new HttpError('not_found', 'An object that the request refers to was deleted during it');
  }
  switch (constraint) {
    case 'creator_profiles_name_unique':
    case 'productions_name_unique':
      return new HttpError('name_taken', 'name is already in use');
    case 'episodes_number_unique':
      return new HttpError('episode_number_taken', 'number is already in use in this series');
  }
  return undefined;
}

function convertToHttpError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;
  if (isConnectionError(error)) {
    return new HttpError('service_unavailable', 'The database or the media storage is unreachable');
  }
  const databaseError = getDatabaseError(error);
  if (databaseError) return convertDatabaseError(databaseError);

  const clientError = clientErrorSchema.safeParse(error).data;
  if (clientError?.status === 413) {
    return new HttpError(
      'payload_too_large',
      `The body must be at most ${clientError.limit} bytes`,
    );
  }
  if (clientError) return new HttpError('invalid_request', 'The URL or the body is malformed');
  return undefined;
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) return next(error);

    const { status, code, message, details } =
      convertToHttpError(error) ??
      new HttpError('internal_error', 'The server failed to handle the request');
    if (status >= 500) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
    }
    if (details.retryAfterSec) response.set('Retry-After', String(details.retryAfterSec));
    response.status(status).json({ code, message, fieldErrors: details.fieldErrors });
  };
}
