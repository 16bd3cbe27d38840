import { createFakeSyncNetwork } from '@lapwing/test/fakes/createFakeSyncNetwork.js';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SyncScreen } from './SyncScreen.jsx';

async function createDevices() {
  const network = createFakeSyncNetwork();
  const [phone, desktop] = await Promise.all(
    [network.createPhoneTransport(), network.createDesktopTransport()].map(syncTransport =>
      createTestDependencies({ coreAdapters: { syncTransport } }),
    ),
  );
  await desktop.services.sync.setEnabled(true);
  return { network, phone, desktop, code: await desktop.services.sync.createPairingCode() };
}

describe('SyncScreen', () => {
  it('lists the computers on the network once sync is turned on', async () => {
    const { phone } = await createDevices();
    const { navigationActions } = await renderScreen(SyncScreen, { dependencies: phone });
    await screen.findByText('Sync is off');
    fireEvent.press(screen.getByRole('switch'));
    fireEvent.press(await screen.findByText('Study'));
    expect(navigationActions).toMatchObject([
      { payload: { name: 'PairDesktop', params: { name: 'Study', address: '192.0.2.1:47816' } } },
    ]);
  });

  it('says which device needs an update', async () => {
    const { network, phone, code } = await createDevices();
    await phone.services.sync.pairDesktop({ address: '192.0.2.1', code });
    network.setInterceptor(async () => '{"version":3}');
    await phone.services.sync.syncNow();
    await renderScreen(SyncScreen, { dependencies: phone });
    expect(await screen.findByText(/Update Lapwing on this phone/)).toBeOnTheScreen();
  });

  it('lists the computers again once the desktop has unpaired the phone', async () => {
    const { phone, desktop, code } = await createDevices();
    await phone.services.sync.pairDesktop({ address: '192.0.2.1', code });
    await desktop.services.sync.unpairDevice((await phone.services.sync.getStatus()).device.id);
    await phone.services.sync.syncNow();
    await renderScreen(SyncScreen, { dependencies: phone });
    expect(await screen.findByText('192.0.2.1:47816')).toBeOnTheScreen();
  });

  it('offers a new code on the desktop after the last one has expired', async () => {
    const { desktop } = await createDevices();
    desktop.coreAdapters.clock.advanceTime(5 * 60_000);
    await renderScreen(SyncScreen, { dependencies: desktop });
    await screen.findByText('The code has expired.');
    await act(async () => fireEvent.press(screen.getByText('Show a new code')));
    expect(await screen.findByTestId('pairing-code')).toHaveTextContent(/^\d{3} \d{3}$/);
  });
});
