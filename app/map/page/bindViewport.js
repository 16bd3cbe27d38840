import L from 'leaflet';
import { toVisibleLatLng } from './markers.js';
import { selectVertices } from './trackGeometry.js';

const WORLD_CENTER = [30, 10];
const WORLD_ZOOM = 1;
const FOLLOW_ZOOM = 15;
// Near enough for street names.
const ROUTE_FOLLOW_ZOOM = 16;
const MAX_FIT_ZOOM = 17;
const SINGLE_POINT_ZOOM = 12;
const FOLLOW_RESUME_DELAY_MS = 10_000;
const GESTURE_NAMES = ['dragging', 'touchZoom', 'scrollWheelZoom', 'doubleClickZoom', 'keyboard'];

/** Fits the view to the track or follows the position, until the user moves the map. */
export function bindViewport(map, store) {
  let lastGestureTimeMs = -Infinity;
  let isCentered = false;

  function fitView({ vertices: allVertices, focus, area, padding }) {
    const focusVertices = focus ? selectVertices(allVertices, focus) : [];
    const trackVertices = focusVertices.length > 1 ? focusVertices : allVertices;
    const vertices = area
      ? [
          [area.south, area.west],
          [area.north, area.east],
        ]
      : trackVertices;
    if (vertices.length === 0) {
      if (!isCentered) map.setView(WORLD_CENTER, WORLD_ZOOM, { animate: false });
      return;
    }
    map.fitBounds(L.latLngBounds(vertices), {
      paddingTopLeft: [padding.left, padding.top],
      paddingBottomRight: [padding.right, padding.bottom],
      maxZoom: vertices.length === 1 ? SINGLE_POINT_ZOOM : MAX_FIT_ZOOM,
      animate: false,
    });
    lastGestureTimeMs = -Infinity;
  }

  function followPosition({ position, isFollowing, routePolyline }) {
    isCentered &&= isFollowing;
    if (!position || !isFollowing) return;
    if (!isCentered) {
      map.setView(position, routePolyline ? ROUTE_FOLLOW_ZOOM : FOLLOW_ZOOM, { animate: false });
      isCentered = true;
    } else if (performance.now() - lastGestureTimeMs > FOLLOW_RESUME_DELAY_MS) {
      map.panTo(toVisibleLatLng(map, position), { animate: false });
    }
  }

  const recordGesture = () => {
    if (store.state.isInteractive) lastGestureTimeMs = performance.now();
  };
  map.on('drag dblclick keydown', recordGesture);
  L.DomEvent.on(map.getContainer(), 'wheel touchmove', recordGesture);
  map.on('resize', ({ oldSize }) => {
    // An area is only where the view opens.
    if (store.state.area && oldSize.x * oldSize.y > 0) return;
    if (store.state.vertices && lastGestureTimeMs === -Infinity) fitView(store.state);
  });

  store.subscribe(['vertices', 'focus', 'area', 'padding'], fitView);
  store.subscribe(['position', 'isFollowing'], followPosition);
  store.subscribe(['isInteractive'], ({ isInteractive }) =>
    GESTURE_NAMES.forEach(name => (isInteractive ? map[name].enable() : map[name].disable())),
  );
}
