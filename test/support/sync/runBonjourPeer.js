// Usage: node runBonjourPeer.js desktop|phone. Runs only inside the test's own network namespaces.
import { createSyncTransport as createPhoneTransport } from '@lapwing/app/src/native/network/createSyncTransport.js';
import { createSyncTransport as createDesktopTransport } from '@lapwing/desktop/sync/createSyncTransport.js';
import { Bonjour } from 'bonjour-service';
import { createZeroconfDouble } from '../../doubles/createZeroconfDouble.js';

// Real multicast DNS stands in for the phone's native browser.
const Zeroconf = createZeroconfDouble((options, { addService }) => {
  const bonjour = new Bonjour();
  bonjour.find(options, ({ name, port, txt, addresses }) =>
    addService({ name, port, txt, ipv4: addresses }),
  );
  return () => bonjour.destroy();
});

async function runDesktop() {
  const handleMessage = async text => `answer to ${text}`;
  await createDesktopTransport({ deviceName: 'Study' }).listen({
    deviceId: 'desktop-id',
    handleMessage,
  });
}

async function runPhone() {
  const transport = createPhoneTransport(Zeroconf, { OS: 'ios' });
  let desktops = [];
  while (desktops.length === 0) desktops = await transport.findDesktops();
  const answer = await transport.sendMessage(desktops[0].addresses[0], 'request');
  console.log(JSON.stringify({ desktops, answer }));
}

await { desktop: runDesktop, phone: runPhone }[process.argv[2]]();
