import { parseInput } from '@lapwing/shared/schemas/parseInput.js';
import { z } from 'zod';

const defineInteger = (min, max) =>
  z
    .string()
    .regex(/^\d+$/, 'expected an integer')
    .transform(Number)
    .pipe(z.int().min(min).max(max));

const environmentSchema = z.object({
  HOST: z.string().min(1).default('127.0.0.1'),
  PORT: defineInteger(0, 65_535).default(8787),
  LOG_LEVEL: z.enum(['silent', 'error', 'info']).default('info'),
  // Twice what a first import of 10,000 activities with distinct start points needs.
  RATE_LIMIT_PER_HOUR: defineInteger(1, 1e9).default(20_000),
  TRUSTED_PROXY_COUNT: defineInteger(0, 10).default(0),
});

/** Returns the configuration in `environment`, or throws a LapwingError naming each bad variable. */
export function loadConfig(environment) {
  const variables = parseInput(environmentSchema, environment, 'invalid_configuration');
  return {
    host: variables.HOST,
    port: variables.PORT,
    logLevel: variables.LOG_LEVEL,
    rateLimitPerHour: variables.RATE_LIMIT_PER_HOUR,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
  };
}
