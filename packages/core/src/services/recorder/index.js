import { createRecorderRuntime } from './createRecorderRuntime.js';
import { createRecorderService } from './createRecorderService.js';
import { createStorageReserve } from './createStorageReserve.js';

export function createRecorderServices({ fileSystem, ...dependencies }) {
  const runtime = createRecorderRuntime(dependencies);
  const storageReserve = createStorageReserve(fileSystem);
  return {
    recorder: createRecorderService({ ...dependencies, storageReserve }, runtime),
    sensors: runtime.sensors.service,
  };
}
