import L from 'leaflet';
import { unwrapLongitude } from './trackGeometry.js';

const FLAG_ICON =
  '<svg viewBox="0 0 24 24"><path d="M6 4h8l.4 2H20v10h-7l-.4-2H8v7H6z" fill="currentColor"/></svg>';
const ARROW_ICON =
  '<svg viewBox="0 0 24 24"><path d="M12 2l8 19-8-4-8 4z" fill="currentColor"/></svg>';
// From bottom to top. page.css has a class for each.
const MARKER_KINDS = ['distance', 'start', 'finish', 'handle', 'rival', 'position'];

export function createMarker(latLng, kind, html = '') {
  return L.marker(latLng, {
    icon: L.divIcon({ className: `marker ${kind}-marker`, iconSize: null, html }),
    zIndexOffset: MARKER_KINDS.indexOf(kind) * 1000,
    interactive: false,
    keyboard: false,
  });
}

export const createFinishMarker = latLng => createMarker(latLng, 'finish', FLAG_ICON);

/** `position` on the copy of the world that `map` shows. */
export const toVisibleLatLng = (map, { lat, lon }) =>
  L.latLng(lat, unwrapLongitude(lon, map.getCenter().lng));

/** Shows the chart cursor or the athlete. It is moved, not recreated, since scrubbing calls this. */
export function bindPositionMarker(map, store) {
  const marker = createMarker([0, 0], 'position', ARROW_ICON);
  store.subscribe(['position', 'heading'], ({ position, heading }) => {
    if (!position) return marker.remove();
    const element = marker.setLatLng(toVisibleLatLng(map, position)).addTo(map).getElement();
    const { lat, lng } = marker.getLatLng().wrap();
    element.classList.toggle('has-heading', heading !== null);
    element.firstChild.style.transform = `rotate(${heading ?? 0}rad)`;
    element.setAttribute('role', 'img');
    element.setAttribute('aria-label', `${lat.toFixed(5)}, ${lng.toFixed(5)}`);
  });
}
