import { range } from 'es-toolkit/math';

export const TRACK_START_TIME_MS = Date.parse('2026-05-03T07:00:00Z');
const METRES_PER_DEGREE = 111_195;

const formatElement = (name, value) => (value === undefined ? '' : `<${name}>${value}</${name}>`);

/** A point `northM` north of 47° N 9° E, `t` seconds after TRACK_START_TIME_MS. */
function formatPoint({ t, northM = 0, cadence, eleM, markup = '' }) {
  const time = new Date(TRACK_START_TIME_MS + t * 1000).toISOString();
  const children = [
    formatElement('ele', eleM),
    formatElement('time', time),
    formatElement('cad', cadence),
  ];
  return `<trkpt lat="${47 + northM / METRES_PER_DEGREE}" lon="9">${children.join('')}${markup}</trkpt>`;
}

/** Ten minutes of points, one every 10 s. `getFields(elapsedS)` adds to each. */
export const listSteadyPoints = ({ startS = 0, speedMps = 3, getFields, ...fields } = {}) =>
  range(0, 601, 10).map(t => ({
    t: startS + t,
    northM: speedMps * t,
    ...fields,
    ...getFields?.(t),
  }));

/** A GPX document of `tracks`, `[{name, type, points}]`. */
export function formatGpxTracks(tracks, creator = 'Test') {
  const elements = tracks.map(
    ({ name, type, points = listSteadyPoints() }) =>
      `<trk>${formatElement('name', name)}${formatElement('type', type)}<trkseg>${points.map(formatPoint).join('')}</trkseg></trk>`,
  );
  return `<gpx creator="${creator}"><metadata><name>Export</name></metadata>${elements.join('')}</gpx>`;
}
