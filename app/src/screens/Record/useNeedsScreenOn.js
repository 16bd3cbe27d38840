import { useGetSensorStatusQuery } from '../../data/record/recordApi.js';

/** A locked phone suspends an app that uses neither location nor a sensor, which silences its cues. */
export function useNeedsScreenOn(recording) {
  const skip = !recording?.hasTimedCues || recording.usesLocation;
  const { data } = useGetSensorStatusQuery(undefined, { skip });
  return !skip && !data?.pairedSensors.some(({ isConnected }) => isConnected);
}
