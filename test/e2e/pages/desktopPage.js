import { expect } from '@playwright/test';
import { pressButton } from './appPage.js';
import { getRow } from './listPage.js';

export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

const COPY_OPERATION = 1;

export const getSidebar = page => page.getByRole('navigation');

export const getPane = page => page.getByRole('complementary', { name: 'Activity details' });

/** Opens a blank window beside `opener`. A second tab would limit `opener` to one frame a second. */
export async function createDesktopPage(opener) {
  const [page] = await Promise.all([
    opener.context().waitForEvent('page'),
    opener.evaluate(() => window.open('about:blank', '_blank', 'popup,noopener')),
  ]);
  await page.setViewportSize(DESKTOP_VIEWPORT);
  return page;
}

export async function openDesktopWindow(page, url) {
  await page.goto(url);
  await getSidebar(page).waitFor();
}

export const openSection = (page, name) => getSidebar(page).getByRole('link', { name }).click();

/** `modifiers` are held keys, such as ['Shift']. */
export const selectRow = (page, title, modifiers) => getRow(page, title).click({ modifiers });

export const sortByColumn = (page, fieldName) => pressButton(page, `Sort by ${fieldName}`);

export const expectPaneTitle = (page, title) =>
  expect(getPane(page).getByRole('heading', { name: title, exact: true })).toBeVisible();

/** Drags files and directories from the disk onto the window, as the system does. */
export async function dropPaths(page, paths) {
  const session = await page.context().newCDPSession(page);
  const data = { items: [], files: paths, dragOperationsMask: COPY_OPERATION };
  const dispatchDrag = type =>
    session.send('Input.dispatchDragEvent', { type, x: 400, y: 200, data });
  await dispatchDrag('dragEnter');
  await dispatchDrag('dragOver');
  await expect(page.getByText('Drop to import')).toBeVisible();
  await dispatchDrag('dragOver');
  await dispatchDrag('drop');
}
