import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import express from 'express';
import { z } from 'zod';
import { MAX_UPLOAD_CHUNK_BYTES } from '../../protocol.js';

/** Moves files between the window and the host's temporary directory, and reaches no other file. */
export function createFileRouter(fileSystem) {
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
