import { describe, expect, it } from 'vitest';
import { loadConfig } from './loadConfig.js';

describe('loadConfig', () => {
  it('listens on loopback and admits a first import of 10,000 activities by default', () => {
    expect(loadConfig({})).toMatchObject({
      host: '127.0.0.1',
      port: 8787,
      rateLimitPerHour: 20_000,
    });
  });

  it('reads PORT', () => {
    expect(loadConfig({ PORT: '9000' }).port).toBe(9000);
  });

  it.each([
    ['PORT', 'http'],
    ['PORT', ''],
    ['PORT', '70000'],
    ['RATE_LIMIT_PER_HOUR', '0'],
    ['TRUSTED_PROXY_COUNT', '-1'],
    ['LOG_LEVEL', 'loud'],
  ])('names %s when it is "%s"', (name, value) => {
    expect(() => loadConfig({ [name]: value })).toThrow(name);
  });
});
