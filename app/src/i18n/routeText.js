import { getUnit } from '@lapwing/shared/calc/units.js';
import { i18n } from './i18n.js';
import { spellDistance, spellDuration } from './spokenValues.js';

const MAX_SHORT_DISTANCE_M = 900;

const t = i18n.getFixedT(null, 'routes');

/** The quantity in whose unit a distance to, or along, a route is given. */
export const getDistanceQuantity = distanceM =>
  distanceM < MAX_SHORT_DISTANCE_M ? 'shortDistance' : 'distance';

/** Returns `{standing, lead, rival}`, such as "ahead", "12 s ahead" and "of your best". */
export function describeLead(leadS, rivalName, formatTime) {
  const roundedS = Math.round(leadS);
  const standing = ['behind', 'level', 'ahead'][Math.sign(roundedS) + 1];
  return {
    standing,
    lead: t(`race.${standing}`, { time: formatTime(Math.abs(roundedS)) }),
    rival: t(`race.${standing}Rival`, { rival: rivalName }),
  };
}

function spellRoughDistance(distanceM, unitSystem) {
  const quantity = getDistanceQuantity(distanceM);
  return spellDistance(distanceM, getUnit(quantity, unitSystem), quantity === 'distance' ? 1 : -1);
}

function spellLead({ leadS, isBest }) {
  const rivalName = t(isBest ? 'race.bestRival' : 'race.pickedRival');
  return t('speech.lead', describeLead(leadS, rivalName, spellDuration));
}

/** What is spoken for each cue of the route guide. */
export const ROUTE_DESCRIBERS_BY_TYPE = {
  offRoute: ({ distanceM, compassPoint, side, unitSystem }) =>
    t('speech.offRoute', {
      context: side ?? undefined,
      distance: spellRoughDistance(distanceM, unitSystem),
      direction: t(`compass.${compassPoint}`),
    }),
  onRoute: ({ remainingM, unitSystem }) =>
    t('speech.onRoute', { distance: spellRoughDistance(remainingM, unitSystem) }),
  lead: spellLead,
  routeEnd: cue =>
    cue.leadS === null ? t('speech.routeEnd') : `${t('speech.routeEnd')} ${spellLead(cue)}`,
};
