const GRAPHIC_COLORS = {
  onAccent: '#FFFFFF',
  brand: '#274DD3',
  glowBlue: '#4C9BFF',
  glowViolet: '#C79BFF',
  transparent: 'transparent',
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#EF4444',
  zones: ['#8FB3EE', '#86C9A4', '#E8C56A', '#EFA06C', '#E28080'],
  track: ['#3B82F6', '#10B981', '#F5C211', '#FF7A1A', '#EF4444'],
};

const METRIC_COLORS = {
  speed: '#10B981',
  heartRate: '#FF5E00',
  power: '#8B5CF6',
  cadence: '#F59E0B',
};

const SECONDARY_SERIES_COLORS = ['#FF5E00', '#10B981', '#8B5CF6'];

export const LIGHT_COLORS = {
  ...GRAPHIC_COLORS,
  background: '#FAFAFA',
  surface: '#FFFFFF',
  surfaceVariant: '#F0F1F4',
  surfaceRaised: '#FFFFFF',
  border: '#ECECEC',
  outline: '#878B95',
  scrim: 'rgba(10, 10, 10, 0.5)',
  text: '#1A1A1A',
  textSecondary: '#5C606A',
  accent: '#274DD3',
  accentText: '#274DD3',
  accentContainer: '#E9EDFB',
  successText: '#047250',
  successContainer: '#E2F6EE',
  warningText: '#925000',
  warningContainer: '#FEF2DC',
  dangerText: '#C01C1C',
  dangerContainer: '#FDECEC',
  mapLand: '#EEF0EB',
  mapWater: '#C5DAF3',
  mapTrack: '#C6C9C9',
  mapPark: '#D5E8D8',
  mapBuilding: '#E6E8E2',
  mapPath: '#A9AFA6',
  mapRoad: '#FFFFFF',
  mapMainRoad: '#FFFFFF',
  mapRoadCasing: '#DADDD5',
  // From once to often. On light land the darkest colour stands out most.
  heat: ['#FFA24D', '#FF6A1F', '#C8470F', '#8F3514', '#4A1605'],
  metrics: { ...METRIC_COLORS, elevation: '#6B7280' },
  series: ['#274DD3', ...SECONDARY_SERIES_COLORS],
  sports: {
    run: '#D9480F',
    ride: '#274DD3',
    swim: '#0B7FA8',
    walk: '#0A8560',
    hike: '#5C7F12',
    row: '#7C4DE8',
    strength: '#C2307A',
    other: '#6B7280',
  },
};

export const DARK_COLORS = {
  ...GRAPHIC_COLORS,
  background: '#0A0A0A',
  surface: '#191B20',
  surfaceVariant: '#272A31',
  surfaceRaised: '#41454F',
  border: '#2A2A2A',
  outline: '#747985',
  scrim: 'rgba(0, 0, 0, 0.65)',
  text: '#F5F6F8',
  textSecondary: '#A3A8B3',
  accent: '#355EEA',
  accentText: '#93ABFF',
  accentContainer: '#1A2347',
  successText: '#34D399',
  successContainer: '#12302A',
  warningText: '#FBBF24',
  warningContainer: '#362A12',
  dangerText: '#FF8A8A',
  dangerContainer: '#3A1C1F',
  mapLand: '#12171C',
  mapWater: '#11264D',
  mapTrack: '#353C45',
  mapPark: '#132822',
  mapBuilding: '#161B21',
  mapPath: '#566070',
  mapRoad: '#39404C',
  mapMainRoad: '#49515F',
  mapRoadCasing: '#12171C',
  heat: ['#8F3514', '#C8470F', '#FF6A1F', '#FFA24D', '#FFE9B8'],
  metrics: { ...METRIC_COLORS, elevation: '#9CA3AF' },
  series: ['#93ABFF', ...SECONDARY_SERIES_COLORS],
  sports: {
    run: '#FF8A55',
    ride: '#93ABFF',
    swim: '#4CC6F0',
    walk: '#34D399',
    hike: '#A9D158',
    row: '#B79CFF',
    strength: '#F783BC',
    other: '#A3A8B3',
  },
};

/** Returns `hexColor` (#RRGGBB) with an alpha channel for `opacity` (0 to 1). */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255);
  return `${hexColor}${alpha.toString(16).padStart(2, '0')}`;
}

/** Accepts a token name such as "textSecondary", or a colour value taken from the theme. */
export function resolveColor(colors, color) {
  return colors[color] ?? color;
}

/** `tone` is "neutral", "accent", "success", "warning" or "danger". */
export function getToneColors(colors, tone) {
  if (tone === 'neutral') return { text: colors.textSecondary, container: colors.surfaceVariant };
  return { text: colors[`${tone}Text`], container: colors[`${tone}Container`] };
}
