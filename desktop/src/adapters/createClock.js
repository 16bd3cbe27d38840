import { createSystemClock } from '@lapwing/shared/createSystemClock.js';

export function createClock() {
  return createSystemClock(() => performance.now());
}
