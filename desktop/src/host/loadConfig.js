import { resolve } from 'node:path';
import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import envPaths from 'env-paths';
import { z } from 'zod';

const environmentSchema = z.object({
  LAPWING_DATA_DIRECTORY: z
    .string()
    .min(1)
    .default(envPaths('Lapwing', { suffix: '' }).data),
  LAPWING_SYNC_HOST: z.ipv4().optional(),
  LAPWING_SYNC_PORT: z.coerce.number().int().min(0).max(65_535).optional(),
  CHROMIUM_PATH: z.string().min(1).optional(),
});

/** Returns the configuration in `environment`, or throws a LapwingError naming each bad variable. */
export function loadConfig(environment) {
  const variables = parseInput(environmentSchema, environment, 'invalid_configuration');
  return {
    dataDirectory: resolve(variables.LAPWING_DATA_DIRECTORY),
    syncOptions: { host: variables.LAPWING_SYNC_HOST, port: variables.LAPWING_SYNC_PORT },
    chromiumPath: variables.CHROMIUM_PATH,
  };
}
