import { buildDraft } from '../buildDraft.js';
import { toColumns } from './routeShapes.js';

/** A GPX route along `shape`, over one hill of 40 m. */
export function buildRouteGpx(name, shape) {
  const { lat, lon } = toColumns(shape);
  const points = lat.map((_, index) => {
    const eleM = 10 + 40 * Math.sin((Math.PI * index) / lat.length) ** 2;
    return `<rtept lat="${lat[index]}" lon="${lon[index]}"><ele>${eleM.toFixed(1)}</ele></rtept>`;
  });
  return `<gpx version="1.1"><rte><name>${name}</name>${points.join('')}</rte></gpx>`;
}

/** The draft of a run along `shape` at a constant `speedMps`. */
export function buildAttemptDraft(shape, speedMps, fields) {
  const { lat, lon } = toColumns(shape);
  const t = lat.map((_, index) => Math.min(5 * index, shape.length - 1) / speedMps);
  return buildDraft({ durationS: null, distanceM: null, series: { t, lat, lon }, ...fields });
}
