import { debounce } from 'es-toolkit/function';

const DOUBLE_TAP_TIMEOUT_MS = 350;

/**
 * Calls `listener` with Leaflet's click event once no second tap can follow, since that tap would
 * land on whatever `listener` opens. A double tap that zooms the map is not a press.
 */
export function addPressListener(map, listener) {
  const handleClick = debounce(listener, DOUBLE_TAP_TIMEOUT_MS);
  map.on('click', handleClick);
  map.on('dblclick', () => map.doubleClickZoom.enabled() && handleClick.cancel());
}
