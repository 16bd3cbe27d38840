import { toLocalDate } from '../calc/localTime.js';
import { correctTotals } from './corrections.js';
import { buildDefaultTitle } from './defaultTitle.js';

export function resolveStart({ measurement, editedStartTimeMs, editedUtcOffsetS }) {
  const utcOffsetS = editedUtcOffsetS ?? measurement.utcOffsetS;
  const startTimeMs = editedStartTimeMs ?? measurement.startTimeMs;
  return { startTimeMs, utcOffsetS, localDate: toLocalDate(startTimeMs, utcOffsetS) };
}

/** An activity from deriveActivity as screens, exports and the list see it, with its edits applied. */
export function describeActivity(activity) {
  const { measurement, sport, subSport, customSportName } = activity;
  const { startTimeMs, utcOffsetS, localDate } = resolveStart(activity);
  const totals = correctTotals(measurement, {
    distanceM: activity.editedDistanceM,
    durationS: activity.editedDurationS,
  });
  // V8 is several times slower when a literal of this size starts with the spread.
  return {
    id: activity.id,
    ...totals,
    ascentM: activity.editedAscentM ?? totals.ascentM,
    sport,
    subSport,
    customSportName,
    isSportGuessed: activity.isSportGuessed,
    isIndoor: activity.isIndoor,
    isExcluded: activity.isExcluded,
    startTime: new Date(startTimeMs).toISOString(),
    startTimeMs,
    utcOffsetS,
    localDate,
    normalizedPowerW: measurement.normalizedPowerW,
    title:
      activity.editedTitle ??
      buildDefaultTitle({ sport, subSport, customSportName, startTimeMs, utcOffsetS }),
    notes: activity.notes,
    tags: activity.tags,
    place: activity.editedPlace ?? activity.lookedUpPlace,
    lat: measurement.route?.firstFix.lat ?? null,
    lon: measurement.route?.firstFix.lon ?? null,
    source: activity.source,
    sourceId: activity.sourceId,
    equipmentIds: activity.equipmentIds,
    chosenSlots: activity.chosenSlots,
    deviceNames: activity.deviceNames,
    sensors: activity.sensors,
    trainingLoad: activity.trainingLoad,
    rpe: activity.rpe,
    race: activity.race,
    multisport: activity.multisport,
    weatherTempC: measurement.weatherTempC,
    deviceName: measurement.deviceName,
    pointCount: measurement.pointCount,
    lapCount: measurement.lapCount,
    updatedAt: new Date(activity.updatedAtMs).toISOString(),
    deleted: activity.deleted,
  };
}
