import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { getViolatedConstraint } from '../db/errors.ts';
import { HttpError } from './errors.ts';

/** The errors that Express and its body parsers raise for a malformed request. */
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  limit: z.number().optional(),
});

function convertToHttpError(error: unknown): HttpError | undefined {
  if (error instanceof HttpError) return error;

  switch (getViolatedConstraint(error)) {
    case 'creator_profiles_name_unique':
    case 'productions_name_unique':
      return new HttpError('name_taken', 'name is already in use');
    case 'episodes_number_unique':
      return new HttpError('episode_number_taken', 'number is already in use in this series');
  }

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

    let httpError = convertToHttpError(error);
    if (!httpError) {
      logger.error({ err: error, method: request.method, path: request.path }, 'Request failed');
      httpError = new HttpError('internal_error', 'The server failed to handle the request');
    }
    const { status, code, message, details } = httpError;
    if (details.retryAfterSec) response.set('Retry-After', String(details.retryAfterSec));
    response.status(status).json({ code, message, fieldErrors: details.fieldErrors });
  };
}
