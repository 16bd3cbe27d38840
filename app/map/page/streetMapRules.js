import {
  GeomType,
  LineLabelPlacement,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
} from 'protomaps-leaflet';
import { createLabelOptions, createPlaceSymbolizer } from './basemapRules.js';

const GREEN_KINDS = [
  ...['park', 'garden', 'forest', 'wood', 'grass', 'meadow', 'pitch', 'golf_course'],
  ...['nature_reserve', 'national_park', 'recreation_ground', 'cemetery'],
];

const ROAD_WIDTH_ZOOM = 16;
// In drawing order. The width at ROAD_WIDTH_ZOOM is multiplied by `growth` for each further zoom.
const ROAD_STYLES = {
  path: { colorName: 'path', widthPx: 1.2, growth: 1.25, minZoom: 14, dash: [3, 2], nameZoom: 17 },
  lane: { colorName: 'road', widthPx: 2.5, growth: 1.6, minZoom: 14, nameZoom: 17 },
  street: { colorName: 'road', widthPx: 5, growth: 1.6, minZoom: 12, nameZoom: 16 },
  mainRoad: { colorName: 'mainRoad', widthPx: 7, growth: 1.5, minZoom: 0, nameZoom: 15 },
  highway: { colorName: 'mainRoad', widthPx: 9, growth: 1.45, minZoom: 0, nameZoom: 15 },
};
const MIN_ROAD_WIDTH_PX = 0.8;
const CASING_PX = 1.5;
const CASING_ZOOM = 14;

const ROAD_CLASSES_BY_KIND = {
  highway: 'highway',
  major_road: 'mainRoad',
  medium_road: 'mainRoad',
  minor_road: 'street',
  other: 'lane',
  path: 'path',
};
// Old towns consist of pedestrian streets. Pavements and crossings would only double each street.
const ROAD_CLASSES_BY_DETAIL = {
  pedestrian: 'street',
  living_street: 'street',
  service: 'lane',
  sidewalk: 'hidden',
  crossing: 'hidden',
  corridor: 'hidden',
};

// Protomaps basemaps before version 4 prefix their property names with "pmap:".
const getProperty = ({ props }, name) => props[name] ?? props[`pmap:${name}`];

const matchKinds =
  (...kinds) =>
  (zoom, feature) =>
    kinds.includes(getProperty(feature, 'kind'));
const matchGeometry = geomType => (zoom, feature) => feature.geomType === geomType;
const matchRoadClass = roadClass => (zoom, feature) =>
  roadClass ===
  (ROAD_CLASSES_BY_DETAIL[getProperty(feature, 'kind_detail')] ??
    ROAD_CLASSES_BY_KIND[getProperty(feature, 'kind')]);

const isPlace = matchKinds('locality', 'city', 'neighbourhood');
const isVisiblePlace = (zoom, feature) =>
  isPlace(zoom, feature) && zoom >= (getProperty(feature, 'min_zoom') ?? 0);

function createRoadRules(theme) {
  const createRule = ([roadClass, { widthPx, growth, minZoom, dash }], color, extraWidthPx) => ({
    dataLayer: 'roads',
    minzoom: minZoom,
    filter: matchRoadClass(roadClass),
    symbolizer: new LineSymbolizer({
      color,
      width: zoom =>
        extraWidthPx + Math.max(MIN_ROAD_WIDTH_PX, widthPx * growth ** (zoom - ROAD_WIDTH_ZOOM)),
      dash,
      lineCap: dash ? 'butt' : 'round',
      lineJoin: 'round',
    }),
  });
  const entries = Object.entries(ROAD_STYLES);
  const casingRules = entries
    .filter(([, { dash }]) => !dash)
    .map(entry => ({ ...createRule(entry, theme.roadCasing, CASING_PX), minzoom: CASING_ZOOM }));
  return [...casingRules, ...entries.map(entry => createRule(entry, theme[entry[1].colorName], 0))];
}

// An earlier rule wins where labels collide, so the largest roads come first.
const createRoadNameRules = theme =>
  Object.entries(ROAD_STYLES)
    .reverse()
    .map(([roadClass, { nameZoom }]) => ({
      dataLayer: 'roads',
      minzoom: nameZoom,
      filter: matchRoadClass(roadClass),
      symbolizer: new LineLabelSymbolizer({
        ...createLabelOptions(theme, 10),
        width: 3,
        position: LineLabelPlacement.Center,
      }),
    }));

/** Styles a Protomaps basemap in the app's colours, with less contrast than the track. */
export function createStreetMapRules(theme) {
  const fillLayers = (dataLayers, options, filter) =>
    dataLayers.map(dataLayer => ({
      dataLayer,
      filter,
      symbolizer: new PolygonSymbolizer(options),
    }));
  const strokeLayers = (dataLayers, options, filter) =>
    dataLayers.map(dataLayer => ({ dataLayer, filter, symbolizer: new LineSymbolizer(options) }));
  const waterway = { color: theme.water, width: 1.5 };
  return {
    paintRules: [
      ...fillLayers(['earth'], { fill: theme.land }, matchGeometry(GeomType.Polygon)),
      ...fillLayers(['landuse', 'natural'], { fill: theme.park }, matchKinds(...GREEN_KINDS)),
      ...fillLayers(['water'], { fill: theme.water }, matchGeometry(GeomType.Polygon)),
      ...strokeLayers(['water', 'physical_line'], waterway, matchKinds('river', 'stream')),
      ...fillLayers(['buildings'], { fill: theme.building }),
      ...createRoadRules(theme),
    ],
    labelRules: [
      { dataLayer: 'places', filter: isVisiblePlace, symbolizer: createPlaceSymbolizer(theme) },
      ...createRoadNameRules(theme),
    ],
  };
}
