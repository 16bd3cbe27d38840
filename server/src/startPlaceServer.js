import { once } from 'node:events';
import { format as formatUrl } from 'node:url';
import { promisify } from 'node:util';
import pino from 'pino';
import { loadConfig } from './config/loadConfig.js';
import { createApp } from './createApp.js';
import { createGazetteer } from './services/gazetteer.js';

/** Starts the server that the variables in `environment` configure. Resolves `{url, close}`. */
export async function startPlaceServer(environment) {
  const config = loadConfig(environment);
  const logger = pino({ level: config.logLevel });
  const app = createApp({ config, gazetteer: createGazetteer(), logger });
  const server = app.listen(config.port, config.host);
  await once(server, 'listening');
  const url = formatUrl({ protocol: 'http', hostname: config.host, port: server.address().port });
  logger.info({ url }, 'place server listening');
  return { url, close: promisify(server.close.bind(server)) };
}
