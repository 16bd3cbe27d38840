// The operations that the fault tests interrupt. Each takes `{path, injectFault?}` of the library
// that it changes, finds its input beside that file, and rejects with the error that the user sees.
import { migrateDatabase, SCHEMA_VERSION } from '@lapwing/core/db/migrate.js';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { dirname, join } from 'node:path';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { pairDevices, syncPhone } from '../sync/pairDevices.js';
import { runWithDatabase, runWithLibrary } from './libraryFile.js';

export const FILE_NAMES = {
  library: 'lapwing.db',
  peerLibrary: 'peer.db',
  archive: 'archive.zip',
  backup: 'backup.zip',
};

// A later release's migration that, halfway through, has dropped every track.
const NEXT_MIGRATION = [
  'CREATE TABLE next_chunks AS SELECT * FROM track_chunks',
  'DROP TABLE track_chunks',
  'ALTER TABLE next_chunks RENAME TO track_chunks',
];

const getInputPath = (library, fileName) => join(dirname(library.path), fileName);

function assertNoErrorCode(code) {
  if (code) throw new LapwingError(code, `the operation reported ${code}`);
}

const importArchive = library =>
  runWithLibrary(library, async ({ services }) => {
    const path = getInputPath(library, FILE_NAMES.archive);
    const { files } = await services.fileImport.importFiles({ files: [{ path }] });
    assertNoErrorCode(files.find(({ status }) => status === 'failed')?.reason);
  });

const editActivities = library =>
  runWithLibrary(library, async ({ services: { list } }) => {
    const activityIds = (await list.listMatches()).map(({ id }) => id);
    const addedTags = Array.from({ length: 40 }, (_, index) => `a rather long tag number ${index}`);
    await list.editActivities(activityIds, { sport: 'hike', addedTags });
  });

const migrateSchema = library =>
  runWithDatabase(library, database =>
    migrateDatabase(database, [...Array(SCHEMA_VERSION), NEXT_MIGRATION]),
  );

const restoreBackup = library =>
  runWithLibrary(library, ({ services }) =>
    services.backup.restoreBackup({ path: getInputPath(library, FILE_NAMES.backup) }),
  );

async function syncDevices(phone, desktop) {
  await desktop.services.sync.setEnabled(true);
  const { peers } = await phone.services.sync.getStatus();
  const { errorCode } = await (peers.length > 0 ? syncPhone(phone) : pairDevices(phone, desktop));
  const desktopStatus = await desktop.services.sync.getStatus();
  assertNoErrorCode(errorCode === 'sync_peer_failed' ? desktopStatus.errorCode : errorCode);
}

function syncLibraries(phoneLibrary, desktopLibrary) {
  const network = createFakeSyncNetwork();
  return runWithLibrary(
    { ...desktopLibrary, syncTransport: network.createDesktopTransport() },
    desktop =>
      runWithLibrary({ ...phoneLibrary, syncTransport: network.createPhoneTransport() }, phone =>
        syncDevices(phone, desktop),
      ),
  );
}

const getPeerLibrary = library => ({ path: getInputPath(library, FILE_NAMES.peerLibrary) });

export const OPERATIONS = {
  importArchive,
  editActivities,
  migrateSchema,
  upgradeSchema: library => runWithDatabase(library, migrateDatabase),
  restoreBackup,
  syncAsPhone: library => syncLibraries(library, getPeerLibrary(library)),
  syncAsDesktop: library => syncLibraries(getPeerLibrary(library), library),
};
