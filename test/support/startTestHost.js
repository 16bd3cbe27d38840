import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startHost } from '@lapwing/desktop/host/startHost.js';

export const createTemporaryDirectory = () => mkdtemp(join(tmpdir(), 'lapwing-'));

export const deleteDirectory = path => rm(path, { recursive: true, force: true });

/** The real desktop host. Its sync stays on loopback and advertises nothing. */
export const startTestHost = options =>
  startHost({ syncOptions: { host: '127.0.0.1', port: 0 }, ...options });
