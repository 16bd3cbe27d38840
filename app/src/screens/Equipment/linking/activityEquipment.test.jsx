import { buildDraft } from '@lapwing/test/support/buildDraft.js';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActivityEditScreen } from '../../ActivityEdit/ActivityEditScreen.jsx';
import { ActivityEquipmentCard } from './ActivityEquipmentCard.jsx';

async function arrangeRun() {
  const dependencies = await createTestDependencies();
  const { activities, equipment } = dependencies.services;
  const addItem = (name, type, ...defaultFor) =>
    equipment.createEquipment({ name, type, defaultFor, startDate: '2020-01-01' });
  const items = [
    await addItem('Daily', 'shoe', 'run:outdoor'),
    await addItem('Racer', 'shoe'),
    await addItem('Roadster', 'bike', 'ride:outdoor'),
  ];
  const [{ activity }] = await activities.saveDrafts([buildDraft({ sport: 'run' })]);
  const waitForLinkedItem = name =>
    waitFor(async () =>
      expect((await activities.getActivity(activity.id)).equipmentIds).toEqual([
        items.find(item => item.name === name).id,
      ]),
    );
  return { dependencies, activity, waitForLinkedItem };
}

it('changes the shoes from the card on Detail', async () => {
  const { dependencies, activity, waitForLinkedItem } = await arrangeRun();
  await renderScreen(() => <ActivityEquipmentCard activity={activity} />, { dependencies });
  fireEvent.press(await screen.findByText('Change'));
  fireEvent.press(await screen.findByText('Racer'));
  fireEvent.press(screen.getByText('Done'));
  await waitForLinkedItem('Racer');
});

it('shows in Edit the equipment that a change of sport will link', async () => {
  const { dependencies, activity, waitForLinkedItem } = await arrangeRun();
  await renderScreen(ActivityEditScreen, { dependencies, params: { activityId: activity.id } });
  await screen.findByText('Daily');
  fireEvent.press(screen.getByText('Ride'));
  await screen.findByText('Roadster');
  fireEvent.press(screen.getByText('Save'));
  await waitForLinkedItem('Roadster');
});
