import { createFakeSyncNetwork } from '@lapwing/test/fakes/createFakeSyncNetwork.js';
import { buildDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { renderApp } from '@lapwing/test/support/renderApp.jsx';
import { createTestDependencies, renderScreen } from '@lapwing/test/support/renderScreen.jsx';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeleteDataScreen } from './DeleteDataScreen.jsx';

describe('DeleteDataScreen', () => {
  test('warns of changes until they have reached the paired device', async () => {
    const network = createFakeSyncNetwork();
    const createDevice = syncTransport =>
      createTestDependencies({ coreAdapters: { syncTransport } });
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
});

describe('ExportDataScreen', () => {
  it('counts an export only once it is saved, and offers a dismissed one again', async () => {
    const { keepAwake, shareSheet } = (await renderApp({ routeName: 'ExportData' }))
      .platformAdapters;
    jest.spyOn(shareSheet, 'shareFile').mockResolvedValueOnce({ isShared: false });
    const setAwake = jest.spyOn(keepAwake, 'setEnabled');
    await screen.findByText(/Adds less than a minute/);
    expect(screen.getByRole('switch')).not.toBeChecked();
    fireEvent.press(screen.getByRole('button', { name: 'Export' }));
    await screen.findByText(/is ready, but has not been saved/);
    expect(setAwake.mock.calls).toEqual([[true], [false]]);
    expect(screen.getByText('Not exported yet')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    expect(await screen.findByText(/^Last exported .*Oct.* 2026$/)).toBeOnTheScreen();
    expect(screen.queryByText(/has not been saved/)).toBeNull();
    expect(shareSheet.sharedFiles).toMatchObject([
      { fileName: 'lapwing-backup-2026-10-06.zip', mimeType: 'application/zip' },
    ]);
  });
});
