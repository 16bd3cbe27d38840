// A desktop's services and sync server on loopback, in a process that has all of Node's globals.
import { createServices } from '@lapwing/core';
import { createClock } from '@lapwing/desktop/adapters/createClock.js';
import { createDatabase } from '@lapwing/desktop/adapters/createDatabase.js';
import { createSyncTransport } from '@lapwing/desktop/sync/createSyncTransport.js';
import { createFakeBaseAdapters } from '../../fakes/createFakeBaseAdapters.js';

const name = 'Study computer';
const transport = createSyncTransport({ host: '127.0.0.1', port: 0, deviceName: name });
let id;

function listen(options) {
  id = options.deviceId;
  return transport.listen(options);
}

const services = await createServices({
  ...createFakeBaseAdapters(),
  clock: createClock(),
  database: createDatabase(':memory:'),
  syncTransport: { ...transport, listen },
});
await services.sync.setEnabled(true);
const code = await services.sync.createPairingCode();
const [address] = (await services.sync.getStatus()).addresses;

process.on('disconnect', () => process.exit());
process.on('message', async ([serviceName, methodName, ...args]) => {
  process.send({ result: await services[serviceName][methodName](...args) });
});
process.send({ result: { id, name, address, code } });
