import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { buildDraft } from '@lapwing/test/support/buildDraft.js';
import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { useRecordingEquipment } from '../../../data/equipment/equipmentSelection.js';
import { ActivityEditScreen } from '../../ActivityEdit/ActivityEditScreen.jsx';
import { EnvironmentSwitch } from '../../Record/EnvironmentSwitch.jsx';
import { RecordScreen } from '../../Record/RecordScreen.jsx';
import { EquipmentDetailScreen } from '../detail/EquipmentDetailScreen.jsx';
import { ActivityEquipmentCard } from './ActivityEquipmentCard.jsx';
import { AssignEquipmentSheet } from './AssignEquipmentSheet.jsx';
import { RecordEquipmentCard } from './RecordEquipmentCard.jsx';
import { WearWarning } from './WearWarning.jsx';

describe('the equipment of an activity', () => {
  async function createRunFixture() {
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
    const { dependencies, activity, waitForLinkedItem } = await createRunFixture();
    await renderScreen(() => <ActivityEquipmentCard activity={activity} />, { dependencies });
    fireEvent.press(await screen.findByText('Change'));
    fireEvent.press(await screen.findByText('Racer'));
    fireEvent.press(screen.getByText('Done'));
    await waitForLinkedItem('Racer');
  });

  it('shows in Edit the equipment that a change of sport will link', async () => {
    const { dependencies, activity, waitForLinkedItem } = await createRunFixture();
    await renderScreen(ActivityEditScreen, { dependencies, params: { activityId: activity.id } });
    await screen.findByText('Daily');
    fireEvent.press(screen.getByText('Ride'));
    await screen.findByText('Roadster');
    fireEvent.press(screen.getByText('Save'));
    await waitForLinkedItem('Roadster');
  });

  it('says that a bulk link to shoes left the ride out', async () => {
    const { dependencies, activity, waitForLinkedItem } = await createRunFixture();
    const [{ activity: ride }] = await dependencies.services.activities.saveDrafts([
      buildDraft({ sport: 'ride', startTimeMs: activity.startTimeMs - MILLISECONDS_PER_DAY }),
    ]);
    await renderScreen(
      () => (
        <AssignEquipmentSheet isVisible activityIds={[activity.id, ride.id]} onClose={jest.fn()} />
      ),
      { dependencies },
    );
    fireEvent.press(await screen.findByText('Racer'));
    await pressButton('Link');
    expect(
      await screen.findByText(/^Linked to 1 activity\. 1 ride was left out/),
    ).toBeOnTheScreen();
    await waitForLinkedItem('Racer');
  });

  it('names the shoes on the Finish sheet, where one tap changes them', async () => {
    const { dependencies } = await createRunFixture();
    const { equipment, recorder } = dependencies.services;
    await recorder.startRecording({ sport: 'run', isIndoor: false });
    dependencies.coreAdapters.clock.advanceTime(60_000);
    await renderScreen(RecordScreen, { dependencies });
    await pressButton('Finish');
    expect(await screen.findByRole('checkbox', { checked: true })).toHaveTextContent(/Daily/);
    expect(screen.queryByText('Roadster')).toBeNull();
    fireEvent.press(screen.getByText('Racer'));
    await pressButton('Save activity');
    await waitFor(async () =>
      expect(await equipment.listEquipment()).toContainEqual(
        expect.objectContaining({ name: 'Racer', activityCount: 1 }),
      ),
    );
  });

  it('says that a replacement is over 5 years away', async () => {
    const dependencies = await createTestDependencies();
    const { activities, equipment } = dependencies.services;
    const { id: equipmentId } = await equipment.createEquipment({
      name: 'Spikes',
      type: 'shoe',
      startDate: '2020-01-01',
      limitKm: 600,
      rules: [{ sport: 'run' }],
    });
    const nowMs = dependencies.coreAdapters.clock.getTimeMs();
    await activities.saveDrafts(
      [1, 2, 3].map(dayCount =>
        buildDraft({
          sport: 'run',
          distanceM: 3000,
          startTimeMs: nowMs - dayCount * MILLISECONDS_PER_DAY,
        }),
      ),
    );
    await renderScreen(EquipmentDetailScreen, { dependencies, params: { equipmentId } });
    expect(await screen.findByText(/replacement is over 5 years away/)).toBeOnTheScreen();
  });
});

describe('RecordEquipmentCard', () => {
  function RideSetup() {
    const [isIndoor, setIsIndoor] = useState(false);
    const { selectedItems, chooseEquipment } = useRecordingEquipment({ sport: 'ride', isIndoor });
    return (
      <>
        <EnvironmentSwitch isIndoor={isIndoor} onChange={setIsIndoor} />
        <RecordEquipmentCard
          sport="ride"
          selectedItems={selectedItems}
          onChange={chooseEquipment}
        />
        <WearWarning selectedItems={selectedItems} />
      </>
    );
  }

  it('warns of a worn part of the default bike, and offers neither parts nor retired items', async () => {
    const dependencies = await createTestDependencies();
    const { createEquipment, retireEquipment } = dependencies.services.equipment;
    const bike = await createEquipment({
      name: 'Road',
      type: 'bike',
      defaultFor: ['ride:outdoor'],
    });
    await createEquipment({
      name: 'Chain',
      type: 'chain',
      bikeId: bike.id,
      limitKm: 3000,
      initialKm: 2760,
    });
    await createEquipment({ name: 'Gravel', type: 'bike' });
    await retireEquipment((await createEquipment({ name: 'Sold', type: 'bike' })).id);
    await renderScreen(RideSetup, { dependencies });
    await screen.findByText('Chain: 92% worn, 240 km left.');

    fireEvent.press(screen.getByLabelText('Change equipment'));
    expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
    fireEvent.press(screen.getByText('Gravel'));
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Gravel/);
    expect(screen.queryByText(/worn/)).toBeNull();
  });

  it('keeps a choice through a replacement, and drops the trainer outdoors', async () => {
    const dependencies = await createTestDependencies();
    const { createEquipment, replaceEquipment } = dependencies.services.equipment;
    await createEquipment({ name: 'Road', type: 'bike', rules: [{ sport: 'ride' }] });
    await createEquipment({ name: 'Turbo', type: 'trainer', defaultFor: ['ride:indoor'] });
    const gravel = await createEquipment({ name: 'Gravel', type: 'bike' });
    await renderScreen(RideSetup, { dependencies });
    fireEvent.press(screen.getByRole('radio', { name: 'Indoor' }));
    await screen.findByText('Road, Turbo');
    fireEvent.press(screen.getByLabelText('Change equipment'));
    fireEvent.press(await screen.findByText('Gravel'));
    fireEvent.press(screen.getByText('Done'));

    await act(() => replaceEquipment(gravel.id, { name: 'New gravel' }));
    await screen.findByText('New gravel, Turbo');
    fireEvent.press(screen.getByRole('radio', { name: 'Outdoor' }));
    expect(screen.getByText('New gravel')).toBeVisible();
  });
});
