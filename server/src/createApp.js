import { LapwingError } from '@lapwing/shared/LapwingError.js';
import express from 'express';
import helmet from 'helmet';
import { createErrorHandler } from './middleware/errorHandler.js';
import { createRateLimiter } from './middleware/rateLimiter.js';
import { createPlaceRoute } from './routes/placeRoute.js';

/** The Express application. It has no request log, because its URLs hold coordinates. */
export function createApp({ config, gazetteer, logger }) {
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(helmet());
  app.get('/v1/place', createRateLimiter(config.rateLimitPerHour), createPlaceRoute(gazetteer));
  app.get('/health', (request, response) => response.json({ status: 'ok' }));
  app.use(() => {
    throw new LapwingError('not_found', 'the routes are GET /v1/place and GET /health');
  });
  app.use(createErrorHandler(logger));
  return app;
}
