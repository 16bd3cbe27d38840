import { useSelector } from 'react-redux';
import { usePairedSensorKinds } from '../../../data/record/recordApi.js';
import { selectRecordSettings } from '../../../data/record/recordSettingsSlice.js';

export const MAX_FIELD_COUNT = 6;

const defineField = (quantity, getValue) => ({ quantity, getValue, needsLocation: false });
const defineGpsField = (quantity, getValue) => ({ quantity, getValue, needsLocation: true });

/** What the live view can show below the timer. `getValue` takes the recording and sensor values. */
export const LIVE_FIELDS = {
  distance: defineGpsField('distance', ({ totals }) => totals.distanceM),
  speed: defineGpsField('speed', ({ speedMps }) => speedMps),
  avgSpeed: defineGpsField('speed', ({ totals }) => totals.avgSpeedMps),
  lapSpeed: defineGpsField('speed', ({ lap }) => lap.avgSpeedMps),
  ascent: defineGpsField('elevation', ({ totals }) => totals.ascentM),
  heartRate: defineField('heartRate', (_, { hr }) => hr),
  avgHeartRate: defineField('heartRate', ({ totals }) => totals.avgHr),
  power: defineField('power', (_, { powerW }) => powerW),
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
