import { getApp, getPanelSection, openTab, pressButton } from './appPage.js';

const getPanel = page => getPanelSection(page, 'Watch');

export const pressPanelButton = (page, name) =>
  getPanel(page).getByRole('button', { name }).click();

export const setHealthPermission = (page, label) =>
  getPanel(page).getByLabel('Health permission').selectOption({ label });

/** `routeDelivery` is Now, Later or After consent. */
export async function finishWatchWorkout(page, routeDelivery) {
  await getPanel(page).getByLabel('Route arrives').selectOption({ label: routeDelivery });
  await pressPanelButton(page, 'Finish workout');
}

export async function openWatchScreen(page, tabName) {
  await openTab(page, tabName);
  await pressButton(page, /^Watch/);
}

export const getWorkoutRows = page =>
  getApp(page).getByTestId('watch-workouts').getByRole('button', { name: /km/ });
