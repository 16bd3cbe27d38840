import { getToday } from '@lapwing/shared/calc/localTime.js';

// A timer set for midnight would miss a change of the clock or the time zone.
const CHECK_INTERVAL_MS = 5000;

/** Emits the change topic `date` when the device's date is no longer the one that screens show. */
export function createDateService({ appStateMonitor, clock, events, lifecycle }) {
  let shownDate = getToday(clock);
  function checkDate() {
    if (!appStateMonitor.isForeground() || getToday(clock) === shownDate) return;
    shownDate = getToday(clock);
    events.emitChange('date');
  }

  lifecycle.onStart(() => {
    const intervalId = setInterval(checkDate, CHECK_INTERVAL_MS);
    lifecycle.onStop(() => clearInterval(intervalId));
    lifecycle.onStop(appStateMonitor.subscribe(checkDate));
  });

  return { getToday: async () => getToday(clock) };
}
