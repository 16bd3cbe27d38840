import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { readFileSync } from 'node:fs';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { createBackupHarness } from '../../support/backup/createBackupHarness.js';
import { buildDraft } from '../../support/buildDraft.js';
import { unpackDatabase } from '../../support/releasedFormats.js';
import { createPairedDevices, syncPhone } from '../../support/sync/syncDevices.js';

// Without timers, the phone syncs only when a test tells it to.
beforeEach(() => void vi.useFakeTimers());

async function addActivity({ services, clock }) {
  await services.activities.saveDrafts([buildDraft({ startTimeMs: clock.getTimeMs() })]);
  return { sinceMs: clock.getTimeMs() };
}

function getNoticeAfter(dayCount, { services, clock }) {
  clock.advanceTime(dayCount * MILLISECONDS_PER_DAY);
  return services.backup.getCopyNotice();
}

it('comes 30 days after the first change, once, and again only after another copy', async () => {
  const device = await createBackupHarness();
  const { backup } = device.services;
  expect(await getNoticeAfter(100, device)).toBeNull();
  const expectedNotice = await addActivity(device);
  expect(await getNoticeAfter(29, device)).toBeNull();
  await addActivity(device);
  expect(await getNoticeAfter(1, device)).toEqual(expectedNotice);

  await backup.dismissCopyNotice();
  await addActivity(device);
  expect(await getNoticeAfter(100, device)).toBeNull();

  await backup.exportBackup();
  const laterNotice = await addActivity(device);
  await backup.markBackupSaved();
  expect(await getNoticeAfter(30, device)).toEqual(laterNotice);
});

it('ends when an export is saved, and does not come for what was restored', async () => {
  const [device, target] = [await createBackupHarness(), await createBackupHarness()];
  const expectedNotice = await addActivity(device);
  await target.restoreBytes(await device.exportBytes());
  expect(await getNoticeAfter(30, device)).toEqual(expectedNotice);
  await device.services.backup.markBackupSaved();
  expect([await getNoticeAfter(30, device), await getNoticeAfter(30, target)]).toEqual([
    null,
    null,
  ]);
});

it('ends on both devices when they sync', async () => {
  const { phone, desktop } = await createPairedDevices();
  for (const device of [phone, desktop]) {
    const expectedNotice = await addActivity(device);
    expect(await getNoticeAfter(30, device)).toEqual(expectedNotice);
  }
  await syncPhone(phone);
  expect([await getNoticeAfter(30, phone), await getNoticeAfter(30, desktop)]).toEqual([
    null,
    null,
  ]);
});

it('counts the changes that a library of release 1 has not synced', async () => {
  const fixtureUrl = new URL('../../fixtures/release1/phone.db.gz', import.meta.url);
  const database = createDatabase(await unpackDatabase(readFileSync(fixtureUrl)));
  onTestFinished(database.close);
  const device = await createBackupHarness({ database });
  expect(await getNoticeAfter(29, device)).toBeNull();
  expect(await getNoticeAfter(2, device)).not.toBeNull();
});
