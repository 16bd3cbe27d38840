import { createFakeSyncNetwork } from '@lapwing/test/fakes/createFakeSyncNetwork.js';
import { buildDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeleteDataScreen } from './DeleteDataScreen.jsx';

test('warns of changes until they have reached the paired device', async () => {
  const network = createFakeSyncNetwork();
  const createDevice = syncTransport => createTestDependencies({ coreAdapters: { syncTransport } });
  const phone = await createDevice(network.createPhoneTransport());
  const { sync } = (await createDevice(network.createDesktopTransport())).services;
  await sync.setEnabled(true);
  await phone.services.sync.pairDesktop({
    address: '192.0.2.1',
    code: await sync.createPairingCode(),
  });
  await phone.services.sync.setEnabled(false);
  await saveActivity(phone.services, buildDraft());

  await renderScreen(DeleteDataScreen, { dependencies: phone });
  await screen.findByText(/have not reached Study/);
  await act(() => phone.services.sync.setEnabled(true));
  await waitFor(() => expect(screen.queryByText(/have not reached/)).not.toBeOnTheScreen());
  expect(await sync.listOutdatedPeerNames()).toEqual([]);
});
