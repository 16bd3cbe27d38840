import { CRUISE_SPEEDS_MPS } from '../support/gps/simulateMotion.js';
import { expect, test } from './fixtures.js';
import { expectAccessible } from './pages/accessibility.js';
import {
  callService,
  chooseOption,
  getButton,
  getText,
  getTextbox,
  openTab,
  pressButton,
} from './pages/appPage.js';
import { getItemCard, getPastDate } from './pages/equipmentPage.js';
import {
  finishRecording,
  getSimulator,
  openRecordTab,
  setSimulatorOption,
  skipFiveMinutes,
} from './pages/recordPage.js';

async function addBikeWithChain(page) {
  await callService(page, 'billing.purchase');
  const addItem = fields =>
    callService(page, 'equipment.createEquipment', { startDate: getPastDate(30), ...fields });
  const bike = await addItem({ name: 'Winter bike', type: 'bike', defaultFor: ['ride:indoor'] });
  await addItem({ name: 'Old chain', type: 'chain', bikeId: bike.id, initialKm: 89, limitKm: 100 });
}

test('a trainer ride wears a chain', async ({ page }) => {
  await openRecordTab(page);
  await addBikeWithChain(page);

  await test.step('pair once Bluetooth is on, and set a wheel size', async () => {
    await setSimulatorOption(page, 'Bluetooth', 'Off');
    await pressButton(page, /^Sensors/);
    await expect(getText(page, 'Bluetooth is off')).toBeVisible();
    await setSimulatorOption(page, 'Bluetooth', 'On');
    await pressButton(page, 'Pair Smart trainer');
    await pressButton(page, 'Pair Speed sensor');
    await pressButton(page, 'Wheel size of Speed sensor, 2,105 mm');
    await getTextbox(page, 'Circumference').fill('215');
    await pressButton(page, 'Save');
    await expect(getText(page, 'Enter a whole number from 800 to 3,000')).toBeVisible();
    await getTextbox(page, 'Circumference').fill('2155');
    await pressButton(page, 'Save');
    await expect(getButton(page, 'Wheel size of Speed sensor, 2,155 mm')).toBeVisible();
    await expect(getText(page, 'Trainer · battery 80%')).toBeVisible();
    await expectAccessible(page);
    await pressButton(page, 'Back');
  });

  await chooseOption(page, 'Ride');
  await chooseOption(page, 'Indoor');
  await expect(getText(page, 'Distance comes from Smart trainer.')).toBeVisible();
  await getSimulator(page).getByLabel('Damaged sensor packets').check();
  await pressButton(page, 'Start');
  await expect(getText(page, 'Distance, km')).toBeVisible();
  await skipFiveMinutes(page);
  await skipFiveMinutes(page);
  const { distanceM, durationS, ...activity } = await finishRecording(page);

  expect(activity).toMatchObject({ sport: 'ride', isIndoor: true, avgCadence: 88 });
  expect(distanceM / durationS / CRUISE_SPEEDS_MPS.ride).toBeCloseTo(1, 1);
  await expect(getText(page, /^Old chain: 9\d% worn/)).toBeVisible();
  const items = await callService(page, 'equipment.listEquipment');
  expect(items.find(({ type }) => type === 'chain').usedKm).toBeCloseTo(89 + distanceM / 1000);
  await openTab(page, 'Pro');
  await expect(getItemCard(page, 'Winter bike')).toContainText(/Old chain · 9\d(\.\d)? of 100 km/);
});
