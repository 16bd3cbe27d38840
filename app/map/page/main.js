// The map page. components/map/TrackMap.jsx hosts it and describes each key of the state.
import L from 'leaflet';
import { addPressListener } from './addPressListener.js';
import { bindEarlierTracks } from './bindEarlierTracks.js';
import { bindRoute } from './bindRoute.js';
import { bindStreetCoverage } from './bindStreetCoverage.js';
import { bindViewport } from './bindViewport.js';
import { connectToHost } from './connectToHost.js';
import { createLiveTrack } from './createLiveTrack.js';
import { createStore } from './createStore.js';
import { createTileLayers } from './createTileLayers.js';
import { bindHeatLayer } from './heat/bindHeatLayer.js';
import { bindPositionMarker } from './markers.js';
import { listVertices } from './trackGeometry.js';
import { createHighlightLayers, createTrackLayers, findPressedIndex } from './trackLayers.js';

const map = L.map('map', {
  attributionControl: false,
  zoomControl: false,
  preferCanvas: true,
  fadeAnimation: false,
  zoomSnap: 0.1,
  // Without it, Leaflet zooms in to a street map's minZoom while the tile layers are being replaced.
  minZoom: 0,
  maxZoom: 19,
});
const store = createStore(map);
let liveTrack;

const host = connectToHost({
  updateState({ track, ...changes }) {
    if (track !== undefined) changes.vertices = track ? listVertices(track) : [];
    store.applyChanges(changes);
    if (track) host.onTrackDrawn();
  },
  resetLiveTrack() {
    liveTrack?.layer.remove();
    liveTrack = createLiveTrack(map, store.state);
    liveTrack.layer.addTo(map);
  },
  appendLivePoints: points => void liveTrack.appendPoints(points),
  changeZoom: delta => void map.zoomIn(delta),
});

function applyTheme({ theme }) {
  for (const [name, color] of Object.entries(theme)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
}

function createControls({ distanceUnitM, attribution }) {
  const isMetric = Number.isInteger(distanceUnitM);
  const attributionControl = L.control({ position: 'bottomright' });
  attributionControl.onAdd = () =>
    Object.assign(L.DomUtil.create('div', 'attribution'), { textContent: attribution });
  return [
    L.control.scale({ metric: isMetric, imperial: !isMetric, maxWidth: 80 }),
    attributionControl,
  ];
}

store.subscribe(['theme'], applyTheme);
// The view is set before any layer is added, so that no tile is loaded for the wrong area.
bindViewport(map, store);
store.bindLayers(['theme', 'streetMaps'], state => createTileLayers(host, state));
store.bindLayers(['distanceUnitM', 'attribution'], createControls);
bindEarlierTracks(map, store, host);
bindHeatLayer(map, store, host);
const trackKeys = ['vertices', 'colorIndexes', 'isDimmed', 'theme', 'distanceUnitM'];
store.bindLayers(trackKeys, createTrackLayers);
store.bindLayers([...trackKeys, 'highlight'], createHighlightLayers);
bindRoute(map, store);
bindPositionMarker(map, store);
bindStreetCoverage(map, store, host);

addPressListener(map, ({ layerPoint }) => {
  const index = findPressedIndex(map, store.state.vertices, layerPoint);
  if (index !== null) host.onTrackPress(index);
});

host.onReady();
