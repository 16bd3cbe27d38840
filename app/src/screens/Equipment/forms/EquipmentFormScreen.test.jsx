import { createFakeLocale } from '@lapwing/test/fakes/createFakeLocale.js';
import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { EquipmentFormScreen } from './EquipmentFormScreen.jsx';

const createImperialDependencies = () =>
  createTestDependencies({ platformAdapters: { locale: createFakeLocale('en-US') } });

it('suggests a limit for the type, explains bad values at their fields, and stores miles as km', async () => {
  const dependencies = await createImperialDependencies();
  const { navigationActions, services } = await renderScreen(EquipmentFormScreen, { dependencies });
  const limitInput = await screen.findByLabelText('Distance limit');
  fireEvent.press(screen.getByText('Tyre'));
  expect(limitInput).toHaveDisplayValue('2500');

  fireEvent.changeText(limitInput, '0');
  fireEvent.changeText(screen.getByLabelText('Price'), 'cheap');
  await pressButton('Add equipment');
  for (const text of ['Fill this in', 'Enter more than 0 mi', 'Enter a number'])
    await screen.findByText(text);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Rear tyre');
  fireEvent.changeText(limitInput, '300');
  fireEvent.changeText(screen.getByLabelText('Price'), '');
  await pressButton('Add equipment');
  await waitFor(() => expect(navigationActions).toHaveLength(1));
  expect(await services.equipment.listEquipment()).toMatchObject([
    { type: 'tyre', sport: 'ride', limitKm: 482.8032, countsIndoor: false, defaultFor: [] },
  ]);
});

it('leaves a limit exact when the form is saved unchanged in other units', async () => {
  const dependencies = await createTestDependencies();
  const { equipment } = dependencies.services;
  const { id } = await equipment.createEquipment({
    name: 'Trainers',
    type: 'shoe',
    limitKm: 482.8032,
  });
  const { navigationActions } = await renderScreen(EquipmentFormScreen, {
    dependencies,
    params: { equipmentId: id },
  });
  await screen.findByDisplayValue('482.8');

  await pressButton('Save');
  await waitFor(() => expect(navigationActions).toHaveLength(1));
  expect((await equipment.getEquipment(id)).limitKm).toBe(482.8032);
});
