import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import { isCapturing } from '@lapwing/shared/recording/createRecording.js';
import { Mutex } from 'async-mutex';

const PERMITTED_LOCATION_ACCESS = ['granted', 'approximate', 'servicesOff'];
const DISTANCE_UPDATE_INTERVAL_S = 20;

function describeService({ recording, gps }, { unitSystem, usesSensors }) {
  if (!recording || recording.status === 'interrupted') return null;
  const usesLocation = recording.usesLocation && PERMITTED_LOCATION_ACCESS.includes(gps.access);
  // Android allows a foreground service only for a purpose whose permission the app holds.
  if (!usesLocation && !usesSensors) return null;
  const { sport, subSport, customSportName, status, totals } = recording;
  const { durationS, distanceM } = totals;
  const actions = isCapturing(status) ? ['pause', 'lap'] : ['resume'];
  return {
    sport,
    subSport,
    customSportName,
    status,
    actions,
    durationS,
    distanceM,
    unitSystem,
    usesLocation,
    usesSensors,
  };
}

// Each update starts a headless task on Android. The system counts the time in between.
const getServiceKey = status =>
  JSON.stringify({
    ...status,
    distanceM: null,
    durationS: status?.distanceM ? Math.floor(status.durationS / DISTANCE_UPDATE_INTERVAL_S) : 0,
  });

/**
 * Returns `showState(state, {unitSystem, usesSensors})`, which shows the recorder's state outside the
 * app: in the foreground service, and in a notification when writes begin to fail.
 */
export function createRecordingNotifier({ adapters, reportError }) {
  const { foregroundService, notificationService } = adapters;
  const mutex = new Mutex();
  const serviceStatus = createObservableValue(null, getServiceKey);
  const writeErrorCode = createObservableValue(null);

  serviceStatus.subscribe(status =>
    mutex
      .runExclusive(() =>
        status ? foregroundService.showStatus(status) : foregroundService.stop(),
      )
      .catch(reportError),
  );
  writeErrorCode.subscribe(code => {
    if (!code) return;
    const messageKey = `record:writeErrors.${code}`;
    notificationService
      .showNotification({ id: 'recordingWriteError', messageKey })
      .catch(reportError);
  });

  return function showState(state, settings) {
    serviceStatus.setValue(describeService(state, settings));
    writeErrorCode.setValue(state.writeErrorCode);
  };
}
