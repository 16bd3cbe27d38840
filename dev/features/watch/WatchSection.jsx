import { readRecordingIdsSince } from '@lapwing/core/repositories/healthWorkouts.js';
import { useState, useSyncExternalStore } from 'react';
import { PanelButton, PanelSelect, PanelToggle } from '../../panel/controls.jsx';
import { EFFORTS_BY_SPORT } from './simulatedWorkouts.js';

const ROUTE_DELIVERIES = [
  { value: 'now', label: 'Now' },
  { value: 'later', label: 'Later' },
  { value: 'consent', label: 'After consent' },
];
const PERMISSIONS = {
  Allow: { isAllowed: true, deniedTypes: [] },
  'Allow some': { isAllowed: true, deniedTypes: ['hr', 'sleepH'] },
  Deny: { isAllowed: false, deniedTypes: [] },
};

function getPermissionName({ isAllowed, deniedTypes }) {
  if (!isAllowed) return 'Deny';
  return deniedTypes.length > 0 ? 'Allow some' : 'Allow';
}

export function WatchSection({ services, coreAdapters: { database, watchSimulator } }) {
  const { device, runAction } = watchSimulator;
  const settings = useSyncExternalStore(device.subscribeToSettings, device.getSettings);
  const [sport, setSport] = useState('run');
  const [isIndoor, setIsIndoor] = useState(false);
  const [isOffRoad, setIsOffRoad] = useState(false);
  const [routeDelivery, setRouteDelivery] = useState('now');
  const [yearCount, setYearCount] = useState(1);

  async function mirrorRecording() {
    const activityId = (await readRecordingIdsSince(database, 0)).at(-1);
    if (!activityId) throw new Error('Record an activity on the phone first.');
    const activity = await services.activities.getActivity(activityId);
    const { startTimeMs, elapsedS, distanceM } = activity;
    runAction('mirrorRecording', { sport: activity.sport, startTimeMs, elapsedS, distanceM });
  }

  return (
    <>
      <PanelSelect
        label="Watch sport"
        options={Object.keys(EFFORTS_BY_SPORT)}
        value={sport}
        onChange={setSport}
      />
      <PanelToggle label="Indoor workout" value={isIndoor} onChange={setIsIndoor} />
      <PanelToggle label="Trail run or gravel ride" value={isOffRoad} onChange={setIsOffRoad} />
      <PanelSelect
        label="Route arrives"
        options={ROUTE_DELIVERIES}
        value={routeDelivery}
        onChange={setRouteDelivery}
      />
      <PanelButton
        label="Finish workout"
        onClick={() => runAction('finishWorkout', { sport, isIndoor, isOffRoad, routeDelivery })}
      />
      <PanelButton label="Deliver late routes" onClick={() => runAction('deliverRoutes')} />
      <PanelButton label="Copy by a second app" onClick={() => runAction('copyLastWorkout')} />
      <PanelButton label="Mirror last recording" onClick={mirrorRecording} />
      <PanelSelect
        label="Years of history"
        options={[1, 3, 10]}
        value={yearCount}
        onChange={setYearCount}
      />
      <PanelButton label="Load history" onClick={() => runAction('loadHistory', { yearCount })} />
      <PanelSelect
        label="Health permission"
        options={Object.keys(PERMISSIONS)}
        value={getPermissionName(settings)}
        onChange={name => device.updateSettings(PERMISSIONS[name])}
      />
      <PanelToggle
        label="Phone locked"
        value={settings.isLocked}
        onChange={isLocked => device.updateSettings({ isLocked })}
      />
      <PanelToggle
        label="Health store installed"
        value={settings.isInstalled}
        onChange={isInstalled => device.updateSettings({ isInstalled })}
      />
    </>
  );
}
