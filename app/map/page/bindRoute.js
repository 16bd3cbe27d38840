import { findIntervalIndex } from '@lapwing/shared/calc/interpolation.js';
import { RoutePath } from '@lapwing/shared/routes/RoutePath.js';
import L from 'leaflet';
import { createFinishMarker, createMarker, toVisibleLatLng } from './markers.js';

// Above the recorded track, in Leaflet's overlay pane (400).
const PANE_Z_INDEX = 410;
const AHEAD_WIDTH_PX = 9;
const DONE_WIDTH_PX = 5;
const OVERVIEW_WIDTH_PX = 7;
const CASING_PX = 4;
const ARROW_SPACING_PX = 56;
const ARROW_SIZE_PER_WIDTH = 0.27;
const VIEW_MARGIN_RATIO = 0.2;
const TROPHY_ICON =
  '<svg viewBox="0 0 24 24"><path fill="currentColor" fill-rule="evenodd" d="M7 2h10v2h5v5c0 2-2 4-5 4-1 2-2 3-4 3v3h4v3H7v-3h4v-3c-2 0-3-1-4-3-3 0-5-2-5-4V4h5zM4 6v3c0 1 1 2 3 2V6zm13 0v5c2 0 3-1 3-2V6z"/></svg>';

/** The runs of `path` from `startM` to `endM` that cross `bounds`, as `{lat, lng, distM}` each. */
function listVisibleLines(path, startM, endM, bounds) {
  const { lat, lon, distM } = path;
  const [south, north] = [bounds.getSouth(), bounds.getNorth()];
  const [west, east] = [bounds.getWest(), bounds.getEast()];
  const lonShift = 360 * Math.round((bounds.getCenter().lng - lon[0]) / 360);
  const getVertex = progressM => {
    const position = path.getPosition(progressM);
    return { lat: position.lat, lng: position.lon + lonShift, distM: progressM };
  };
  const isOutside = (column, index, min, max) =>
    Math.max(column[index], column[index + 1]) < min ||
    Math.min(column[index], column[index + 1]) > max;
  const lines = [];
  let line = null;
  for (let index = findIntervalIndex(distM, startM); distM[index] < endM; index++) {
    if (
      isOutside(lat, index, south, north) ||
      isOutside(lon, index, west - lonShift, east - lonShift)
    ) {
      line = null;
      continue;
    }
    if (!line) lines.push((line = [getVertex(Math.max(startM, distM[index]))]));
    line.push(getVertex(Math.min(endM, distM[index + 1])));
  }
  return lines;
}

/** Chevrons along `lines`. Where the route passes twice, only the earlier pass has them. */
function listArrows(map, lines, sizePx) {
  const center = map.project(map.getCenter());
  const spacingM = map.distance(map.getCenter(), map.unproject(center.add([ARROW_SPACING_PX, 0])));
  // A rounded spacing keeps the arrows in place while the view moves.
  const stepM = 2 ** (Math.round(Math.log2(spacingM) * 2) / 2);
  const view = map.getPixelBounds();
  const centers = [];
  const arrows = [];
  function addArrows(start, end) {
    const origin = map.project(start);
    const edge = map.project(end).subtract(origin);
    const forward = edge.multiplyBy(sizePx / edge.distanceTo([0, 0]));
    const sideways = L.point(-forward.y, forward.x);
    for (let distM = Math.ceil(start.distM / stepM) * stepM; distM < end.distM; distM += stepM) {
      const point = origin.add(edge.multiplyBy((distM - start.distM) / (end.distM - start.distM)));
      const isTooClose = other => other.distanceTo(point) < 0.6 * ARROW_SPACING_PX;
      if (!view.contains(point) || centers.some(isTooClose)) continue;
      centers.push(point);
      const corners = [point.add(sideways), point.add(forward), point.subtract(sideways)];
      arrows.push(corners.map(corner => map.unproject(corner)));
    }
  }
  for (const line of lines) line.slice(1).forEach((end, index) => addArrows(line[index], end));
  return arrows;
}

function bindRivalMarker(map, store) {
  const marker = createMarker([0, 0], 'rival', `<div>${TROPHY_ICON}<span></span></div>`);
  store.subscribe(['rival'], ({ rival }) => {
    if (!rival) return marker.remove();
    const element = marker.setLatLng(toVisibleLatLng(map, rival)).addTo(map).getElement();
    element.querySelector('span').textContent = rival.label;
    element.classList.toggle('is-best', rival.isBest);
  });
}

/** Draws the route that is being followed. Only the part in view is projected, however long it is. */
export function bindRoute(map, store) {
  map.createPane('route').style.zIndex = PANE_Z_INDEX;
  const createLine = options => L.polyline([], { pane: 'route', interactive: false, ...options });
  const done = createLine({ weight: DONE_WIDTH_PX });
  const casing = createLine();
  const ahead = createLine();
  const arrows = createLine({ weight: 1.6, smoothFactor: 0 });
  const wayBack = createLine({ weight: 4, dashArray: '1 8' });
  let path = null;

  function drawRoute() {
    if (!path) return;
    const { routeProgressM, position, returnPosition } = store.state;
    const bounds = map.getBounds().pad(VIEW_MARGIN_RATIO);
    const aheadLines = listVisibleLines(path, routeProgressM, path.lengthM, bounds);
    done.setLatLngs(listVisibleLines(path, 0, routeProgressM, bounds));
    casing.setLatLngs(aheadLines);
    ahead.setLatLngs(aheadLines);
    arrows.setLatLngs(listArrows(map, aheadLines, ARROW_SIZE_PER_WIDTH * ahead.options.weight));
    const ends = position && returnPosition ? [position, returnPosition] : [];
    wayBack.setLatLngs(ends.map(end => toVisibleLatLng(map, end)));
  }

  store.bindLayers(
    ['routePolyline', 'isFollowing', 'theme'],
    ({ routePolyline, isFollowing, theme }) => {
      path = routePolyline && new RoutePath(routePolyline);
      map.getContainer().classList.toggle('has-route', Boolean(path));
      if (!path) return [];
      const weight = isFollowing ? AHEAD_WIDTH_PX : OVERVIEW_WIDTH_PX;
      return [
        done.setStyle({ color: theme.missing }),
        casing.setStyle({ color: theme.casing, weight: weight + CASING_PX }),
        ahead.setStyle({ color: theme.track, weight }),
        arrows.setStyle({ color: theme.casing }),
        wayBack.setStyle({ color: theme.warning }),
        createFinishMarker(path.getPosition(path.lengthM)),
      ];
    },
  );
  store.subscribe(['routePolyline', 'routeProgressM', 'returnPosition'], drawRoute);
  map.on('moveend', drawRoute);
  bindRivalMarker(map, store);
}
