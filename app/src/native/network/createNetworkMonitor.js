import { createObservableValue } from '@lapwing/shared/createObservableValue.js';

function toStatus(state) {
  const isConnected = state.isConnected === true;
  return { isConnected, isWifi: isConnected && state.type === 'wifi' };
}

export async function createNetworkMonitor(NetInfo) {
  // Without this, the library polls a Google URL on iOS. Reconfiguring drops every listener.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  // Compared by content, because NetInfo also reports changes of signal strength and address.
  const status = createObservableValue(toStatus(await NetInfo.fetch()), JSON.stringify);
  NetInfo.addEventListener(state => status.setValue(toStatus(state)));
  return { getStatus: status.getValue, subscribe: status.subscribe };
}
