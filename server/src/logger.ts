import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.ts';
import { unwrapQueryError } from './db/errors.ts';

/** Drizzle's message and PostgreSQL's `detail` quote query parameters, which can be personal data. */
function serializeError(thrownValue: unknown) {
  const error = unwrapQueryError(thrownValue);
  if (!(error instanceof Error)) return error;
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
