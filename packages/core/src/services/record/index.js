import { createRecorderRuntime } from './createRecorderRuntime.js';
import { createRecorderService } from './createRecorderService.js';

export function createRecordServices(context) {
  if (!context.adapters.locationProvider) return {};
  const runtime = createRecorderRuntime(context);
  return { recorder: createRecorderService(context, runtime), sensors: runtime.sensors.service };
}
