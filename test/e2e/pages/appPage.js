import { expect } from '@playwright/test';

/** The phone's screen with its sheets and dialogs, without the control panel. */
export const getApp = page => page.locator('body > div');

export const getDialog = page => page.getByRole('dialog');

export const getPanelSection = (page, title) =>
  page.locator('#panel').getByRole('group', { name: title, exact: true });

/** A string `name` must match the whole accessible name. */
export const getByRole = (page, role, name) => getApp(page).getByRole(role, { name, exact: true });

export const getButton = (page, name) => getByRole(page, 'button', name);

export const getHeading = (page, name) => getByRole(page, 'heading', name);

export const getTextbox = (page, name) => getByRole(page, 'textbox', name);

/** Skips inactive tabs and covered screens, which stay in the document. */
export const getText = (page, text) =>
  getApp(page).getByText(text).and(page.locator(':visible:not([aria-hidden="true"] *, [inert] *)'));

export const pressButton = (page, name) => getButton(page, name).click();

/** Precedes a second press on one control, which would otherwise complete a double tap. */
export const waitForDoubleTapTimeout = page =>
  expect(page.getByTestId('double-tap-guard')).toHaveCount(0);

export const chooseOption = (page, name) => getByRole(page, 'radio', name).click();

async function waitUntilStarted(page) {
  await page.waitForFunction(() => window.lapwing);
  await expect(getApp(page).getByRole('tab').or(getButton(page)).first()).toBeVisible();
}

export async function openApp(page) {
  await page.goto('/');
  await waitUntilStarted(page);
}

export async function reloadApp(page) {
  await page.reload();
  await waitUntilStarted(page);
}

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Calls `methodPath` ("service.method") in the page, to arrange or inspect data. */
export function callService(page, methodPath, ...args) {
  return page.evaluate(
    ([[serviceName, methodName], methodArgs]) =>
      window.lapwing.services[serviceName][methodName](...methodArgs),
    [methodPath.split('.'), args],
  );
}

export const getToast = page => page.locator('[data-testid="toast"]:not([aria-hidden="true"] *)');

export const pressToastButton = (page, name) =>
  getToast(page).getByRole('button', { name, exact: true }).click();
