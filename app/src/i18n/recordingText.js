// Text that the recorder shows while no screen is mounted.
import { createFormatter } from './createFormatter.js';
import { getSportLabel } from './getSportLabel.js';
import { i18n } from './i18n.js';

const t = i18n.getFixedT(null, 'record');

function describeDistance({ sport, distanceM, usesLocation }, formatter) {
  if (!usesLocation && !distanceM) return '';
  const { fractionDigits } = formatter.getUnit('distance', sport);
  return formatter.formatQuantity('distance', distanceM, { sport, fractionDigits });
}

/** Returns "25:40 · 5.48 km", or the time alone if nothing measures distance. */
export const describeProgress = (progress, formatter) =>
  [formatter.formatDuration(progress.durationS), describeDistance(progress, formatter)]
    .filter(Boolean)
    .join(' · ');

/** The Android foreground service's notification. While the timer runs, the system shows the time. */
export function describeServiceStatus(serviceStatus, locale) {
  const { status, actions, unitSystem } = serviceStatus;
  const formatter = createFormatter(unitSystem, locale);
  const isTimerRunning = status === 'recording';
  return {
    channelName: t('channels.recording'),
    title: `${getSportLabel(serviceStatus, t)} · ${t(`status.${status}`)}`,
    body: (isTimerRunning ? describeDistance : describeProgress)(serviceStatus, formatter),
    isTimerRunning,
    actions: actions.map(id => ({ id, label: t(`controls.${id}`) })),
  };
}
