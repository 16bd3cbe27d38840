import { applyDefaultFor, listOwnKinds, toDefaultFor } from './activityKinds.js';
import {
  canHold,
  EQUIPMENT_TYPE_DEFINITIONS,
  isMountable,
  listSuggestedLimitsKm,
} from './equipmentTypes.js';
import { listActiveBikes } from './maintenance.js';
import { findCounterpart } from './partMoves.js';
import { listFreeRules } from './ruleFields.js';

/**
 * What the form proposes for a new item of `type` beside the existing `items`: the typical limit,
 * the defaults that no other shoes or bike hold, and for a part `parentId` or else the only bike.
 * A second chain, cassette or wheelset is a spare, since fitting it takes the first off. The first
 * parts of a wheel or wheelset share its start date.
 */
export function suggestItemFields(
  items,
  { type, sport: chosenSport, parentId, unitSystem, today },
) {
  const { sport: typicalSport, countsIndoor } = EQUIPMENT_TYPE_DEFINITIONS[type];
  const item = { type, sport: chosenSport ?? typicalSport };
  const bikes = listActiveBikes(items);
  const onlyBike = bikes.length === 1 && item.sport === 'ride' ? bikes[0] : undefined;
  const parent = items.find(({ id }) => id === parentId) ?? onlyBike;
  const fitsParent = parent && canHold(parent, item) && !findCounterpart(items, item, parent.id);
  const ownRules = isMountable(item) ? [] : applyDefaultFor([], listOwnKinds(item));
  const sharesParentStart =
    fitsParent &&
    parent.type !== 'bike' &&
    !items.some(other => other.parentId === parent.id && other.startDate > parent.startDate);
  return {
    startDate: sharesParentStart ? parent.startDate : today,
    sport: item.sport,
    countsIndoor,
    limitKm: listSuggestedLimitsKm(type, unitSystem)[1] ?? null,
    defaultFor: toDefaultFor(listFreeRules(items, item, ownRules)),
    parentId: fitsParent ? parent.id : null,
  };
}
