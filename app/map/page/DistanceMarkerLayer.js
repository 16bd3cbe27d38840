import L from 'leaflet';
import { createMarker } from './markers.js';

const INTERVALS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000];
const MAX_MARKER_COUNT = 14;
const AREA_PER_MARKER_PX2 = 9000;
const MIN_SPACING_PX = 24;

/** Numbers the kilometres or miles of a track, thinned so that the markers in view never crowd. */
export const DistanceMarkerLayer = L.LayerGroup.extend({
  /** Markers also keep clear of `reservedLatLngs`. */
  initialize(marks, reservedLatLngs) {
    L.LayerGroup.prototype.initialize.call(this);
    this.marks = marks;
    this.reservedLatLngs = reservedLatLngs;
    this.markersByMark = new Map();
  },

  onAdd(map) {
    this.map = map;
    this.layOutMarkers();
  },

  getEvents() {
    return { moveend: this.layOutMarkers };
  },

  appendMarks(marks) {
    if (marks.length === 0) return;
    this.marks = this.marks.concat(marks);
    this.layOutMarkers();
  },

  listCandidateMarks() {
    const { x: width, y: height } = this.map.getSize();
    const maxCount = Math.min(MAX_MARKER_COUNT, (width * height) / AREA_PER_MARKER_PX2);
    const bounds = this.map.getBounds();
    const marksInView = this.marks.filter(mark => bounds.contains(mark));
    for (const interval of INTERVALS) {
      const marks = marksInView.filter(mark => mark.unitCount % interval === 0);
      if (marks.length <= maxCount) return marks;
    }
    return [];
  },

  // A live map pans every second, so the markers that stay are not created again.
  layOutMarkers() {
    const staleMarkers = this.markersByMark;
    this.markersByMark = new Map();
    const occupiedPoints = this.reservedLatLngs.map(latLng => this.map.latLngToLayerPoint(latLng));
    for (const mark of this.listCandidateMarks()) {
      const point = this.map.latLngToLayerPoint(mark);
      if (occupiedPoints.some(other => other.distanceTo(point) < MIN_SPACING_PX)) continue;
      occupiedPoints.push(point);
      const marker =
        staleMarkers.get(mark) ?? createMarker(mark, 'distance', String(mark.unitCount));
      staleMarkers.delete(mark);
      this.markersByMark.set(mark, marker);
      this.addLayer(marker);
    }
    staleMarkers.forEach(marker => this.removeLayer(marker));
  },
});
