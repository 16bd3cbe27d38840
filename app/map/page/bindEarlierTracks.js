import polyline from '@mapbox/polyline';
import L from 'leaflet';
import { toVisibleLatLng } from './markers.js';

// Between Leaflet's tile pane (200) and overlay pane (400).
const PANE_Z_INDEX = 300;
// Routes are loaded for this share of the view beyond each edge, so that a small pan needs no query.
const PREFETCH_RATIO = 0.5;
const RELOAD_ZOOM_DELTA = 3;

/** Draws the user's other routes in the area in grey. Without a street map they show the roads. */
export function bindEarlierTracks(map, store, host) {
  map.createPane('earlierTracks').style.zIndex = PANE_Z_INDEX;
  const lines = L.polyline([], { pane: 'earlierTracks', weight: 1.5, interactive: false });
  let loadedView = null;

  async function loadRoutes() {
    const view = { bounds: map.getBounds().pad(PREFETCH_RATIO), zoom: map.getZoom() };
    loadedView = view;
    const routes = await host.listRoutes({
      west: view.bounds.getWest(),
      south: view.bounds.getSouth(),
      east: view.bounds.getEast(),
      north: view.bounds.getNorth(),
    });
    if (loadedView !== view) return;
    const toLatLng = ([lat, lon]) => toVisibleLatLng(map, { lat, lon });
    lines.setLatLngs(routes.map(route => polyline.decode(route).map(toLatLng)));
  }

  map.on('moveend', () => {
    const isLoaded =
      loadedView?.bounds.contains(map.getBounds()) &&
      map.getZoom() - loadedView.zoom < RELOAD_ZOOM_DELTA;
    if (!isLoaded && !store.state.heatPathIds) loadRoutes().catch(console.error);
  });
  store.bindLayers(['theme'], ({ theme }) => [lines.setStyle({ color: theme.earlierTrack })]);
}
