import { LapwingError } from '@lapwing/shared/LapwingError.js';
import { createFakeHealthDevice } from './createFakeHealthDevice.js';

const CHANGE_PAGE_SIZE = 500;

const toHeader = ({ id, sport, startMs, endMs }) => ({ id, sport, startMs, endMs });

/** A `healthStore` with the features of both systems, which its `device` drives. */
export function createFakeHealthStore(device = createFakeHealthDevice()) {
  async function getAccess() {
    const { isInstalled, wasAsked, isAllowed, deniedTypes } = device.getSettings();
    const access = { missingTypes: [], earliestMs: null };
    if (!isInstalled) return { ...access, status: 'notInstalled' };
    if (!wasAsked) return { ...access, status: 'notRequested' };
    return isAllowed
      ? { ...access, status: 'granted', missingTypes: deniedTypes }
      : { ...access, status: 'denied' };
  }

  const defineRead = read => async parameter => {
    if (device.getSettings().isLocked)
      throw new LapwingError('health_locked', 'the phone is locked');
    if (!device.isReadable('workout')) throw new LapwingError('health_denied', 'access is denied');
    return read(parameter);
  };

  return {
    device,
    name: 'healthKit',
    hasBackgroundDelivery: true,
    getAccess,
    requestAccess() {
      if (device.getSettings().isInstalled) device.updateSettings({ wasAsked: true });
      return getAccess();
    },
    listWorkouts: defineRead(range => device.listWorkouts(range).map(toHeader)),
    readWorkout: defineRead(({ id }) => {
      if (device.getSettings().failingIds.includes(id)) {
        throw new LapwingError('health_read_failed', `workout ${id} is unreadable`);
      }
      const workout = device.getWorkout(id);
      return workout?.needsRouteConsent ? { ...workout, route: [] } : workout;
    }),
    readHeartRate: defineRead(device.listHeartRate),
    readDailyReadings: defineRead(device.listReadings),
    createCursor: defineRead(device.getEndPosition),
    readChanges: defineRead(cursor => {
      const { position, ...page } =
        device.readChanges({ position: cursor, limit: CHANGE_PAGE_SIZE }) ?? {};
      return { ...page, cursor: position, isExpired: !position };
    }),
    requestRoute: defineRead(
      id => (device.getSettings().isRouteAllowed && device.getWorkout(id)?.route) || null,
    ),
    setBackgroundDelivery: async () => {},
    subscribe: listener => device.subscribeToDeliveries(() => listener()),
    openSettings: async () => {},
  };
}
