import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import {
  callService,
  chooseOption,
  getApp,
  getButton,
  getByRole,
  getTextbox,
  openTab,
  pressButton,
} from './appPage.js';
import { openManualEntry } from './listPage.js';

export const getPastTimeMs = dayCount => Date.now() - dayCount * MILLISECONDS_PER_DAY;

export const getPastDate = dayCount => new Date(getPastTimeMs(dayCount)).toISOString().slice(0, 10);

/** Stores an item that started 100 days ago. */
export const createItem = (page, fields) =>
  callService(page, 'equipment.createEquipment', { startDate: getPastDate(100), ...fields });

/** An item's card in the list. */
/** A toast's message is a button too, and can start with the item's name. */
export const getItemCard = (page, name) =>
  getButton(page, new RegExp(`^${name} `)).and(page.locator('button:not([data-testid="toast"] *)'));

export const getPartTile = (page, name) => getButton(page, new RegExp(`^${name} \\d+% worn`));

export const fillDate = (page, label, date) =>
  getApp(page).getByLabel(label, { exact: true }).fill(date);

/** Fills the open form. `textsByLabel` is for its text inputs. */
export async function fillItemForm(page, { type, startDate, ...textsByLabel }) {
  if (type) await chooseOption(page, type);
  if (startDate) await fillDate(page, 'Start date', startDate);
  for (const [label, text] of Object.entries(textsByLabel))
    await getTextbox(page, label).fill(text);
}

export async function addItem(page, fields) {
  await pressButton(page, 'Add equipment');
  await fillItemForm(page, fields);
  await pressButton(page, 'Add equipment');
}

/** Toggles an item in the open picker. */
export const toggleItem = (page, name) =>
  getByRole(page, 'checkbox', new RegExp(`^${name} `)).click();

/** Adds a one-hour run by hand, with the default equipment. */
export async function addRunByHand(page, distanceText) {
  await openTab(page, 'Activities');
  await openManualEntry(page);
  await getTextbox(page, 'Duration, hours').fill('1');
  await getTextbox(page, 'Distance').fill(distanceText);
  await pressButton(page, 'Save');
}
