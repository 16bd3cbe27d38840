import { createRecorderRuntime } from './createRecorderRuntime.js';
import { createRecorderService } from './createRecorderService.js';
import { createTrimService } from './createTrimService.js';

export function createRecordServices(context) {
  const trim = createTrimService(context);
  if (!context.adapters.locationProvider) return { trim };
  const runtime = createRecorderRuntime(context);
  return {
    trim,
    recorder: createRecorderService(context, runtime),
    sensors: runtime.sensors.service,
  };
}
