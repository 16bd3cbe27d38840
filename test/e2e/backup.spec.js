import { expect } from '@playwright/test';
import { buildTrackDraft } from '../support/buildDraft.js';
import { test } from './desktopFixture.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  getByRole,
  getText,
  openApp,
  openTab,
  pressButton,
  reloadApp,
} from './pages/appPage.js';
import {
  confirmRestore,
  downloadFile,
  exportAndDeleteAllData,
  pickFile,
} from './pages/backupPage.js';
import { openSection } from './pages/desktopPage.js';
import { openImport } from './pages/importPage.js';
import { getRow } from './pages/listPage.js';
import { choosePreferences } from './pages/settingsPage.js';

const DRAFTS = [buildTrackDraft({ title: 'Harbour loop' })];

test('exports, deletes all data, and restores activities and settings through Import', async ({
  page,
}) => {
  await openApp(page);
  await callService(page, 'activities.saveDrafts', DRAFTS);
  await choosePreferences(page, 'Imperial', 'Dark');
  const backup = await exportAndDeleteAllData(page, 'Delete 1 activity and all other data?');

  await pressButton(page, 'Restore from a backup');
  await pickFile(page, 'Choose backup', { ...backup, buffer: backup.buffer.subarray(0, 2000) });
  await expect(getText(page, /^This backup is damaged or incomplete/)).toBeVisible();
  await expectAccessible(page);

  await reloadApp(page);
  await openTab(page, 'Settings');
  await expect(getByRole(page, 'radio', 'System')).toBeChecked();
  await expect(getText(page, 'Not exported yet')).toBeVisible();
  await openImport(page);
  await pickFile(page, 'Choose files', backup);
  await confirmRestore(page);

  const csv = await downloadFile(page, 'Export CSV');
  expect(csv.buffer.toString()).toMatch(/"Distance \(mi\)".*"Harbour loop".*,1\.118,/s);
  await getRow(page, 'Harbour loop').click();
  await pressButton(page, 'Export');
  const gpx = await downloadFile(page, /^GPX file/);
  expect(gpx.name).toBe('2026-06-01 Harbour loop.gpx');
  expect(gpx.buffer.toString().match(/<trkpt /g)).toHaveLength(601);
});

test('exports, deletes all data and restores on the desktop', async ({
  desktop: { page, services },
}) => {
  await services.activities.saveDrafts(DRAFTS);
  await openSection(page, 'Settings');
  const backup = await exportAndDeleteAllData(page, 'Delete 1 activity');
  await expect(getRow(page, 'Harbour loop')).toBeHidden();
  await pressButton(page, 'Restore from a backup');
  await pickFile(page, 'Choose backup', backup);
  await confirmRestore(page);
  await expect(getRow(page, 'Harbour loop')).toBeVisible();
});
