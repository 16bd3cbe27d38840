import { createFakeLocale } from '@lapwing/test/fakes/createFakeLocale.js';
import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEvent, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { EquipmentFormScreen } from './EquipmentFormScreen.jsx';
import { ReminderScreen } from './ReminderScreen.jsx';

describe('EquipmentFormScreen', () => {
  const createImperialDependencies = () =>
    createTestDependencies({ platformAdapters: { locale: createFakeLocale('en-US') } });

  it('suggests a limit for the type, explains bad values at their fields, and stores miles as km', async () => {
    const dependencies = await createImperialDependencies();
    const { navigationActions, services } = await renderScreen(EquipmentFormScreen, {
      dependencies,
    });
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
});

describe('a change while a form is open', () => {
  /** Renames in `Form` while `changeMeanwhile` writes, as a sync would. Resolves the stored item. */
  async function renameDuringChange(Form, changeMeanwhile) {
    const dependencies = await createTestDependencies();
    const { equipment } = dependencies.services;
    const { id: equipmentId } = await equipment.createEquipment({ name: 'Old', type: 'shoe' });
    await equipment.createReminder(equipmentId, { name: 'Old', intervalKm: 100 });
    const [reminder] = (await equipment.getEquipment(equipmentId)).reminders;
    await renderScreen(Form, { dependencies, params: { equipmentId, reminder } });
    await fireEventAsync.changeText(await screen.findByDisplayValue('Old'), 'New');
    await act(() => changeMeanwhile({ equipment, equipmentId, reminderId: reminder.id }));
    await pressButton('Save');
    return equipment.getEquipment(equipmentId);
  }

  test("an item's form sends only the name that was changed", async () => {
    const item = await renameDuringChange(EquipmentFormScreen, ({ equipment, equipmentId }) =>
      equipment.updateEquipment(equipmentId, { limitKm: 750 }),
    );
    expect(item).toMatchObject({ name: 'New', limitKm: 750 });
  });

  test("a reminder's form sends only the name that was changed", async () => {
    const { reminders } = await renameDuringChange(ReminderScreen, ({ equipment, reminderId }) =>
      equipment.updateReminder(reminderId, { intervalKm: 250 }),
    );
    expect(reminders).toMatchObject([{ name: 'New', intervalKm: 250 }]);
  });
});
