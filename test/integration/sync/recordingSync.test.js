import { expect, it } from 'vitest';
import { createFakeSyncNetwork } from '../../fakes/createFakeSyncNetwork.js';
import { createRecorderHarness } from '../../support/recorder/createRecorderHarness.js';
import {
  createDesktop,
  createPhone,
  pairDevices,
  syncPhone,
} from '../../support/sync/syncDevices.js';

it('syncs a trimmed recording with its laps and report', async () => {
  const { services, database, ...harness } = await createRecorderHarness();
  await harness.startRecording({ options: { autoLapUnitSystem: 'metric' } });
  await harness.moveAthlete(400, 3.3);
  const { id } = await harness.finishRecording();
  await services.repair.trimActivity(id, { startS: 10, endS: 390 });
  const expectedActivity = await services.activities.getActivity(id);
  await services.close();

  const network = createFakeSyncNetwork();
  const [phone, desktop] = [await createPhone(network, { database }), await createDesktop(network)];
  await pairDevices(phone, desktop);
  await syncPhone(phone);
  expect(await desktop.services.activities.getActivity(id)).toEqual(expectedActivity);
});
