import { once } from 'node:events';
import { createServer } from 'node:http';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createPlaceLookup } from './createPlaceLookup.js';

const POSITION = { lat: 51.45, lon: -2.59 };

async function connectToServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { server, placeLookup: createPlaceLookup(`http://127.0.0.1:${server.address().port}/`) };
}

describe('createPlaceLookup', () => {
  it.each(['Tromsø, Norway', null])('resolves the answer %s', async place => {
    const requestUrls = [];
    const { placeLookup } = await connectToServer((request, response) => {
      requestUrls.push(request.url);
      response.end(JSON.stringify({ place }));
    });
    expect(await placeLookup.findPlace(POSITION)).toBe(place);
    expect(requestUrls).toEqual(['/v1/place?lat=51.45&lon=-2.59']);
  });

  it.each([
    ['a refusal with a delay', 429, { 'Retry-After': '120' }, '{}', 120],
    ['a refusal with a past date', 503, { 'Retry-After': new Date(0).toUTCString() }, '{}', 0],
    ['a server error', 500, {}, '{"place":"Bristol"}', null],
    ["a hotel's login page", 200, {}, '<html>', null],
    ['JSON of another shape', 200, {}, '{"place":42}', null],
  ])('rejects %s', async (description, status, headers, body, retryAfterS) => {
    const { placeLookup } = await connectToServer((request, response) =>
      response.writeHead(status, headers).end(body),
    );
    await expect(placeLookup.findPlace(POSITION)).rejects.toMatchObject({
      code: 'place_unavailable',
      details: { retryAfterS },
    });
  });

  it('gives up after 8 s on a response that never ends', async () => {
    const { server, placeLookup } = await connectToServer((_, response) => response.write('{'));
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const handleError = vi.fn();
    const lookup = placeLookup.findPlace(POSITION).catch(handleError);
    await once(server, 'request');
    await vi.advanceTimersByTimeAsync(7999);
    expect(handleError).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    await lookup;
    expect(handleError.mock.calls[0][0].code).toBe('place_unavailable');
  });
});
