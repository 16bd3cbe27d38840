import { once } from 'node:events';
import { mkdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { connectTestHost, createTestDirectory } from '@lapwing/test/support/connectTestHost.js';
import { expect, it, vi } from 'vitest';
import { createDatabase } from '../adapters/createDatabase.js';
import { explainStartError } from './explainStartError.js';

it.skipIf(process.platform === 'win32')('lets no other user read its files', async () => {
  const dataDirectory = join(await createTestDirectory(), 'new');
  const { services } = await connectTestHost({ dataDirectory });
  await services.windowStorage.setItem('key', 'value');
  for (const name of [
    '.',
    'lapwing.db',
    'lapwing.db-wal',
    'backups',
    'settings.json',
    'open-lapwing.html',
  ]) {
    expect(statSync(join(dataDirectory, name)).mode & 0o077, name).toBe(0);
  }
});

it('refuses a data directory that another host is using', async () => {
  const { dataDirectory } = await connectTestHost();
  await expect(connectTestHost({ dataDirectory })).rejects.toMatchObject({
    code: 'already_running',
  });
});

it('refuses a newer database, and releases the lock', async () => {
  const dataDirectory = await createTestDirectory();
  const database = createDatabase(join(dataDirectory, 'lapwing.db'));
  await database.executeBatch([{ sql: 'PRAGMA user_version = 999' }]);
  database.close();
  const readErrorCode = () => connectTestHost({ dataDirectory }).catch(error => error.code);
  expect(await readErrorCode()).toBe('database_too_new');
  expect(await readErrorCode()).toBe('database_too_new');
});

it.each([
  ['settings.json', ''],
  ['settings.json', 'null'],
  ['secrets.json', '{"sync.'],
])('sets %s aside if it holds "%s", says so, and starts', async (name, content) => {
  const dataDirectory = await createTestDirectory();
  const path = join(dataDirectory, name);
  const reportWarning = vi.fn();
  writeFileSync(path, content);
  await connectTestHost({ dataDirectory, reportWarning });
  expect(readFileSync(`${path}.damaged`, 'utf8')).toBe(content);
  expect(reportWarning.mock.calls).toEqual([[expect.stringContaining(path)]]);
});

it('starts and locks the directory although host.lock holds garbage', async () => {
  const dataDirectory = await createTestDirectory();
  writeFileSync(join(dataDirectory, 'host.lock'), 'garbage'.repeat(100));
  await connectTestHost({ dataDirectory });
  await expect(connectTestHost({ dataDirectory })).rejects.toMatchObject({
    code: 'already_running',
  });
});

it.each(['host.lock', 'lapwing.db', 'settings.json'])(
  'says what to do if %s cannot be opened',
  async name => {
    const dataDirectory = await createTestDirectory();
    mkdirSync(join(dataDirectory, name));
    await expect(connectTestHost({ dataDirectory })).rejects.toThrow(/set LAPWING_DATA_DIRECTORY/);
  },
);

it.each([
  ['ENOSPC', /Free some space/],
  ['storage_full', /Free some space/],
  ['EROFS', /write access/],
])('says what to do after %s', async (code, expectedPattern) => {
  expect((await explainStartError({ code }, await createTestDirectory())).message).toMatch(
    expectedPattern,
  );
});

it('is idle only when its last window has closed and sync is off', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval', 'Date'] });
  const onIdle = vi.fn();
  const { services, openSocket } = await connectTestHost({ onIdle });
  const sockets = [openSocket(), openSocket()];
  await Promise.all(sockets.map(socket => once(socket, 'open')));
  const closeWindow = async socket => {
    socket.close();
    await once(socket, 'close');
    await vi.advanceTimersByTimeAsync(60_000);
  };

  await closeWindow(sockets[0]);
  await services.sync.setEnabled(true);
  await closeWindow(sockets[1]);
  expect(onIdle).not.toHaveBeenCalled();

  await services.sync.setEnabled(false);
  await vi.advanceTimersByTimeAsync(60_000);
  expect(onIdle).toHaveBeenCalledOnce();
});
