import { once } from 'node:events';
import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { createRequestSender, readJsonBody } from './httpRequests.js';

const HEADERS = { 'api-key': 'key', authorization: 'Bearer token' };

const sendRequest = createRequestSender(
  { serviceGateway: { resolveUrl: url => url }, clock: { getTimeMs: Date.now } },
  {},
);

/** Resolves the server's origin. */
async function startServer() {
  const server = express()
    .get('/headers', (request, response) => response.json(request.headers))
    .get('/redirect', (request, response) => response.redirect(request.query.to ?? '/redirect'))
    .listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}

async function readHeadersAfterRedirect(location) {
  const url = `${await startServer()}/redirect?to=${location}`;
  return readJsonBody(await sendRequest(url, { headers: HEADERS }));
}

it('keeps the credentials on a redirect within the origin', async () => {
  expect(await readHeadersAfterRedirect('/headers')).toMatchObject(HEADERS);
});

it('follows a redirect to another origin without the credentials', async () => {
  const headers = await readHeadersAfterRedirect(`${await startServer()}/headers`);
  expect(Object.keys(HEADERS).filter(name => name in headers)).toEqual([]);
});

it('refuses a redirect loop', async () => {
  await expect(sendRequest(`${await startServer()}/redirect`, {})).rejects.toMatchObject({
    code: 'service_refused',
  });
});
