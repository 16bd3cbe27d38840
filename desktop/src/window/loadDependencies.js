import { createObservableValue } from '@lapwing/shared/createObservableValue.js';
import * as Localize from 'react-native-localize';
import { RPC_PATH } from '../protocol.js';
import { createFileAdapters } from './adapters/createFileAdapters.js';
import { createLocale } from './adapters/createLocale.js';
import { createShareSheet } from './adapters/createShareSheet.js';
import { datePicker } from './adapters/datePicker.jsx';
import { IframeMapView } from './adapters/IframeMapView.jsx';
import { showFileChooser } from './adapters/showFileChooser.js';
import { connectServices } from './host/connectServices.js';
import { createFileClient } from './host/createFileClient.js';

const TOKEN_KEY = 'token';

/** Moves the token from the address, which may be copied, to storage that survives a reload. */
function takeToken() {
  if (location.hash) {
    sessionStorage.setItem(TOKEN_KEY, location.hash.slice(1));
    history.replaceState(null, '', location.pathname);
  }
  return sessionStorage.getItem(TOKEN_KEY) ?? undefined;
}

/** Makes the browser ask before a reload or close. Returns a function that ends this. */
function preventUnload() {
  const handleUnload = event => event.preventDefault();
  window.addEventListener('beforeunload', handleUnload);
  return () => window.removeEventListener('beforeunload', handleUnload);
}

export async function loadDependencies() {
  const token = takeToken();
  const socket = new WebSocket(`ws://${location.host}${RPC_PATH}`, token);
  const services = await connectServices(socket);
  const isHostConnected = createObservableValue(true);
  socket.addEventListener('close', () => isHostConnected.setValue(false));
  const fileClient = createFileClient(location.origin, token);
  const locale = createLocale(Localize);
  await services.region.setRegionCode(locale.getRegionCode());
  return {
    services,
    platformAdapters: {
      ...createFileAdapters(fileClient, showFileChooser),
      datePicker,
      isHostConnected,
      keyValueStorage: services.windowStorage,
      locale,
      mapView: IframeMapView,
      preventUnload,
      shareSheet: createShareSheet(fileClient.readBlob),
    },
  };
}
