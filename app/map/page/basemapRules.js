import {
  CenteredTextSymbolizer,
  LineSymbolizer,
  Padding,
  PolygonSymbolizer,
} from 'protomaps-leaflet';

// The bundled coastlines are off by up to a few hundred metres. At street zoom they would draw a
// coastal track on water, so the water fades at this zoom and is hidden beyond it.
const WATER_FADE_ZOOM = 13;
const LABEL_SPACING_PX = 10;

export const createLabelOptions = (theme, sizePx) => ({
  font: `500 ${sizePx}px system-ui, sans-serif`,
  fill: theme.label,
  stroke: theme.land,
  width: 1.5,
});

export const createPlaceSymbolizer = theme =>
  new Padding(LABEL_SPACING_PX, new CenteredTextSymbolizer(createLabelOptions(theme, 10)));

/** Styles the layers that ../basemap/ builds. */
export function createBasemapRules(theme) {
  const water = new PolygonSymbolizer({
    fill: theme.water,
    opacity: zoom => (zoom < WATER_FADE_ZOOM ? 1 : 0.5),
  });
  // The stroke closes the slivers that simplification opens between neighbouring countries.
  const land = new PolygonSymbolizer({ fill: theme.land, stroke: theme.land, width: 0.5 });
  const borders = new LineSymbolizer({ color: theme.label, opacity: 0.35, width: 0.8 });
  return {
    paintRules: [
      { dataLayer: 'water', maxzoom: WATER_FADE_ZOOM, symbolizer: water },
      { dataLayer: 'land', maxzoom: WATER_FADE_ZOOM, symbolizer: land },
      { dataLayer: 'lakes', symbolizer: water },
      { dataLayer: 'borders', maxzoom: 10, symbolizer: borders },
    ],
    labelRules: [
      {
        dataLayer: 'places',
        filter: (zoom, feature) => feature.props.minZoom <= zoom,
        symbolizer: createPlaceSymbolizer(theme),
      },
    ],
  };
}
