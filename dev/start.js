import { parseArgs } from 'node:util';
import { MOCK_KEY } from './features/connections/createMockAccount.js';
import { startDevelopmentDesktop } from './features/sync/startDevelopmentDesktop.js';
import { serveApp } from './serveApp.js';

const { values } = parseArgs({
  options: {
    port: { type: 'string' },
    production: { type: 'boolean' },
    'without-desktop': { type: 'boolean' },
  },
});

let desktop = null;
const { url, placeServerUrl } = await serveApp({
  isProduction: values.production,
  port: values.port && Number(values.port),
  listDesktops: () => desktop?.listAdvertisements() ?? [],
});

console.log(`Lapwing is running at ${url}`);
console.log(`The place server is at ${placeServerUrl}`);

if (!values['without-desktop']) {
  desktop = await startDevelopmentDesktop(new URL(url).port);
  console.log(`The desktop app is at ${desktop.url}`);
  console.log(`Its connections go to mock services. Every id, secret and key is "${MOCK_KEY}".`);
}
