import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { Icon } from '../content/Icon.jsx';
import { IconTile } from '../content/IconTile.jsx';

export const SPORT_ICONS = {
  run: 'run',
  ride: 'bike',
  swim: 'swim',
  walk: 'walk',
  hike: 'hiking',
  row: 'rowing',
  strength: 'dumbbell',
  other: 'timer-outline',
};

export function SportIcon({ sport, size, hasTile = false, style }) {
  const color = useTheme().colors.sports[sport];
  if (hasTile) return <IconTile icon={SPORT_ICONS[sport]} color={color} size={size} />;
  return <Icon name={SPORT_ICONS[sport]} color={color} size={size} style={style} />;
}

/** Returns `sports` as the options that ChoiceField, OptionSheet and OptionTileGroup take. */
export function useSportOptions(sports = SPORTS) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return sports.map(sport => ({
    value: sport,
    label: t(`sports.${sport}`),
    icon: SPORT_ICONS[sport],
    iconColor: colors.sports[sport],
  }));
}
