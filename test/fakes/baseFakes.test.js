import { clockContract } from '../contracts/clockContract.js';
import { describeContract } from '../contracts/describeContract.js';
import {
  filePickerContract,
  incomingFilesContract,
  shareSheetContract,
} from '../contracts/fileExchangeContracts.js';
import { fileSystemContract } from '../contracts/fileSystemContract.js';
import { keyValueStorageContract, secureStoreContract } from '../contracts/keyValueContracts.js';
import { localeContract } from '../contracts/localeContract.js';
import { appStateMonitorContract, networkMonitorContract } from '../contracts/monitorContracts.js';
import { createFakeAppStateMonitor } from './createFakeAppStateMonitor.js';
import { createFakeClock } from './createFakeClock.js';
import { createFakeFilePicker } from './createFakeFilePicker.js';
import { createFakeFileSystem } from './createFakeFileSystem.js';
import { createFakeIncomingFiles } from './createFakeIncomingFiles.js';
import { createFakeKeyValueStorage } from './createFakeKeyValueStorage.js';
import { createFakeLocale } from './createFakeLocale.js';
import { createFakeNetworkMonitor } from './createFakeNetworkMonitor.js';
import { createFakeSecureStore } from './createFakeSecureStore.js';
import { createFakeShareSheet } from './createFakeShareSheet.js';

const fileSystem = createFakeFileSystem();
const addFiles = documents => documents.map(({ name, text }) => fileSystem.addFile(name, text));

describeContract('fake fileSystem', fileSystemContract, createFakeFileSystem);
describeContract('fake keyValueStorage', keyValueStorageContract, createFakeKeyValueStorage);
describeContract('fake secureStore', secureStoreContract, createFakeSecureStore);
describeContract('fake locale', localeContract, () => createFakeLocale('en-US'));

describeContract('fake clock', clockContract, () => {
  const clock = createFakeClock({ timeZone: 'Europe/London' });
  return { clock, ...clock };
});

describeContract('fake networkMonitor', networkMonitorContract, () => {
  const monitor = createFakeNetworkMonitor();
  return { monitor, setValue: monitor.setStatus };
});

describeContract('fake appStateMonitor', appStateMonitorContract, () => {
  const monitor = createFakeAppStateMonitor();
  return { monitor, setValue: monitor.setForeground };
});

describeContract('fake filePicker', filePickerContract, () => {
  const filePicker = createFakeFilePicker(fileSystem);
  const chooseDocuments = documents => filePicker.setNextFiles(addFiles(documents));
  return { filePicker, fileSystem, chooseDocuments };
});

describeContract('fake incomingFiles', incomingFilesContract, () => {
  const incomingFiles = createFakeIncomingFiles();
  const openDocuments = documents => incomingFiles.openFiles(addFiles(documents));
  return { incomingFiles, fileSystem, openDocuments };
});

describeContract('fake shareSheet', shareSheetContract, () => {
  const shareSheet = createFakeShareSheet(fileSystem);
  return { shareSheet, fileSystem, getSharedFile: () => shareSheet.sharedFiles[0] };
});
