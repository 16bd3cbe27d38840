import { expect } from '@playwright/test';
import {
  callService,
  getHeading,
  getPanelSection,
  openApp,
  openTab,
  pressButton,
} from './appPage.js';

export const getStore = page => getPanelSection(page, 'Store');

export const getPaywall = page => getHeading(page, 'Get more from every workout');

export async function openAppAsSubscriber(page) {
  await openApp(page);
  await callService(page, 'billing.purchase');
}

/** Opens a row of the Pro hub. The second press on the tab returns to the hub. */
export async function openProFeature(page, name) {
  await openTab(page, 'Pro');
  await openTab(page, 'Pro');
  await expect(getHeading(page, 'Pro')).toBeVisible();
  await pressButton(page, new RegExp(`^${name}`));
  await expect(getHeading(page, name)).toBeVisible();
}
