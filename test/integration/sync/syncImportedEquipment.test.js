import { createSubscribedBillingService } from '@lapwing/dev/features/subscription/createSubscriberServices.js';
import { describe, expect, it } from 'vitest';
import { createFakeClock } from '../../fakes/createFakeClock.js';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { buildStravaEntries } from '../../support/import/accountExports.js';
import { buildDraft } from '../../support/buildDraft.js';
import { buildZip } from '../../support/buildZip.js';
import { readLibrary } from '../../support/sync/readLibrary.js';
import {
  createDesktop,
  createDevices,
  createPhone,
  pairDevices,
  syncPhone,
} from '../../support/sync/syncDevices.js';

const SHOE_NAME = 'Brooks Ghost 15';
const IMPORTED_USAGE = [`${SHOE_NAME}: 2 km`, 'Old steel: 2 km'];

async function importExport({ clock, fileSystem, services }) {
  clock.advanceTime(60_000);
  const files = [fileSystem.addFile('export.zip', await buildZip(buildStravaEntries()))];
  const { undoId } = await services.fileImport.importFiles({ files });
  const shoe = (await services.equipment.listEquipment()).find(({ type }) => type === 'shoe');
  return { shoeId: shoe.id, undoImport: () => services.fileImport.undoImport(undoId) };
}

async function syncAndListUsage({ phone, desktop }) {
  const { peers } = await phone.services.sync.getStatus();
  await (peers.length > 0 ? syncPhone(phone) : pairDevices(phone, desktop));
  expect(await readLibrary(phone)).toEqual(await readLibrary(desktop));
  const items = await phone.services.equipment.listEquipment();
  return items.map(({ name, usedKm }) => `${name}: ${usedKm} km`).sort();
}

// Device ids break ties, so each role is tried with the lower and the higher one.
describe.each([
  ['phone', '0', 'desktop'],
  ['phone', 'f', 'desktop'],
  ['desktop', '0', 'phone'],
  ['desktop', 'f', 'phone'],
])('equipment imported on the %s with device id %s…', (role, idDigit, otherRole) => {
  async function createOrderedDevices() {
    const network = createFakeSyncNetwork();
    // The desktop edits equipment before a phone has given it a subscription.
    const billingService = createSubscribedBillingService(createFakeClock());
    const devices = {
      phone: await createPhone(network),
      desktop: await createDesktop(network, { billingService }),
    };
    const device = devices[role];
    await device.database.executeBatch([
      { sql: 'UPDATE device SET id = ?', params: [idDigit.repeat(32)] },
    ]);
    device.services = await device.restartServices();
    return { ...devices, device, otherDevice: devices[otherRole] };
  }

  it('is one item with a later import on the other, and keeps its edits', async () => {
    const { device, otherDevice, ...devices } = await createOrderedDevices();
    const { shoeId } = await importExport(device);
    await device.services.equipment.updateEquipment(shoeId, { name: 'Blue', initialKm: 100 });
    otherDevice.clock.advanceTime(60_000);
    await importExport(otherDevice);
    const expectedUsage = ['Blue: 102 km', 'Old steel: 2 km'];
    expect(await syncAndListUsage(devices)).toEqual(expectedUsage);

    await importExport(otherDevice);
    expect(await syncAndListUsage(devices)).toEqual(expectedUsage);
  });

  it("leaves the other's own import when it is undone", async () => {
    const { device, otherDevice, ...devices } = await createOrderedDevices();
    await importExport(otherDevice);
    await (await importExport(device)).undoImport();
    expect(await syncAndListUsage(devices)).toEqual(IMPORTED_USAGE);
  });

  it('follows an undo and another import after it has synced', async () => {
    const { device, ...devices } = await createOrderedDevices();
    const { undoImport } = await importExport(device);
    await syncAndListUsage(devices);
    await undoImport();
    expect(await syncAndListUsage(devices)).toEqual([]);

    await importExport(device);
    expect(await syncAndListUsage(devices)).toEqual(IMPORTED_USAGE);
  });
});

it('an undone import keeps an item that another activity uses', async () => {
  const devices = await createDevices();
  const { shoeId, undoImport } = await importExport(devices.phone);
  await devices.phone.services.activities.saveDrafts([buildDraft({ equipmentIds: [shoeId] })]);
  await undoImport();
  expect(await syncAndListUsage(devices)).toEqual([`${SHOE_NAME}: 5 km`]);
});
