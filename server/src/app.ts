import cors from 'cors';
import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.ts';
import { createErrorHandler } from './http/error-handler.ts';
import { HttpError } from './http/errors.ts';
import { createRequestLogger } from './http/request-logger.ts';
import { createRequestTimer } from './metrics.ts';
import { routes } from './routes.ts';

const PREFLIGHT_MAX_AGE_SEC = 7200;

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);

  app.use(createRequestLogger(dependencies.logger));
  // Posters are embedded in link previews on other origins.
  app.use(helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }));
  // Every origin is allowed because no request is authenticated by a cookie.
  app.use(
    cors({ exposedHeaders: ['Upload-Offset', 'Retry-After'], maxAge: PREFLIGHT_MAX_AGE_SEC }),
  );

  for (const { contract, handleRequest } of routes) {
    app[contract.method](
      contract.path,
      createRequestTimer(contract.operationId),
      (request, response) => handleRequest(dependencies, request, response),
    );
  }

  app.use((request) => {
    throw new HttpError('not_found', `No route matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
