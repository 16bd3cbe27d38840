import { renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, screen } from '@testing-library/react-native';
import { showToast } from '../../components/overlay/Toast.jsx';
import { WearWatcher } from './WearWatcher.jsx';

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

it('waits for the visible toast, then gives one notice of the items that are still worn', async () => {
  const { equipment } = (await renderScreen(WearWatcher)).services;
  await act(async () => showToast({ message: 'Linked', durationMs: 10_000 }));
  const items = [];
  for (const name of ['Trail', 'Tempo', 'Racer']) {
    items.push(await equipment.createEquipment({ name, type: 'shoe', limitKm: 9, initialKm: 9 }));
    await advanceTime(2000);
  }
  await equipment.updateEquipment(items[0].id, { initialKm: 0 });

  await advanceTime(7000);
  expect(screen.getByTestId('toast', { includeHiddenElements: true })).toHaveTextContent(
    /2 items need attention/,
  );
});
