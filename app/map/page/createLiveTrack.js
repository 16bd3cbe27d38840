import L from 'leaflet';
import { CANVAS_TILE_OPTIONS } from './createTileLayers.js';
import { DistanceMarkerLayer } from './DistanceMarkerLayer.js';
import { createMarker, toVisibleLatLng } from './markers.js';
import { listDistanceMarks } from './trackGeometry.js';
import { TRACK_WIDTH_PX } from './trackLayers.js';

const TILE_SIZE_PX = 256;

function drawSegments({ context, coords }, segments) {
  const scale = 2 ** coords.z;
  const isOutside = (start, end) =>
    Math.max(start, end) < -TRACK_WIDTH_PX || Math.min(start, end) > TILE_SIZE_PX + TRACK_WIDTH_PX;
  for (const { start, end, color } of segments) {
    const startX = start.x * scale - coords.x * TILE_SIZE_PX;
    const startY = start.y * scale - coords.y * TILE_SIZE_PX;
    const endX = end.x * scale - coords.x * TILE_SIZE_PX;
    const endY = end.y * scale - coords.y * TILE_SIZE_PX;
    if (isOutside(startX, endX) || isOutside(startY, endY)) continue;
    context.strokeStyle = color;
    context.beginPath();
    context.moveTo(startX, startY);
    context.lineTo(endX, endY);
    context.stroke();
  }
}

// A polyline is redrawn whole on every pan, so following the athlete would cost more with each hour.
// Canvas tiles keep their pixels, and a new fix draws only its own segment.
const SegmentTileLayer = L.GridLayer.extend({
  initialize() {
    L.GridLayer.prototype.initialize.call(this, {
      pane: 'overlayPane',
      className: 'live-track',
      updateWhenIdle: false,
      ...CANVAS_TILE_OPTIONS,
    });
    this.segments = [];
    this.tilesByCanvas = new Map();
    this.on('tileunload', ({ tile }) => this.tilesByCanvas.delete(tile));
  },

  createTile(coords) {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = TILE_SIZE_PX * devicePixelRatio;
    const context = canvas.getContext('2d');
    context.scale(devicePixelRatio, devicePixelRatio);
    Object.assign(context, { lineWidth: TRACK_WIDTH_PX, lineCap: 'round' });
    this.tilesByCanvas.set(canvas, { context, coords });
    drawSegments({ context, coords }, this.segments);
    return canvas;
  },

  /** The ends of each segment are pixel coordinates at zoom 0. */
  appendSegments(segments) {
    segments.forEach(segment => this.segments.push(segment));
    this.tilesByCanvas.forEach(tile => drawSegments(tile, segments));
  },
});

/** The track of a recording in progress. Appending costs the same however long the track is. */
export function createLiveTrack(map, { theme, distanceUnitM }) {
  const tileLayer = new SegmentTileLayer();
  const markerLayer = new DistanceMarkerLayer([], []);
  const layer = L.layerGroup([tileLayer, markerLayer]);
  let lastVertex = null;

  const toVertex = ({ distM, isBreak, colorIndex, ...position }) => ({
    ...toVisibleLatLng(map, position),
    distM,
    isBreak,
    color: theme.trackColors[colorIndex] ?? theme.track,
    point: map.project(position, 0),
  });

  function appendPoints(points) {
    if (points.length === 0) return;
    const vertices = points.map(toVertex);
    if (lastVertex) vertices.unshift(lastVertex);
    else layer.addLayer(createMarker(vertices[0], 'start'));
    const segments = vertices.slice(1).flatMap(({ point: end, color, isBreak }, index) => {
      const start = vertices[index].point;
      const crossesDateLine = Math.abs(end.x - start.x) > TILE_SIZE_PX / 2;
      return isBreak || crossesDateLine ? [] : [{ start, end, color }];
    });
    tileLayer.appendSegments(segments);
    markerLayer.appendMarks(listDistanceMarks(vertices, distanceUnitM));
    lastVertex = vertices[vertices.length - 1];
  }

  return { layer, appendPoints };
}
