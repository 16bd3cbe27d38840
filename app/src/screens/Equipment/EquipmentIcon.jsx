import { IconTile } from '../../components/content/IconTile.jsx';
import { useTheme } from '../../theme/ThemeProvider.jsx';

export const TYPE_ICONS = {
  shoe: 'shoe-sneaker',
  bike: 'bike',
  trainer: 'bike-pedal',
  chain: 'link-variant',
  cassette: 'cog',
  chainring: 'cog-outline',
  tyre: 'tire',
  brakePads: 'car-brake-worn-linings',
  wheel: 'circle-double',
  wheelset: 'circle-multiple-outline',
  other: 'toolbox-outline',
};

export function EquipmentIcon({ item, size }) {
  const { colors } = useTheme();
  const color = item.retired ? colors.textSecondary : colors.sports[item.sport];
  return <IconTile icon={TYPE_ICONS[item.type]} color={color} size={size} />;
}
