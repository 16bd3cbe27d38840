import { isCapturing } from '@lapwing/shared/recording/createRecording.js';
import { createLocationMonitor } from './createLocationMonitor.js';
import { createRecordingNotifier } from './createRecordingNotifier.js';
import { createSensorManager } from './createSensorManager.js';

const REFRESH_INTERVAL_MS = 500;

/**
 * Feeds the current session from the location watch and the sensors, runs those only while something
 * needs them, and emits `recorderState` events. Its timer only refreshes the display and marks time
 * without a signal; no measurement depends on it.
 */
export function createRecorderRuntime(dependencies) {
  const { adapters, events, lifecycle, reportError } = dependencies;
  const { appStateMonitor } = adapters;
  const location = createLocationMonitor(dependencies, {
    onFix: handleFix,
    onChange: handleAccessChange,
  });
  const sensors = createSensorManager(dependencies, {
    // Before Start, every sensor shows its values.
    getSport: () => session?.recording.getSport() ?? 'other',
    onReading: handleReading,
  });
  const showState = createRecordingNotifier(dependencies);
  let session = null;
  let preview = null;
  let refreshIntervalId = null;
  let isPublishQueued = false;

  const isSessionCapturing = () => isCapturing(session?.recording.getStatus());
  const isCapturingLocation = () => isSessionCapturing() && session.recording.usesLocation();

  function handleFix(fix) {
    sensors.addFix(fix);
    if (isCapturingLocation()) session.addEntry('fix', { fix });
    publishState();
  }

  function handleAccessChange() {
    const isLost = isCapturingLocation() && location.getAccess() !== 'granted';
    if (isLost) session.addEntry('locationLost');
    publishState();
  }

  function handleReading(reading, { id, name }) {
    if (!isSessionCapturing()) return;
    const isFirstUse =
      session.recording.getStatus() === 'recording' && !session.recording.hasSensor(id);
    if (isFirstUse) session.addEntry('sensor', { sensor: { id, name: name ?? '' } });
    session.addEntry('reading', reading);
  }

  // While nothing is measured, only a heartbeat ends a timed step or tells a recovery how long the app ran.
  function refreshState() {
    const isIdle =
      isSessionCapturing() && session.getIdleTimeS() >= session.recording.getHeartbeatIntervalS();
    if (isIdle) session.addEntry('heartbeat');
    publishState();
  }

  const getState = () => ({
    recording: session?.getSnapshot() ?? null,
    writeErrorCode: session?.journal.getWriteErrorCode() ?? null,
    gps: location.getStatus(),
    sensorValues: sensors.getValues(),
  });

  function publishState() {
    if (isPublishQueued) return;
    isPublishQueued = true;
    queueMicrotask(() => {
      isPublishQueued = false;
      const state = getState();
      const unitSystem = session?.recording.getOptions().unitSystem;
      showState(state, { unitSystem, usesSensors: sensors.hasLinks() });
      if (appStateMonitor.isForeground()) events.emit({ type: 'recorderState', state });
    });
  }

  function updateInputs() {
    const isRunning = session !== null && session.recording.getStatus() !== 'interrupted';
    const isVisible = preview !== null && appStateMonitor.isForeground();
    const isActive = (isRunning || isVisible) && !lifecycle.isStopped();
    location.setActive(isActive && (session?.recording.usesLocation() ?? preview.usesLocation));
    sensors.setActive(isActive);
    clearInterval(refreshIntervalId);
    if (isActive) refreshIntervalId = setInterval(refreshState, REFRESH_INTERVAL_MS);
    publishState();
  }

  function setSession(nextSession) {
    session = nextSession;
    updateInputs();
  }

  const unsubscribe = appStateMonitor.subscribe(isForeground => {
    // The user may be returning from the system's settings.
    if (isForeground && (session || preview)) location.refreshAccess().catch(reportError);
    updateInputs();
  });
  lifecycle.onStop(async () => {
    const journal = session?.journal;
    unsubscribe();
    setSession(null);
    await journal?.flush();
  });

  return {
    location,
    sensors,
    getState,
    updateInputs,
    setSession,
    getSession: () => session,
    setPreview(nextPreview) {
      preview = nextPreview;
      updateInputs();
    },
  };
}
