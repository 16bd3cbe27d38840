import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { useTheme } from '../../theme/ThemeProvider.jsx';

const FEATURE_TILES = {
  Segments: { icon: 'flag-checkered', getColor: ({ sports }) => sports.run },
  Equipment: { icon: 'shoe-sneaker', getColor: ({ sports }) => sports.walk },
  History: { icon: 'history', getColor: ({ sports }) => sports.row },
  Performance: { icon: 'chart-bell-curve-cumulative', getColor: ({ accentText }) => accentText },
};

/** Each is also the name of the feature's route. */
export const PRO_FEATURES = Object.keys(FEATURE_TILES);

export function ProFeatureRow({ feature, ...rowProps }) {
  const { t } = useTranslation('subscription');
  const { colors } = useTheme();
  const { icon, getColor } = FEATURE_TILES[feature];
  return (
    <ListRow
      leading={<IconTile icon={icon} color={getColor(colors)} size={40} />}
      title={t(`features.${feature}.title`)}
      caption={t(`features.${feature}.caption`)}
      {...rowProps}
    />
  );
}
