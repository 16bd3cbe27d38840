import { once } from 'node:events';
import { join } from 'node:path';
import { buildDraft } from '@lapwing/test/support/buildDraft.js';
import { connectTestHost } from '@lapwing/test/support/connectTestHost.js';
import request from 'supertest';
import { describe, expect, it } from 'vitest';
import { FILES_PATH } from '../../protocol.js';
import { connectServices } from '../../window/host/connectServices.js';
import { createFileClient } from '../../window/host/createFileClient.js';

describe('access', () => {
  it.each([
    ['a foreign Origin', { headers: { origin: 'https://example.test' } }, 403],
    ['the Origin of another local port', { headers: { origin: 'http://127.0.0.1:1' } }, 403],
    ['the Origin of a sandboxed page', { headers: { origin: 'null' } }, 403],
    ['a foreign Host', { headers: { host: 'rebound.example.test' } }, 403],
    ['a wrong token', { token: '0'.repeat(64) }, 401],
    ['no token', { token: '' }, 401],
  ])('refuses calls and files with %s', async (_title, overrides, expectedStatus) => {
    const host = await connectTestHost();
    const { token = host.token, headers = {} } = overrides;
    const path = await createFileClient(host.origin, host.token).createFile('export.zip');

    const [error] = await once(host.openSocket(token ? [token] : [], headers), 'error');
    expect(error.message).toBe(`Unexpected server response: ${expectedStatus}`);
    await request(host.origin)
      .get(FILES_PATH)
      .query({ path })
      .set({ ...headers, ...(token && { authorization: `Bearer ${token}` }) })
      .expect(expectedStatus);
  });

  it("refuses the previous start's token", async () => {
    const { dataDirectory, token, close } = await connectTestHost();
    await close();
    const { openSocket } = await connectTestHost({ dataDirectory });
    await expect(connectServices(openSocket([token]))).rejects.toMatchObject({
      code: 'host_unreachable',
    });
  });

  it('reaches no file outside the temporary directory', async () => {
    const { dataDirectory, origin, token } = await connectTestHost();
    const fileClient = createFileClient(origin, token);
    const path = `${join(dataDirectory, 'lapwing-temporary')}/../lapwing.db`;
    for (const methodName of ['readBlob', 'appendBlob', 'deleteFile']) {
      await expect(fileClient[methodName](path, new Blob(['x']))).rejects.toMatchObject({
        code: 'file_not_found',
      });
    }
  });

  it('drops a socket that sends malformed text, and keeps serving', async () => {
    const { openSocket } = await connectTestHost();
    const socket = openSocket();
    await once(socket, 'open');
    socket.send('{');
    await once(socket, 'close');
    const services = await connectServices(openSocket());
    expect(await services.savedViews.listViews()).toEqual([]);
  });

  it('refuses arguments with a huge length or index', async () => {
    const socket = (await connectTestHost()).openSocket();
    await once(socket, 'open');
    for (const values of [{ length: 2 ** 32 - 1 }, { length: 1e8 }, { 4_000_000_000: 1 }, null]) {
      socket.send(JSON.stringify({ t: 'q', i: 'id', m: 'list.getPage', a: [values] }));
      const [reply] = await once(socket, 'message');
      expect(JSON.parse(reply).e.code).toBe('invalid_input');
    }
  });
});

describe('the service proxy', () => {
  it("has the host's services, but neither close nor the phone's", async () => {
    const host = await connectTestHost();
    const names = Object.keys(await connectServices(host.openSocket()));
    expect(names).toEqual(Object.keys(host.services).filter(name => name !== 'close'));
    expect(names).not.toContain('recorder');
  });

  it('pushes a change made in one window to another', async () => {
    const { openSocket } = await connectTestHost();
    const [writer, reader] = await Promise.all([openSocket(), openSocket()].map(connectServices));
    const topics = [];
    reader.subscribe(event => topics.push(...(event.topics ?? [])));
    await writer.activities.saveDrafts([buildDraft({ title: 'Żółć' })]);

    await expect.poll(() => topics).toContain('activities');
    expect((await reader.list.getPage({})).rows).toMatchObject([{ title: 'Żółć' }]);
  });

  it('keeps an undefined argument apart from null, and the code and details of an error', async () => {
    const { list } = await connectServices((await connectTestHost()).openSocket());
    expect(await list.getSummary(undefined)).toMatchObject({ isLibraryEmpty: true });
    await expect(list.getPage({ limit: -1 })).rejects.toMatchObject({
      name: 'LapwingError',
      code: 'invalid_input',
      details: { issues: [{ path: 'limit' }] },
    });
  });

  it('rejects calls once the host has stopped', async () => {
    const host = await connectTestHost();
    const { savedViews } = await connectServices(host.openSocket());
    await host.close();
    await expect(savedViews.listViews()).rejects.toMatchObject({ code: 'host_unreachable' });
  });
});
