import { listOwnKinds, listUnassignedKinds } from './defaultEquipment.js';
import { EQUIPMENT_TYPE_DEFINITIONS, listSuggestedLimitsKm } from './equipmentTypes.js';
import { listActiveBikes } from './maintenance.js';
import { findCounterpart } from './partMoves.js';

/**
 * What the form proposes for a new item of `type` beside the existing `items`: the typical limit,
 * the defaults that no other shoes or bike hold, and for a part `bikeId` or else the only bike.
 * A second chain or cassette is a spare, since on the bike both would count each ride.
 */
export function suggestItemFields(items, { type, sport: chosenSport, bikeId, unitSystem }) {
  const { sport: typicalSport, countsIndoor, isExclusive } = EQUIPMENT_TYPE_DEFINITIONS[type];
  const sport = chosenSport ?? typicalSport;
  const bikes = listActiveBikes(items);
  const onlyBikeId = bikes.length === 1 && sport === 'ride' ? bikes[0].id : null;
  const targetId = bikeId ?? onlyBikeId;
  return {
    sport,
    countsIndoor,
    limitKm: listSuggestedLimitsKm(type, unitSystem)[1] ?? null,
    defaultFor: isExclusive
      ? listUnassignedKinds(items, { type }, listOwnKinds({ type, sport }))
      : [],
    bikeId: isExclusive || findCounterpart(items, { type }, targetId) ? null : targetId,
  };
}
