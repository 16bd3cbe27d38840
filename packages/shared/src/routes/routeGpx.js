import { wrapLongitude } from '../calc/geo.js';
import { interpolateValue } from '../calc/interpolation.js';
import {
  formatDegrees,
  formatNumberElement,
  formatTextElement,
  XML_DECLARATION,
} from '../export/xmlWriting.js';
import { RoutePath } from './RoutePath.js';

// A long straight gets further points, which carry its profile.
const MAX_POINT_SPACING_M = 50;

function listPointDistancesM({ distM, lengthM }, maxSpacingM) {
  const distancesM = distM.slice(1).flatMap((endM, index) => {
    const edgeM = endM - distM[index];
    const count = Math.max(1, Math.ceil(edgeM / maxSpacingM));
    return Array.from({ length: count }, (_, step) => distM[index] + (edgeM * step) / count);
  });
  return [...distancesM, lengthM];
}

/** A GPX 1.1 track without times. Many devices would plan anew between the points of an `rte`. */
export function formatRouteGpx({ name, geometry: { polyline, elevationsM } }) {
  const path = new RoutePath(polyline);
  const profileM = elevationsM?.map(
    (_, index) => (path.lengthM * index) / (elevationsM.length - 1),
  );
  function formatPoint(progressM) {
    const { lat, lon } = path.getPosition(progressM);
    const elevationM = elevationsM && interpolateValue(profileM, elevationsM, progressM);
    const attributes = `lat="${formatDegrees(lat)}" lon="${formatDegrees(wrapLongitude(lon))}"`;
    return `<trkpt ${attributes}>${formatNumberElement('ele', elevationM, 1)}</trkpt>\n`;
  }
  return [
    XML_DECLARATION,
    '<gpx version="1.1" creator="Lapwing" xmlns="http://www.topografix.com/GPX/1/1">\n',
    `<trk>${formatTextElement('name', name)}<trkseg>\n`,
    ...listPointDistancesM(path, elevationsM ? MAX_POINT_SPACING_M : Infinity).map(formatPoint),
    '</trkseg></trk></gpx>\n',
  ].join('');
}
