import { parseArgs } from 'node:util';
import { serveApp } from './serveApp.js';

const { values } = parseArgs({
  options: { port: { type: 'string' }, production: { type: 'boolean' } },
});

const { url, placeServerUrl } = await serveApp({
  isProduction: values.production,
  port: values.port && Number(values.port),
});

console.log(`Lapwing is running at ${url}`);
console.log(`The place server is at ${placeServerUrl}`);
