import { createRecorderRuntime } from './createRecorderRuntime.js';
import { createRecorderService } from './createRecorderService.js';

export function createRecorderServices(dependencies) {
  const runtime = createRecorderRuntime(dependencies);
  return {
    recorder: createRecorderService(dependencies, runtime),
    sensors: runtime.sensors.service,
  };
}
