import {
  GeomType,
  LineLabelSymbolizer,
  LineSymbolizer,
  PolygonSymbolizer,
} from 'protomaps-leaflet';
import { createLabelOptions, createPlaceSymbolizer } from './basemapRules.js';

const GREEN_KINDS = ['park', 'forest', 'wood', 'grass', 'nature_reserve', 'national_park', 'pitch'];
const ROAD_WIDTHS_PX = {
  path: 1,
  other: 1,
  minor_road: 3,
  medium_road: 4,
  major_road: 5,
  highway: 6,
};
const ROAD_WIDTH_ZOOM = 16;
const ROAD_GROWTH_PER_ZOOM = 1.5;

// Protomaps basemaps before version 4 prefix their property names with "pmap:".
const matchKinds =
  (...kinds) =>
  (zoom, { props }) =>
    kinds.includes(props.kind ?? props['pmap:kind']);
const matchGeometry = geomType => (zoom, feature) => feature.geomType === geomType;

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
  const roadRules = Object.entries(ROAD_WIDTHS_PX).flatMap(([kind, widthPx]) => {
    const width = zoom => Math.max(0.5, widthPx * ROAD_GROWTH_PER_ZOOM ** (zoom - ROAD_WIDTH_ZOOM));
    return strokeLayers(['roads'], { color: theme.road, width }, matchKinds(kind));
  });
  const green = { fill: theme.park, opacity: 0.14 };
  const waterway = { color: theme.water, width: 1.5 };
  return {
    paintRules: [
      ...fillLayers(['earth'], { fill: theme.land }, matchGeometry(GeomType.Polygon)),
      ...fillLayers(['landuse', 'natural'], green, matchKinds(...GREEN_KINDS)),
      ...fillLayers(['water'], { fill: theme.water }, matchGeometry(GeomType.Polygon)),
      ...strokeLayers(['water', 'physical_line'], waterway, matchKinds('river', 'stream')),
      ...fillLayers(['buildings'], { fill: theme.earlierTrack, opacity: 0.2 }),
      ...roadRules,
    ],
    labelRules: [
      {
        dataLayer: 'places',
        filter: matchKinds('locality', 'city', 'neighbourhood'),
        symbolizer: createPlaceSymbolizer(theme),
      },
      {
        dataLayer: 'roads',
        minzoom: ROAD_WIDTH_ZOOM,
        symbolizer: new LineLabelSymbolizer(createLabelOptions(theme, 9)),
      },
    ],
  };
}
