import { createDetailService } from './createDetailService.js';
import { createMapService } from './createMapService.js';
import { registerPlaceWorker } from './registerPlaceWorker.js';

export function createDetailServices(context) {
  registerPlaceWorker(context);
  return { detail: createDetailService(context), maps: createMapService(context) };
}
