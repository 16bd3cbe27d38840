import L from 'leaflet';
import { DistanceMarkerLayer } from './DistanceMarkerLayer.js';
import { createFinishMarker, createMarker } from './markers.js';
import { groupLines, listDistanceMarks, selectVertices } from './trackGeometry.js';

export const TRACK_WIDTH_PX = 4.5;
const CASING_WIDTH_PX = 8;
const OUTLINE_WIDTH_PX = 12;
const DIMMED_OPACITY = 0.35;
const PRESS_RADIUS_PX = 28;

function createPolylines(vertices, getColor, options) {
  return Array.from(groupLines(vertices, getColor), ([color, lines]) =>
    L.polyline(lines, { color, weight: TRACK_WIDTH_PX, interactive: false, ...options }),
  );
}

const createColorGetter =
  ({ colorIndexes, theme }) =>
  ({ index }) =>
    colorIndexes ? (theme.trackColors[colorIndexes[index]] ?? theme.missing) : theme.track;

/** The track, as one multi-line for each colour, and its markers. */
export function createTrackLayers({ vertices, colorIndexes, isDimmed, theme, distanceUnitM }) {
  if (vertices.length === 0) return [];
  const getColor = createColorGetter({ colorIndexes, theme });
  const endpoints = [vertices[0], vertices[vertices.length - 1]];
  return [
    ...createPolylines(vertices, () => theme.casing, { weight: CASING_WIDTH_PX }),
    ...createPolylines(vertices, getColor, { opacity: isDimmed ? DIMMED_OPACITY : 1 }),
    new DistanceMarkerLayer(listDistanceMarks(vertices, distanceUnitM), endpoints),
    createMarker(endpoints[0], 'start'),
    ...(vertices.length > 1 ? [createFinishMarker(endpoints[1])] : []),
  ];
}

/** A coloured track keeps its colours inside an outline. */
export function createHighlightLayers({ vertices, colorIndexes, highlight, theme }) {
  const range = highlight ? selectVertices(vertices, highlight) : [];
  if (range.length === 0) return [];
  const lines = colorIndexes
    ? [
        ...createPolylines(range, () => theme.track, { weight: OUTLINE_WIDTH_PX }),
        ...createPolylines(range, () => theme.casing, { weight: CASING_WIDTH_PX - 1 }),
        ...createPolylines(range, createColorGetter({ colorIndexes, theme })),
      ]
    : createPolylines(range, () => theme.track, { weight: TRACK_WIDTH_PX + 1 });
  return [
    ...lines,
    createMarker(range[0], 'handle'),
    createMarker(range[range.length - 1], 'handle'),
  ];
}

/** Returns the track index that is nearest to `layerPoint`, or null if the track is out of reach. */
export function findPressedIndex(map, vertices, layerPoint) {
  const points = vertices.map(vertex => map.latLngToLayerPoint(vertex));
  let pressedIndex = null;
  let minDistancePx = PRESS_RADIUS_PX;
  points.forEach((end, endIndex) => {
    const startIndex = vertices[endIndex].isBreak ? endIndex : endIndex - 1;
    const start = points[startIndex];
    const distancePx = L.LineUtil.pointToSegmentDistance(layerPoint, start, end);
    if (distancePx >= minDistancePx) return;
    minDistancePx = distancePx;
    const isStartNearer = layerPoint.distanceTo(start) < layerPoint.distanceTo(end);
    pressedIndex = vertices[isStartNearer ? startIndex : endIndex].index;
  });
  return pressedIndex;
}
