import { describeError } from '@lapwing/shared/describeError.js';
import express from 'express';
import helmet from 'helmet';
import { FILES_PATH } from '../../protocol.js';
import { createFileRouter } from './createFileRouter.js';

// The map is an inline document, which inherits this policy.
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", "'unsafe-inline'"],
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'data:'],
    fontSrc: ["'self'", 'data:'],
    baseUri: ["'none'"],
    formAction: ["'none'"],
    frameAncestors: ["'none'"],
  },
};

/** Serves the window's build, which holds no user data, and the file routes, which need the token. */
export function createHttpApp({ accessGuard, windowDirectory, fileSystem, reportError }) {
  const app = express();
  app.use(
    helmet({ contentSecurityPolicy: CONTENT_SECURITY_POLICY, strictTransportSecurity: false }),
  );
  app.use((request, response, next) =>
    accessGuard.isSameOrigin(request) ? next() : response.sendStatus(403),
  );

  const requireToken = (request, response, next) =>
    accessGuard.isValidToken(request.get('Authorization')?.replace(/^Bearer /, ''))
      ? next()
      : response.sendStatus(401);
  app.use(FILES_PATH, requireToken, createFileRouter(fileSystem));
  app.use(express.static(windowDirectory));

  app.use((error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const description = describeError(error, reportError);
    const status = error.status ?? (description.code === 'unexpected' ? 500 : 400);
    return response.status(status).json(description);
  });
  return app;
}
