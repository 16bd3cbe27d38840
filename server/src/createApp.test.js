import pino from 'pino';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { loadConfig } from './config/loadConfig.js';
import { createApp } from './createApp.js';
import { createGazetteer } from './services/gazetteer.js';

const BRISTOL_PATH = '/v1/place?lat=51.45&lon=-2.59';
const bundledGazetteer = createGazetteer();

function createClient({ environment = {}, gazetteer = bundledGazetteer } = {}) {
  const logLines = [];
  const logger = pino({ level: 'trace' }, { write: line => logLines.push(line) });
  const app = createApp({ config: loadConfig(environment), gazetteer, logger });
  return { client: request(app), logLines };
}

describe('place server', () => {
  it('answers with the locality and country, and logs nothing', async () => {
    const { client, logLines } = createClient();
    const response = await client.get(BRISTOL_PATH).expect(200);
    expect(response.body).toEqual({ place: 'Bristol, United Kingdom' });
    expect(response.headers['cache-control']).toBe('no-store');
    expect(logLines).toEqual([]);
  });

  it.each([
    ['/v1/place?lat=30&lon=-40', 200, { place: null }],
    ['/health', 200, { status: 'ok' }],
    ['/v2/place', 404, { error: expect.any(String), code: 'not_found' }],
  ])('answers %s with status %i', async (path, expectedStatus, expectedBody) => {
    const response = await createClient().client.get(path).expect(expectedStatus);
    expect(response.body).toEqual(expectedBody);
  });

  it.each([
    ['lon=1', 'lat'],
    ['lat=1', 'lon'],
    ['lat=&lon=1', 'lat'],
    ['lat=90.01&lon=1', 'lat'],
    ['lat=1&lon=-181', 'lon'],
    ['lat=0x10&lon=1', 'lat'],
    ['lat=NaN&lon=1', 'lat'],
    ['lat=1e999&lon=1', 'lat'],
    ['lat=1&lat=2&lon=1', 'lat'],
    ['lat=1&lon=%E0%A4%A', 'lon'],
  ])('rejects %s and names %s', async (query, parameterName) => {
    const response = await createClient().client.get(`/v1/place?${query}`).expect(400);
    expect(response.body).toEqual({
      error: expect.stringMatching(`^${parameterName}: expected one decimal number`),
      code: 'invalid_parameters',
    });
  });

  it('refuses requests over the limit with Retry-After, and stays healthy', async () => {
    const { client } = createClient({ environment: { RATE_LIMIT_PER_HOUR: '1' } });
    await client.get(BRISTOL_PATH).expect(200);
    const response = await client.get(BRISTOL_PATH).expect(429);
    expect(response.body.code).toBe('rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    await client.get('/health').expect(200);
  });

  it('keeps coordinates out of the log when a lookup throws', async () => {
    const findPlace = ({ lat, lon }) => {
      throw new RangeError(`no index entry for ${lat}, ${lon}`);
    };
    const { client, logLines } = createClient({ gazetteer: { findPlace } });
    const response = await client.get(BRISTOL_PATH).expect(500);
    expect(response.body.code).toBe('internal_error');
    expect(logLines.join()).toContain('RangeError');
    expect(logLines.join()).not.toMatch(/51\.45|2\.59/);
  });
});
