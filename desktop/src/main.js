import { setTimeout as wait } from 'node:timers/promises';
import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createServiceGateway } from './adapters/createServiceGateway.js';
import { createVolumes } from './adapters/createVolumes.js';
import { buildWindow } from './host/buildWindow.js';
import { requestLaunchUrl } from './host/launchFile.js';
import { loadConfig } from './host/loadConfig.js';
import { openWindow } from './host/openWindow.js';
import { startHost } from './host/startHost.js';

const RETRY_DELAY_MS = 200;

/** Starts the host unless one is running, and resolves the URL that opens its window. */
async function ensureHost(options) {
  try {
    const host = await startHost({ ...options, onIdle: () => host.close() });
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, host.close);
    console.log(`Lapwing is running at ${host.url}`);
    console.log(`Your library is in ${options.dataDirectory}`);
    console.log('It stops when you close its window. While sync is on, stop it with Ctrl+C.');
  } catch (error) {
    if (error.code !== 'already_running') throw error;
  }
  return (
    requestLaunchUrl(options.dataDirectory) ?? wait(RETRY_DELAY_MS).then(() => ensureHost(options))
  );
}

try {
  const { chromiumPath, ...hostOptions } = loadConfig(process.env);
  const launchUrl = await ensureHost({
    ...hostOptions,
    reportUpgradeProgress: ({ completedCount, totalCount }) =>
      process.stdout.write(`Updating your library: ${completedCount} of ${totalCount}\r`),
    serviceGateway: createServiceGateway(),
    volumes: createVolumes(),
    windowDirectory: await buildWindow(),
  });
  console.log(`Opening ${launchUrl}`);
  await openWindow(launchUrl, chromiumPath);
} catch (error) {
  console.error('Lapwing could not start:', error instanceof LapwingError ? error.message : error);
  process.exitCode = 1;
}
