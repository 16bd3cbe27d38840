import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createTestDependencies } from '@lapwing/test/support/renderScreen.jsx';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRoot } from './AppRoot.jsx';

test('starts the app when Retry succeeds after a failed start', async () => {
  const loadDependencies = jest
    .fn()
    .mockRejectedValueOnce(new LapwingError('storage_full', 'SQLITE_FULL'))
    .mockResolvedValueOnce(await createTestDependencies());
  render(<AppRoot loadDependencies={loadDependencies} />);

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findAllByRole('tab')).toHaveLength(5);
});

test('asks for an update, without Retry, when the database is from a newer version', async () => {
  const error = new LapwingError('database_too_new', 'user_version=99');
  render(<AppRoot loadDependencies={() => Promise.reject(error)} />);

  expect(await screen.findByText(/Update the app/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
