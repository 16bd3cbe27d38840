import { startPlaceServer } from './startPlaceServer.js';

try {
  const { close } = await startPlaceServer(process.env);
  process.once('SIGTERM', () => close());
} catch (error) {
  console.error(`Cannot start the place server: ${error.message}`);
  process.exitCode = 1;
}
