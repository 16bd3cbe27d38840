import { chooseOption, getByRole, getTextbox, openTab, pressButton } from './appPage.js';

/** `optionNames` are labels of the Units and Theme controls, such as "Imperial" and "Dark". */
export async function choosePreferences(page, ...optionNames) {
  await openTab(page, 'Settings');
  for (const name of optionNames) await chooseOption(page, name);
}

export const getZoneSet = (page, title) => getByRole(page, 'group', title);

export async function submitZoneBounds(page, boundTexts) {
  for (const [index, text] of boundTexts.entries()) {
    await getTextbox(page, new RegExp(`^Z${index + 1} `)).fill(text);
  }
  await pressButton(page, 'Save');
}

/** The first opaque background under the top edge of the phone's screen. */
export function readScreenBackground(page) {
  return page.locator('#root').evaluate(root => {
    const { x, y, width } = root.getBoundingClientRect();
    return document
      .elementsFromPoint(x + width / 2, y + 2)
      .map(element => getComputedStyle(element).backgroundColor)
      .find(color => color.startsWith('rgb('));
  });
}
