import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { getDialog, getHeading, getToast, pressButton } from './appPage.js';

/** Presses the button `name`, and resolves `{name, buffer}` of the file that it shares. */
export async function downloadFile(page, name) {
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, name)]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Presses the button `name`, and picks `file`, which is `{name, buffer}`. */
export async function pickFile(page, name, file) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, name)]);
  await chooser.setFiles({ ...file, mimeType: 'application/zip' });
}

/** From Settings: takes the offered export, then deletes all data. Resolves the exported file. */
export async function exportAndDeleteAllData(page, expectedQuestion) {
  await pressButton(page, 'Delete all data');
  await pressButton(page, 'Export first');
  const file = await downloadFile(page, 'Export');
  await pressButton(page, 'Close');
  await pressButton(page, 'Delete all data');
  await expect(getDialog(page)).toContainText(expectedQuestion);
  await pressButton(page, 'Delete');
  await expect(getToast(page)).toContainText('All data deleted');
  return file;
}

/** From the preview of a backup to the list. */
export async function confirmRestore(page) {
  await pressButton(page, 'Restore');
  await expect(getHeading(page, 'Restore finished')).toBeVisible();
  await pressButton(page, 'View activities');
}
