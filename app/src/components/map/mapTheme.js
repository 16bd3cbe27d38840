import { clamp } from 'es-toolkit/math';
import { applyOpacity, DARK_COLORS, LIGHT_COLORS } from '../../theme/colors.js';

const TRACK_COLOR_COUNT = 16;
const HEAT_COLOR_COUNT = 64;

const CHANNEL_OFFSETS = [1, 3, 5];

function sampleGradient(hexColors, ratio) {
  const position = ratio * (hexColors.length - 1);
  const [start, end] = [hexColors[Math.floor(position)], hexColors[Math.ceil(position)]];
  const channels = CHANNEL_OFFSETS.map(offset => {
    const readChannel = color => parseInt(color.slice(offset, offset + 2), 16);
    const value = readChannel(start) + (readChannel(end) - readChannel(start)) * (position % 1);
    return Math.round(value).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

/** The colour bucket at `ratio`, which is clamped to 0..1. */
export const getTrackColorIndex = ratio => Math.round(clamp(ratio, 0, 1) * (TRACK_COLOR_COUNT - 1));

const listGradientColors = (hexColors, length) =>
  Array.from({ length }, (_, index) => sampleGradient(hexColors, index / (length - 1)));

/** The colour of each of a track's buckets, from the lowest value to the highest. */
export const listTrackColors = colors => listGradientColors(colors.track, TRACK_COLOR_COUNT);

/** The app's theme under the names that the map page uses. */
export function createMapTheme({ colors, isDark }, trackColors = listTrackColors(colors)) {
  return {
    land: colors.mapLand,
    water: colors.mapWater,
    park: colors.mapPark,
    building: colors.mapBuilding,
    path: colors.mapPath,
    road: colors.mapRoad,
    mainRoad: colors.mapMainRoad,
    roadCasing: colors.mapRoadCasing,
    label: colors.textSecondary,
    text: colors.text,
    earlierTrack: colors.mapTrack,
    casing: isDark ? colors.mapLand : colors.surface,
    track: colors.accentText,
    trackColors,
    heatColors: listGradientColors(colors.heat, HEAT_COLOR_COUNT),
    missing: colors.outline,
    start: colors.success,
    warning: colors.warning,
    rival: DARK_COLORS.warningText,
    accent: colors.accent,
    halo: applyOpacity(colors.accent, 0.25),
    markerLight: LIGHT_COLORS.surface,
    markerDark: LIGHT_COLORS.text,
  };
}
