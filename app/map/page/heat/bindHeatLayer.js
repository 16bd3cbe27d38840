import { chunk } from 'es-toolkit/array';
import { clamp } from 'es-toolkit/math';
import { Semaphore } from 'es-toolkit/promise';
import L from 'leaflet';
import { addPressListener } from '../addPressListener.js';
import { isLineNear, projectLines, WORLD_SIZE } from './heatGeometry.js';
import { HeatRaster } from './HeatRaster.js';

const BATCH_SIZE = 800;
// The host reads the next batches while the page draws one, and still answers for tiles in between.
const MAX_PENDING_REQUEST_COUNT = 3;
// A redraw leaves half of each frame to the next gesture. Nothing competes with the first drawing.
const SLICE_DURATION_MS = 8;
const FIRST_SLICE_DURATION_MS = 60;
const PARTIAL_PAINT_INTERVAL_MS = 1500;
// Drawn beyond each edge of the view, to show while panning.
const MARGIN_PX = 100;
const LINE_RADIUS_PX = 1;
const STREET_ZOOM = 15;
const STREET_LINE_RADIUS_PX = 1.5;
const MAX_PIXEL_RATIO = 2;
const PRESS_RADIUS_PX = 14;

const getScale = map => map.options.crs.scale(map.getZoom()) / WORLD_SIZE;

function getVisibleArea(map) {
  const bounds = map.wrapLatLngBounds(map.getBounds());
  return {
    south: bounds.getSouth(),
    west: clamp(bounds.getWest(), -360, 360),
    north: bounds.getNorth(),
    east: clamp(bounds.getEast(), -360, 360),
  };
}

const parseColor = hexColor => hexColor.match(/\w\w/g).map(channel => parseInt(channel, 16));

/** Returns `loadLines(pathIds)`: a promise of lines for each batch. A path is requested only once. */
function createLineLoader(host) {
  const linesByPathId = new Map();
  const semaphore = new Semaphore(MAX_PENDING_REQUEST_COUNT);
  async function loadBatch(pathIds) {
    await semaphore.acquire();
    try {
      const missingIds = pathIds.filter(pathId => !linesByPathId.has(pathId));
      const rows = missingIds.length > 0 ? await host.readPaths(missingIds) : [];
      for (const row of rows) linesByPathId.set(row.pathId, projectLines(row));
    } finally {
      semaphore.release();
    }
    return pathIds.flatMap(pathId => linesByPathId.get(pathId) ?? []);
  }
  return pathIds => chunk(pathIds, BATCH_SIZE).map(loadBatch);
}

/**
 * Draws the paths of `heatPathIds` on one canvas. A gesture only moves that canvas, so its frames cost
 * the same for any number of routes; the view is drawn again, in slices, once it rests.
 */
export function bindHeatLayer(map, store, host) {
  const canvas = L.DomUtil.create('canvas', 'heat');
  // Leaflet's SVG overlay positions any element.
  const overlay = L.svgOverlay(canvas, L.latLngBounds([0, 0], [0, 0]));
  const loadLines = createLineLoader(host);
  let batches = null;
  let currentRaster = null;

  async function drawView() {
    const pixelRatio = Math.min(MAX_PIXEL_RATIO, Math.ceil(window.devicePixelRatio));
    const topLeft = map.getPixelBounds().min.subtract([MARGIN_PX, MARGIN_PX]).round();
    const size = map.getSize().add([2 * MARGIN_PX, 2 * MARGIN_PX]);
    const raster = new HeatRaster({
      left: topLeft.x * pixelRatio,
      top: topLeft.y * pixelRatio,
      width: size.x * pixelRatio,
      height: size.y * pixelRatio,
      scale: getScale(map) * pixelRatio,
      lineRadius:
        (map.getZoom() < STREET_ZOOM ? LINE_RADIUS_PX : STREET_LINE_RADIUS_PX) * pixelRatio,
    });
    currentRaster = raster;
    // Read once: a partial paint adds the overlay, and must not shorten the remaining slices.
    const sliceDurationMs = map.hasLayer(overlay) ? SLICE_DURATION_MS : FIRST_SLICE_DURATION_MS;
    const startMs = performance.now();
    let sliceStartMs = startMs;

    /** Resolves the result of the generator `steps`, or undefined once another view supersedes this. */
    async function runSteps(steps) {
      while (raster === currentRaster) {
        const { done, value } = steps.next();
        if (done) return value;
        if (performance.now() - sliceStartMs < sliceDurationMs) continue;
        await new Promise(resolve => setTimeout(resolve));
        sliceStartMs = performance.now();
      }
      return undefined;
    }

    const visiblePathIds = new Set();
    function* addLines(lines) {
      for (const lineBatch of chunk(lines, 50)) {
        for (const line of lineBatch) {
          if (raster.addLine(line, MARGIN_PX * pixelRatio)) visiblePathIds.add(line.pathId);
        }
        yield;
      }
    }

    async function paintCanvas() {
      const pixels = await runSteps(
        raster.paintPixels(store.state.theme.heatColors.map(parseColor)),
      );
      if (!pixels) return false;
      Object.assign(canvas, { width: raster.width, height: raster.height });
      canvas.getContext('2d').putImageData(new ImageData(pixels, raster.width), 0, 0);
      overlay.setBounds(L.latLngBounds(map.unproject(topLeft), map.unproject(topLeft.add(size))));
      overlay.addTo(map);
      return true;
    }

    let paintTimeMs = startMs;
    for (const [index, batch] of batches.entries()) {
      await runSteps(addLines(await batch));
      const nowMs = performance.now();
      const estimatedRemainingMs = (nowMs - startMs) * (batches.length / (index + 1) - 1);
      // A partial paint recolours the whole canvas, so it is skipped shortly before the final paint.
      if (Math.min(nowMs - paintTimeMs, estimatedRemainingMs) > PARTIAL_PAINT_INTERVAL_MS) {
        await paintCanvas();
        paintTimeMs = performance.now();
      }
    }
    if (await paintCanvas())
      host.onHeatDrawn({ visibleCount: visiblePathIds.size, area: getVisibleArea(map) });
  }

  function redrawView() {
    if (batches) drawView().catch(() => host.onHeatError());
  }

  store.subscribe(['heatPathIds'], ({ heatPathIds }) => {
    batches = heatPathIds && loadLines(heatPathIds);
  });
  store.subscribe(['heatPathIds', 'theme'], redrawView);
  map.on('movestart', () => (currentRaster = null));
  map.on('moveend', redrawView);

  addPressListener(map, async ({ latlng }) => {
    if (!batches) return;
    const scale = getScale(map);
    const point = map.project(latlng).divideBy(scale);
    const lines = (await Promise.all(batches)).flat();
    const nearLines = lines.filter(line => isLineNear(line, point, PRESS_RADIUS_PX / scale));
    if (nearLines.length > 0) host.onHeatPress([...new Set(nearLines.map(line => line.pathId))]);
  });
}
