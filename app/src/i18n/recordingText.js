// Text that the recorder shows or speaks while no screen is mounted.
import { getUnit } from '@lapwing/shared/calc/units.js';
import { roundOrNull } from '@lapwing/shared/calc/rounding.js';
import { createFormatter } from './createFormatter.js';
import { splitDuration } from './durationFormat.js';
import { i18n } from './i18n.js';

const t = i18n.getFixedT(null, 'record');

function spellDuration(durationS) {
  return Object.entries(splitDuration(durationS))
    .filter(([, count]) => count > 0)
    .map(([unitName, count]) => t(`speech.${unitName}`, { count }))
    .join(' ');
}

export function describeSplit({ unitSystem, distanceM, durationS, splitDurationS }) {
  const unit = getUnit('distance', unitSystem);
  return t('speech.split', {
    distance: t(`speech.${unit.name}`, { count: roundOrNull(unit.fromStored(distanceM), 1) }),
    splitTime: spellDuration(splitDurationS),
    totalTime: spellDuration(durationS),
  });
}

/** Returns "25:40 · 5.48 km", or the time alone without location. */
export function describeProgress({ durationS, distanceM, usesLocation }, formatter) {
  const time = formatter.formatDuration(durationS);
  const distance = formatter.formatQuantity('distance', distanceM, { fractionDigits: 2 });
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
