import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { RecordEquipmentCard } from './RecordEquipmentCard.jsx';
import { WearWarning } from './WearWarning.jsx';

function RideSetup() {
  const [equipmentIds, setEquipmentIds] = useState(null);
  return (
    <>
      <RecordEquipmentCard sport="ride" equipmentIds={equipmentIds} onChange={setEquipmentIds} />
      <WearWarning sport="ride" equipmentIds={equipmentIds} />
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
