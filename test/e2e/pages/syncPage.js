import { getByRole, getPanelSection, getTextbox, openTab, pressButton } from './appPage.js';

export async function openSyncScreen(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^WiFi sync/);
}

/** Turns sync on in both pages and enters the desktop's address. Resolves the pairing code. */
export async function startPairing(phonePage, desktopPage) {
  await pressButton(desktopPage, 'Sync is off');
  await getByRole(desktopPage, 'switch', 'Sync with my phone').click();
  await openSyncScreen(phonePage);
  await getByRole(phonePage, 'switch', 'Sync with my computer').click();
  await pressButton(phonePage, 'Enter an address');
  await getTextbox(phonePage, 'Address').fill(
    await desktopPage.getByTestId('pairing-addresses').innerText(),
  );
  return desktopPage.getByTestId('pairing-code').innerText();
}

export async function submitCode(page, code) {
  await getTextbox(page, 'Pairing code').fill(code);
  await pressButton(page, 'Pair');
}

export const setNetwork = (page, name) =>
  getPanelSection(page, 'Device').getByLabel('Network').selectOption(name);
