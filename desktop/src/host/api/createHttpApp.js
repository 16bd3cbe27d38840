import { describeError } from '@lapwing/shared/describeError.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import express from 'express';
import helmet from 'helmet';
import { z } from 'zod';
import { FILES_PATH, MAX_UPLOAD_CHUNK_BYTES } from '../../protocol.js';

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

/** Moves files between the window and the host's temporary directory, and reaches no other file. */
function createFileRouter(fileSystem) {
  function parsePath(request) {
    const path = parseInput(z.string(), request.query.path);
    if (fileSystem.isTemporaryPath(path)) return path;
    throw new LapwingError('file_not_found', `path "${path}" is not a temporary file`);
  }

  const readBody = express.raw({ type: () => true, limit: MAX_UPLOAD_CHUNK_BYTES, inflate: false });
  return express
    .Router()
    .post('/', async (request, response) => {
      const fileName = parseInput(z.string(), request.query.name);
      response.json({ path: await fileSystem.createTemporaryFile(fileName) });
    })
    .patch('/', readBody, async (request, response) => {
      await fileSystem.appendChunk(parsePath(request), request.body);
      response.sendStatus(204);
    })
    .get('/', async (request, response) => {
      const path = parsePath(request);
      // Gives a missing file its error code.
      await fileSystem.getFileSize(path);
      response.type('bin').set('Cache-Control', 'no-store').sendFile(path, { dotfiles: 'allow' });
    })
    .delete('/', async (request, response) => {
      await fileSystem.deleteFile(parsePath(request));
      response.sendStatus(204);
    });
}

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
    // The window was closed during an upload.
    if (error.type === 'request.aborted') return response.end();
    const description = describeError(error, reportError);
    const status = error.status ?? (description.code === 'unexpected' ? 500 : 400);
    return response.status(status).json(description);
  });
  return app;
}
