import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { EquipmentFormScreen } from './EquipmentFormScreen.jsx';
import { ReminderScreen } from './ReminderScreen.jsx';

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
