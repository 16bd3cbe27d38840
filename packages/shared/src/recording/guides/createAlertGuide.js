import { isEqual } from 'es-toolkit/predicate';
import { createRangeMonitor } from './createRangeMonitor.js';

/** Announces when a metric leaves the limits that the options set for the sport. */
export function createAlertGuide({ sport }, { addCue, getOptions, getStatus, hasStep }) {
  let limits = [];
  let monitors = [];

  // A workout step has its own target.
  function handleOffTarget(values) {
    if (hasStep() || getStatus() !== 'recording') return;
    addCue({ type: 'limit', pulseCount: 3, ...values });
  }

  function applyOptions(timeS) {
    const nextLimits = getOptions().limits.filter(limit => limit.sport === sport);
    if (isEqual(nextLimits, limits)) return;
    limits = nextLimits;
    monitors = limits.map(limit => {
      const monitor = createRangeMonitor(limit.metric, handleOffTarget);
      monitor.setTarget(limit, timeS);
      return monitor;
    });
  }

  applyOptions(0);
  return {
    handlePoint(point, mark) {
      for (const monitor of monitors) monitor.handlePoint(point, mark);
    },

    handleEntry(entry) {
      if (entry.type === 'options') applyOptions(entry.t);
      for (const monitor of monitors) monitor.handleEntry(entry);
    },

    /** The limits that are exceeded, as `{metric, direction}`. */
    getSnapshot: ({ t }) =>
      limits
        .map(({ metric }, index) => ({ metric, direction: monitors[index].getReading(t).state }))
        .filter(({ direction }) => !hasStep() && (direction === 'low' || direction === 'high')),
  };
}
