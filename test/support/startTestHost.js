import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startHost } from '@lapwing/desktop/host/startHost.js';
import { createDevelopmentServices } from '@lapwing/dev/demo/createDevelopmentServices.js';

export const createTemporaryDirectory = () => mkdtemp(join(tmpdir(), 'lapwing-'));

export const deleteDirectory = path => rm(path, { recursive: true, force: true });

const TEST_OPTIONS = {
  featureFactories: [createDevelopmentServices],
  syncOptions: { host: '127.0.0.1', port: 0 },
  volumes: { listVolumes: async () => [] },
  serviceGateway: {
    redirectPort: 0,
    resolveUrl(url) {
      throw new Error(`a request to ${url.host} needs the serviceGateway of startMockServices`);
    },
  },
};

/** The real desktop host. Its sync stays on loopback, and it reaches no device or service. */
export const startTestHost = options => startHost({ ...TEST_OPTIONS, ...options });
