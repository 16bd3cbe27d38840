import { MOCK_KEY } from '@lapwing/dev/features/connections/createMockAccount.js';
import { expect } from '@playwright/test';
import { getApp, getByRole, pressButton } from './appPage.js';

/** The card of a service, or the row of an allowed device or a watched directory. */
export const getConnection = (page, name) => getByRole(page, 'group', name);

export const pressCardButton = (page, serviceName, name) =>
  getConnection(page, serviceName).getByRole('button', { name, exact: true }).click();

export const fillCredential = (page, label, text = MOCK_KEY) =>
  getApp(page).getByLabel(label, { exact: true }).fill(text);

/** Connects from the service's open form, through the mock's consent page. */
export async function authorizeService(page) {
  await fillCredential(page, 'Client ID');
  await fillCredential(page, 'Client secret');
  const [consentPage] = await Promise.all([
    page.context().waitForEvent('page'),
    pressButton(page, 'Continue in the browser'),
  ]);
  await consentPage.getByRole('link', { name: 'Allow' }).click();
  await expect(consentPage.getByRole('heading')).toHaveText('Lapwing is connected');
  await consentPage.close();
}
