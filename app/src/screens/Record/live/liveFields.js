import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { usePairedSensorKinds } from '../../../data/record/recordApi.js';
import { selectRecordSettings } from '../../../data/record/recordSettingsSlice.js';
import { useFormatter } from '../../../i18n/useFormatter.js';

export const MAX_FIELD_COUNT = 6;

const createFieldFactory = isMeasured => (quantity, getValue) => ({
  quantity,
  getValue,
  isMeasured,
});
const defineField = createFieldFactory(() => true);
const defineDistanceField = createFieldFactory(recording => recording.hasDistance);
const defineGpsField = createFieldFactory(recording => recording.usesLocation);

/** What the live view can show below the timer. `getValue` takes the recording and sensor values. */
export const LIVE_FIELDS = {
  distance: defineDistanceField('distance', ({ totals }) => totals.distanceM),
  speed: defineDistanceField('speed', ({ speedMps }) => speedMps),
  avgSpeed: defineDistanceField('speed', ({ totals }) => totals.avgSpeedMps),
  lapSpeed: defineDistanceField('speed', ({ lap }) => lap.avgSpeedMps),
  ascent: defineGpsField('elevation', ({ totals }) => totals.ascentM),
  gradient: defineGpsField('gradient', ({ guidance }) => guidance.liveValues.gradient),
  heartRate: defineField('heartRate', (_, { hr }) => hr),
  avgHeartRate: defineField('heartRate', ({ totals }) => totals.avgHr),
  power: defineField('power', (_, { powerW }) => powerW),
  recentPower: defineField('power', ({ guidance }) => guidance.liveValues.recentPowerW),
  lapPower: defineField('power', ({ lap }) => lap.avgPowerW),
  avgPower: defineField('power', ({ totals }) => totals.avgPowerW),
  cadence: defineField('cadence', (_, { cadence }) => cadence),
};

/** The user's choice of fields for `sport`, or the defaults for the paired sensors. */
export function useLiveFieldNames(sport) {
  const { fieldNamesBySport } = useSelector(selectRecordSettings);
  const sensorKinds = usePairedSensorKinds();
  const bikeSensorNames = ['power', 'cadence'].filter(kind => sensorKinds.includes(kind));
  return (
    fieldNamesBySport[sport]?.filter(name => Object.hasOwn(LIVE_FIELDS, name)) ?? [
      'distance',
      'speed',
      ...(sport === 'ride' ? bikeSensorNames : []),
    ]
  );
}

/** Names and formats the live fields in the terms of `sport`: pace or speed, in the user's units. */
export function useFieldFormat(sport) {
  const { t } = useTranslation('record');
  const { formatQuantityParts, getUnit } = useFormatter();
  const getFieldUnit = name => getUnit(LIVE_FIELDS[name].quantity, sport);
  const getFieldLabel = name =>
    t(`fields.${name}`, { context: getFieldUnit(name).isPace ? 'pace' : '' });

  /** Returns `{caption, value, unit}`. */
  function formatField(name, recording, sensorValues) {
    const { quantity, getValue } = LIVE_FIELDS[name];
    const { label: unit, fractionDigits } = getFieldUnit(name);
    const { value } = formatQuantityParts(quantity, getValue(recording, sensorValues), {
      sport,
      fractionDigits,
    });
    return { caption: getFieldLabel(name), value, unit };
  }

  return { getFieldLabel, formatField };
}
