import { getApp, getDialog, getPanelSection, openTab, pressButton } from './appPage.js';

/** The sentence "n imported, m skipped (duplicates), k failed" of a finished import. */
export const getImportCounts = page => getApp(page).getByTestId('import-counts');

export async function openImport(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'Import files and archives');
}

async function chooseFiles(page, openChooser, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
  const mimeType = 'application/octet-stream';
  await chooser.setFiles(
    files.map(({ name, content }) => ({ name, mimeType, buffer: Buffer.from(content) })),
  );
  await getImportCounts(page).waitFor();
}

/** Imports `[{name, content}]` from the open Import screen, and waits for the result. */
export const importFiles = (page, files) =>
  chooseFiles(page, () => pressButton(page, 'Choose files'), files);

/** The same from any other screen, as when another app opens the files with Lapwing. */
export const openFilesFromOtherApp = (page, files) =>
  chooseFiles(page, () => getPanelSection(page, 'Other apps').getByRole('button').click(), files);

export async function undoImport(page) {
  await pressButton(page, 'Undo import');
  await getDialog(page).getByRole('button', { name: 'Undo', exact: true }).click();
}
