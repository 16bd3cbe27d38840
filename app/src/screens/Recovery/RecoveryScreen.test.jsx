import { createLibraryFile } from '@lapwing/core/db/createLibraryFile.js';
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { buildDraft } from '@lapwing/test/support/buildDraft.js';
import { pressButton } from '@lapwing/test/support/pressButton.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { screen, waitFor } from '@testing-library/react-native';
import { LibraryNotice } from '../Backup/LibraryNotice.jsx';
import { RecoveryScreen } from './RecoveryScreen.jsx';

test('asks before it sets a damaged file aside for a restore', async () => {
  const renameFile = jest.fn();
  const databaseFiles = {
    fileName: 'lapwing.db',
    openDatabase: async () => createDatabase(':memory:'),
    listFileNames: async () => ['lapwing.db'],
    renameFile,
  };
  const libraryFile = createLibraryFile(databaseFiles);
  const { database } = libraryFile;
  const dependencies = await createTestDependencies({ coreAdapters: { database, libraryFile } });
  database.reportDamage();
  const { navigationActions } = await renderScreen(RecoveryScreen, { dependencies });

  await pressButton(/^Restore a backup/);
  expect(renameFile).not.toHaveBeenCalled();
  await pressButton('Set aside');

  expect(await screen.findByText(/has set its file aside/)).toBeOnTheScreen();
  expect(renameFile.mock.calls).toEqual([['lapwing.db', 'lapwing.db.damaged-1']]);
  expect(navigationActions).toMatchObject([{ payload: { name: 'Restore' } }]);
});

test('the notice about a second copy backs up with one tap, and then goes', async () => {
  const dependencies = await createTestDependencies();
  await dependencies.services.activities.saveDrafts([buildDraft()]);
  dependencies.coreAdapters.clock.advanceTime(30 * MILLISECONDS_PER_DAY);
  await renderScreen(LibraryNotice, { dependencies });

  await pressButton('Back up');

  await waitFor(() => expect(screen.queryByText(/only on this device/)).not.toBeOnTheScreen());
  expect(dependencies.platformAdapters.shareSheet.sharedFiles).toMatchObject([
    { mimeType: 'application/zip' },
  ]);
});
