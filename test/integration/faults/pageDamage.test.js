import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { ignoreDamage } from '@lapwing/shared/storage/storageErrors.js';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it, vi } from 'vitest';
import { createBackupHarness } from '../../support/backup/createBackupHarness.js';
import { connectTestHost, createTestDirectory } from '../../support/connectTestHost.js';
import {
  createPhoneDirectory,
  getSampleLibrary,
  overwritePage,
  PAGE_SIZE,
  readActivityContents,
  startPhone,
} from '../../support/faults/damagedLibrary.js';
import { createRandom } from '../../support/gps/simulateOuting.js';

const FIRST_SEED = Number(process.env.PAGE_DAMAGE_SEED ?? 1);
const RUN_COUNT = Number(process.env.PAGE_DAMAGE_RUN_COUNT ?? 4);
const SEEDS = Array.from({ length: RUN_COUNT }, (_, index) => FIRST_SEED + index);

/** Zeroes or scrambles up to eight pages. `hitIds` are the activities with a row of their own in one. */
async function damageLibrary(seed) {
  const library = await getSampleLibrary();
  const random = createRandom(seed);
  const getInteger = limit => Math.floor(random() * limit);
  const pages = Array.from(
    { length: 1 + getInteger(8) },
    () => library.pages[getInteger(library.pages.length)],
  );
  const getContent = () =>
    random() < 0.5 ? 0 : Uint8Array.from({ length: PAGE_SIZE }, () => getInteger(256));
  return {
    ...library,
    damagedBytes: pages.reduce(
      (bytes, page) => overwritePage(bytes, page, getContent()),
      library.bytes,
    ),
    hitIds: pages.flatMap(({ ids }) => ids),
  };
}

/** Each activity is there exactly as it was, or else was hit and is named. */
async function expectAccounted({ ids, hitIds, contentsById }, services, skippedItems) {
  const actualById = await readActivityContents(services);
  expect([...actualById.keys()].filter(id => actualById.get(id) !== contentsById.get(id))).toEqual(
    [],
  );
  const missingIds = ids.filter(id => !actualById.has(id));
  const namedIds = skippedItems.filter(item => item.name && item.localDate).map(({ id }) => id);
  expect(hitIds).toEqual(expect.arrayContaining(missingIds));
  expect(namedIds).toEqual(expect.arrayContaining(missingIds));
}

it.each(SEEDS)(
  'seed %i: the phone starts, then exports and recovers all that is readable',
  async seed => {
    const library = await damageLibrary(seed);
    const directory = await createPhoneDirectory({ 'lapwing.db': library.damagedBytes });
    const phone = await startPhone(directory, { reportError: ignoreDamage });
    const { recovery } = phone.services;

    // The usual export reads through SQLite, which a damaged index can stop.
    const usualFile = await phone.services.backup.exportBackup().catch(ignoreDamage);
    if (usualFile?.skippedItems.length !== 0)
      expect((await recovery.getStatus()).state).toBe('damaged');

    const file = await recovery.exportReadable();
    const target = await createBackupHarness();
    expect((await target.restoreBytes(await fs.readFile(file.path))).skippedItems).toEqual([]);
    await expectAccounted(library, target.services, file.skippedItems);

    // Nothing may have read a damaged page yet.
    if ((await recovery.getStatus()).state === 'ok') phone.database.reportDamage();
    const { skippedItems } = await recovery.recoverLibrary();
    await expectAccounted(library, phone.services, skippedItems);
    expect(await phone.database.queryRows('PRAGMA integrity_check')).toEqual([
      { integrity_check: 'ok' },
    ]);
    await phone.close();
  },
);

it.each(SEEDS)('seed %i: the desktop warns, and keeps its good backup for six days', async seed => {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.UTC(2026, 5, 1) });
  const { bytes, damagedBytes } = await damageLibrary(seed);
  const dataDirectory = await createTestDirectory();
  await fs.mkdir(join(dataDirectory, 'backups'));
  await fs.writeFile(join(dataDirectory, 'backups/daily-2026-06-01.db'), bytes);
  await fs.writeFile(join(dataDirectory, 'lapwing.db'), damagedBytes);

  for (let day = 1; day <= 6; day++) {
    vi.setSystemTime(Date.now() + MILLISECONDS_PER_DAY);
    const { services, close } = await connectTestHost({ dataDirectory, reportError: ignoreDamage });
    await services.athlete.updateProfile({ weightKg: 60 + day }).catch(ignoreDamage);
    await services.recovery.listBackups();
    expect((await services.recovery.getStatus()).state).toMatch(/damaged|setAside/);
    await close();
  }
  expect(bytes.equals(await fs.readFile(join(dataDirectory, 'backups/kept-2026-06-01.db')))).toBe(
    true,
  );
});
