import { measuresDistance } from '@lapwing/shared/recording/sensors/pairedSensor.js';
import { api } from '../api.js';
import { useServices } from '../dependencies.js';

async function streamRecorderState(
  _,
  { extra, updateCachedData, cacheDataLoaded, cacheEntryRemoved },
) {
  await cacheDataLoaded;
  const unsubscribe = extra.services.subscribe(event => {
    if (event.type === 'recorderState') updateCachedData(() => event.state);
  });
  await cacheEntryRemoved;
  unsubscribe();
}

export const { useGetRecorderStateQuery, useGetSensorStatusQuery } = api.injectEndpoints({
  endpoints: build => ({
    getRecorderState: build.query({
      query: () => ['recorder.getState'],
      onCacheEntryAdded: streamRecorderState,
    }),
    isRestoring: build.query({ query: () => ['recorder.isRestoring'] }),
    getSensorStatus: build.query({ query: () => ['sensors.getStatus'], providesTags: ['sensors'] }),
  }),
});

/** The recording in progress; null if there is none or this device cannot record. */
export function useRecording() {
  const skip = !useServices().recorder;
  return useGetRecorderStateQuery(undefined, { skip }).data?.recording ?? null;
}

/** True while an unfinished recording is being replayed, which takes seconds for a long one. */
export function useIsRestoring() {
  const skip = !useServices().recorder;
  const { isLoading } = useGetRecorderStateQuery(undefined, { skip });
  return Boolean(api.useIsRestoringQuery(undefined, { skip }).data) && isLoading;
}

/** The kinds of measurement ('heartRate', 'power', 'speed', 'cadence') that the paired sensors supply. */
export function usePairedSensorKinds() {
  const { pairedSensors = [] } = useGetSensorStatusQuery().data ?? {};
  return pairedSensors.flatMap(({ kinds, measurements = kinds }) => measurements);
}

/** A connected sensor that measures the distance of `sport`, if there is one. */
export function useDistanceSensor(sport) {
  const { pairedSensors = [] } = useGetSensorStatusQuery().data ?? {};
  return pairedSensors.find(sensor => sensor.isConnected && measuresDistance(sensor, sport));
}

/** A locked phone suspends an app that uses neither location nor a sensor, which silences its cues. */
export function useNeedsScreenOn(recording) {
  const skip = !recording?.hasTimedCues || recording.usesLocation;
  const { data } = useGetSensorStatusQuery(undefined, { skip });
  return !skip && !data?.pairedSensors.some(({ isConnected }) => isConnected);
}
