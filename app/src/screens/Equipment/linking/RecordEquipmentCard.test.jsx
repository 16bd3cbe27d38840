import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { useRecordingEquipment } from '../../../data/equipment/equipmentSelection.js';
import { EnvironmentSwitch } from '../../Record/EnvironmentSwitch.jsx';
import { RecordEquipmentCard } from './RecordEquipmentCard.jsx';
import { WearWarning } from './WearWarning.jsx';

function RideSetup() {
  const [isIndoor, setIsIndoor] = useState(false);
  const { selectedItems, chooseEquipment } = useRecordingEquipment({ sport: 'ride', isIndoor });
  return (
    <>
      <EnvironmentSwitch isIndoor={isIndoor} onChange={setIsIndoor} />
      <RecordEquipmentCard sport="ride" selectedItems={selectedItems} onChange={chooseEquipment} />
      <WearWarning selectedItems={selectedItems} />
    </>
  );
}

it('warns of a worn part of the default bike, and offers neither parts nor retired items', async () => {
  const dependencies = await createTestDependencies();
  const { createEquipment, retireEquipment } = dependencies.services.equipment;
  const bike = await createEquipment({ name: 'Road', type: 'bike', defaultFor: ['ride:outdoor'] });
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
