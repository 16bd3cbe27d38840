import { describe, expect, it } from 'vitest';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { createBackupHarness } from '../../support/backup/createBackupHarness.js';
import { buildTrackDraft } from '../../support/buildDraft.js';
import {
  createDesktop,
  createPhone,
  pairDevices,
  syncPhone,
} from '../../support/sync/syncDevices.js';

const TRACK_ID_SQL = '(SELECT trackId FROM sources WHERE id = ?)';
const FAULTS = [
  [
    'a value out of range',
    `UPDATE records SET fields = replace(fields, '"rpe":[6', '"rpe":[66') WHERE id = ?`,
  ],
  [
    'an unknown field',
    `UPDATE records SET fields = replace(fields, '"rpe"', '"rpx"') WHERE id = ?`,
  ],
  ['truncated fields', 'UPDATE records SET fields = substr(fields, 1, 50) WHERE id = ?'],
  ['a truncated measurement', "UPDATE record_measurements SET measurement = '[{' WHERE id = ?"],
  [
    'a short chunk',
    `UPDATE track_chunks SET data = substr(data, 1, 99) WHERE trackId = ${TRACK_ID_SQL}`,
  ],
  ['a missing chunk', `DELETE FROM track_chunks WHERE trackId = ${TRACK_ID_SQL}`],
  [
    'an invalid lap',
    `UPDATE track_laps SET lap = '{"startS":"x"}' WHERE trackId = ${TRACK_ID_SQL}`,
  ],
];

/** Stores three activities, applies `sql` to the second, and resolves the item that names it. */
async function seedLibrary({ services, database }, sql) {
  const drafts = ['First', 'Second', 'Third'].map((title, index) =>
    buildTrackDraft({
      title,
      rpe: 6,
      startTimeMs: Date.UTC(2026, 5, index + 1, 7),
      laps: [{ startS: 0 }, { startS: 300 }],
    }),
  );
  const { id } = (await services.activities.saveDrafts(drafts))[1].activity;
  await services.tasks.waitForJobs();
  await database.executeBatch([{ sql, params: [id] }]);
  return { tableName: 'sources', id, name: 'Second', localDate: '2026-06-02' };
}

const listTitles = async ({ services }) =>
  (await services.list.getPage()).rows.map(({ title }) => title);

describe.each(FAULTS)('with %s in one stored activity', (_, sql) => {
  it('the others are exported and restored, and it is named', async () => {
    const [source, target] = [await createBackupHarness(), await createBackupHarness()];
    const expectedItem = await seedLibrary(source, sql);
    const file = await source.services.backup.exportBackup();
    const result = await target.restoreBytes(await source.readBytes(file));
    expect([...file.skippedItems, ...result.skippedItems]).toEqual([expectedItem]);
    expect(await listTitles(target)).toEqual(['Third', 'First']);
  });

  it.each([0, 1])('the others sync from device %i, and both devices name it', async index => {
    const network = createFakeSyncNetwork();
    const devices = [await createPhone(network), await createDesktop(network)];
    const expectedStatus = {
      state: 'synced',
      skippedItems: [await seedLibrary(devices[index], sql)],
    };
    await pairDevices(...devices);
    expect(await syncPhone(devices[0])).toMatchObject(expectedStatus);
    expect(await devices[1].services.sync.getStatus()).toMatchObject(expectedStatus);
    expect(await listTitles(devices[1 - index])).toEqual(['Third', 'First']);
  });
});

it('sync stops naming an invalid activity once it is deleted', async () => {
  const network = createFakeSyncNetwork();
  const phone = await createPhone(network);
  const { id } = await seedLibrary(phone, FAULTS[0][1]);
  await pairDevices(phone, await createDesktop(network));
  expect(await phone.services.sync.listOutdatedPeerNames()).toEqual(['Study']);
  await phone.services.activities.deleteActivities([id]);
  expect((await syncPhone(phone)).skippedItems).toEqual([]);
});
