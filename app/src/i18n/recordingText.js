// Text that the recorder shows while no screen is mounted.
import { createFormatter } from './createFormatter.js';
import { i18n } from './i18n.js';

const t = i18n.getFixedT(null, 'record');

/** Returns "25:40 · 5.48 km", or the time alone without location. */
export function describeProgress({ sport, durationS, distanceM, usesLocation }, formatter) {
  const time = formatter.formatDuration(durationS);
  const { fractionDigits } = formatter.getUnit('distance', sport);
  const distance = formatter.formatQuantity('distance', distanceM, { sport, fractionDigits });
  return usesLocation ? `${time} · ${distance}` : time;
}

/** The text of the Android foreground service's notification. */
export function describeServiceStatus(serviceStatus, locale) {
  const { sport, status, action, unitSystem } = serviceStatus;
  return {
    channelName: t('channels.recording'),
    title: `${t(`sports.${sport}`)} · ${t(`status.${status}`)}`,
    body: describeProgress(serviceStatus, createFormatter(unitSystem, locale)),
    actionTitle: t(`controls.${action}`),
  };
}
