import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs no header, query or body, because they carry tokens, signatures and personal data. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startTime);
      const { method, path } = request;
      logger.info({ method, path, status: response.statusCode, durationMs }, 'Request completed');
    });
    next();
  };
}
