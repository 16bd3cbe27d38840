import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import { WebView } from 'react-native-webview';
import config from '../../../config.json';
import mapPage from '../../../map/build/mapPage.json';
import { createBasemap } from './createBasemap.js';
import { createMapView } from './createMapView.jsx';
import { createPlaceLookup } from './createPlaceLookup.js';

export const createDetailAdapters = () => ({
  coreAdapters: {
    basemap: createBasemap(RNFS, Platform.OS),
    placeLookup: createPlaceLookup(config.placeServerUrl),
  },
  platformAdapters: { mapView: createMapView(WebView, mapPage.html) },
});
