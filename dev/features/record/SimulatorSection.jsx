import { navigationRef } from '@lapwing/app/src/navigation/tabs.js';
import { useEffect, useSyncExternalStore } from 'react';
import { PanelButton, PanelSelect, PanelToggle } from '../../panel/controls.jsx';

const toOptions = labels => Object.entries(labels).map(([value, label]) => ({ value, label }));

const ROUTE_OPTIONS = toOptions({
  streets: 'Gothenburg streets',
  cityBlocks: 'City blocks',
  openRoad: 'Open road',
  switchbacks: 'Switchbacks',
  track: '400 m track',
});
const ACTIVITY_OPTION = { value: 'activity', label: 'Stored activity' };
const SPEED_OPTIONS = [1, 5, 20, 100].map(value => ({ value, label: `${value}×` }));
const SIGNAL_OPTIONS = toOptions({
  exact: 'Exact',
  openSky: 'Open sky',
  city: 'Noisy, no speed',
  poor: 'Poor',
  lost: 'Lost',
});
const ADHERENCE_OPTIONS = toOptions({
  onTarget: 'Follows them',
  low: 'Stays below',
  high: 'Goes above',
});
const LOCATION_OPTIONS = toOptions({
  granted: 'Granted',
  undetermined: 'Not asked yet',
  denied: 'Denied',
  blocked: 'Blocked',
  approximate: 'Approximate only',
  servicesOff: 'Services off',
});
const BLUETOOTH_OPTIONS = toOptions({
  granted: 'On',
  off: 'Off',
  denied: 'Denied',
  unsupported: 'Unsupported',
});

export function SimulatorSection({ simulator, settings, services }) {
  const values = useSyncExternalStore(settings.subscribe, settings.getValue);
  useEffect(() => simulator.followRecorder(services), [simulator, services]);

  const bindSetting = name => ({
    value: values[name],
    onChange: value => settings.updateValue({ [name]: value }),
  });

  function playOpenActivity() {
    const activityId = navigationRef.getCurrentRoute().params?.activityId;
    if (!activityId) throw new Error('Open a recorded or imported activity first.');
    return simulator.selectActivity(services, activityId);
  }

  return (
    <>
      <PanelSelect
        label="Route"
        options={values.activityId ? [ACTIVITY_OPTION, ...ROUTE_OPTIONS] : ROUTE_OPTIONS}
        value={values.activityId ? ACTIVITY_OPTION.value : values.routeName}
        onChange={simulator.selectRoute}
      />
      <PanelSelect label="Playback speed" options={SPEED_OPTIONS} {...bindSetting('speedFactor')} />
      <PanelSelect label="GPS signal" options={SIGNAL_OPTIONS} {...bindSetting('signal')} />
      <PanelSelect
        label="Location access"
        options={LOCATION_OPTIONS}
        {...bindSetting('locationAccess')}
      />
      <PanelSelect
        label="Bluetooth"
        options={BLUETOOTH_OPTIONS}
        {...bindSetting('bluetoothAccess')}
      />
      <PanelSelect
        label="Workout targets"
        options={ADHERENCE_OPTIONS}
        {...bindSetting('adherence')}
      />
      <PanelToggle label="Athlete moving" {...bindSetting('isMoving')} />
      <PanelToggle label="Athlete on a detour" {...bindSetting('isOffRoute')} />
      <PanelToggle label="Sensors in range" {...bindSetting('areSensorsInRange')} />
      <PanelToggle label="Damaged sensor packets" {...bindSetting('hasDamagedPackets')} />
      <PanelToggle label="Disk full" {...bindSetting('isDiskFull')} />
      <PanelButton label="Use the open activity as the route" onClick={playOpenActivity} />
      <PanelButton label="Skip 5 minutes" onClick={() => simulator.fastForward(300_000)} />
      <PanelButton label="Kill the app" onClick={() => location.reload()} />
    </>
  );
}
