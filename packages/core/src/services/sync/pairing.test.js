import { createFakeSyncNetwork } from '@lapwing/test/fakes/createFakeSyncNetwork.js';
import { buildDraft, saveActivity } from '@lapwing/test/support/buildDraft.js';
import { createTestServices } from '@lapwing/test/support/createTestServices.js';
import { readLibrary } from '@lapwing/test/support/sync/readLibrary.js';
import {
  createDevices,
  createPairedDevices,
  createPhone,
  pairDevices,
  syncPhone,
} from '@lapwing/test/support/sync/syncDevices.js';
import { describe, expect, it } from 'vitest';

async function startPairing() {
  const { phone, desktop } = await createDevices();
  const code = await desktop.services.sync.createPairingCode();
  const [{ address }] = await phone.services.sync.findDesktops();
  const wrongCode = code === '000000' ? '000001' : '000000';
  const enterCode = enteredCode =>
    phone.services.sync.pairDesktop({ address, code: enteredCode }).then(
      () => 'paired',
      error => error.code,
    );
  return { phone, desktop, code, wrongCode, enterCode };
}

describe('pairing', () => {
  it('listens only while sync is on, also after a restart', async () => {
    const network = createFakeSyncNetwork();
    const { services, restartServices } = await createTestServices({
      syncTransport: network.createDesktopTransport(),
    });
    const { findDesktops } = network.createPhoneTransport();
    expect(await findDesktops()).toEqual([]);

    await services.sync.setEnabled(true);
    const restartedServices = await restartServices();
    expect(await findDesktops()).toMatchObject([{ name: 'Study' }]);
    await restartedServices.backup.deleteAllData();
    expect(await findDesktops()).toEqual([]);
  });

  it('refuses a wrong code, accepts the right one, and accepts it only once', async () => {
    const { phone, desktop, code, wrongCode, enterCode } = await startPairing();
    expect(await enterCode(wrongCode)).toBe('sync_wrong_code');
    expect((await desktop.services.sync.getStatus()).peers).toEqual([]);

    expect(await enterCode(`${code.slice(0, 3)} ${code.slice(3)}`)).toBe('paired');
    expect(await syncPhone(phone)).toMatchObject({ state: 'synced', peers: [{ name: 'Study' }] });
    expect(await desktop.services.sync.getStatus()).toMatchObject({
      state: 'synced',
      peers: [{ name: 'iPhone' }],
      pairing: null,
    });
    expect(await enterCode(code)).toBe('sync_code_expired');
  });

  it('locks the code after five wrong attempts', async () => {
    const { desktop, code, wrongCode, enterCode } = await startPairing();
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterCode(wrongCode);
    expect(await enterCode(code)).toBe('sync_code_expired');
    expect((await desktop.services.sync.getStatus()).pairing).toMatchObject({
      state: 'locked',
      code: null,
    });
  });

  it('expires the code after five minutes, even if the clock is set back', async () => {
    const { desktop, code, enterCode } = await startPairing();
    const startTimeMs = desktop.clock.getTimeMs();
    desktop.clock.advanceTime(5 * 60_000);
    desktop.clock.setTimeMs(startTimeMs);
    expect(await enterCode(code)).toBe('sync_code_expired');
  });

  it('keeps the same secret in both secure stores until the phone unpairs', async () => {
    const { phone, desktop } = await createPairedDevices();
    const statuses = await Promise.all(
      [phone, desktop].map(({ services }) => services.sync.getStatus()),
    );
    const [desktopId, phoneId] = statuses.map(({ peers }) => peers[0].id);
    const readSecrets = () =>
      Promise.all([
        phone.secureStore.getSecret(`sync.${desktopId}`),
        desktop.secureStore.getSecret(`sync.${phoneId}`),
      ]);
    const [phoneSecret, desktopSecret] = await readSecrets();
    expect(phoneSecret).toHaveLength(44);
    expect(desktopSecret).toBe(phoneSecret);

    await phone.services.sync.unpairDevice(desktopId);
    expect(await readSecrets()).toEqual([null, null]);
    expect((await desktop.services.sync.getStatus()).state).toBe('unpaired');
  });

  it('refuses a phone that the desktop has unpaired, until it pairs again', async () => {
    const { phone, desktop } = await createPairedDevices();
    const [peer] = (await desktop.services.sync.getStatus()).peers;
    await desktop.services.sync.unpairDevice(peer.id);
    await saveActivity(desktop.services, buildDraft());
    expect(await syncPhone(phone)).toMatchObject({ state: 'error', errorCode: 'sync_not_paired' });
    expect((await readLibrary(phone)).activities).toEqual([]);

    await pairDevices(phone, desktop);
    expect((await readLibrary(phone)).activities).toHaveLength(1);
  });

  it('gives the desktop the best entitlement of its phones, and another phone read access', async () => {
    const { network, phone, desktop } = await createDevices();
    const freePhone = await createPhone(network, {
      billingService: undefined,
    });
    const getStatus = async ({ services }) => (await services.subscription.getEntitlement()).status;
    expect(await getStatus(desktop)).toBe('none');

    await pairDevices(phone, desktop);
    await pairDevices(freePhone, desktop);
    expect([await getStatus(desktop), await getStatus(freePhone)]).toEqual(['active', 'lapsed']);
  });
});
