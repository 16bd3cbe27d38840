import { useSyncExternalStore } from 'react';
import { PanelSelect, PanelToggle } from './controls.jsx';

const NETWORK_STATUSES = {
  WiFi: { isConnected: true, isWifi: true },
  Cellular: { isConnected: true, isWifi: false },
  Offline: { isConnected: false, isWifi: false },
};

function getNetworkName({ isConnected, isWifi }) {
  if (!isConnected) return 'Offline';
  return isWifi ? 'WiFi' : 'Cellular';
}

export function DeviceSection({ coreAdapters: { networkMonitor, appStateMonitor } }) {
  const networkName = useSyncExternalStore(networkMonitor.subscribe, () =>
    getNetworkName(networkMonitor.getStatus()),
  );
  const isForeground = useSyncExternalStore(
    appStateMonitor.subscribe,
    appStateMonitor.isForeground,
  );
  return (
    <>
      <PanelSelect
        label="Network"
        options={Object.keys(NETWORK_STATUSES)}
        value={networkName}
        onChange={name => networkMonitor.setStatus(NETWORK_STATUSES[name])}
      />
      <PanelToggle
        label="App in foreground"
        value={isForeground}
        onChange={appStateMonitor.setForeground}
      />
    </>
  );
}
