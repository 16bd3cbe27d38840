import { useNavigation } from '@react-navigation/native';
import { clamp } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { SportIcon } from '../../components/activity/SportIcon.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { TextButton } from '../../components/controls/TextButton.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { createStyles } from '../../theme/createStyles.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { RecentlyDeletedButton } from '../RecentlyDeleted/RecentlyDeletedLinks.jsx';
import { useAddOptions } from './header/AddButton.jsx';

// The system bars, header, tab bar, texts and buttons. The illustration fits into the rest.
const RESERVED_HEIGHT = 640;
const MIN_ILLUSTRATION_SCALE = 0.6;

const GRID_PATH =
  'M71 16v180M102 16v180M134 16v180M165 16v180M197 16v180M228 16v180M40 46h220M40 76h220M40 106h220M40 136h220M40 166h220';
const PLANNED_PATH = 'M90 116l2-18 20-6 8-20 18 6 8-24 16 18 24-6 6 20 18 6 2 32';
const COMPLETED_PATH = 'M90 116l22 5-2 15 18 5 20-1 8 19 26-7 22-10 8-18';
const TILE_POSITIONS = {
  run: { left: 16, top: 0 },
  ride: { right: 12, top: 34 },
  swim: { left: 54, bottom: 0 },
};

function Illustration() {
  const styles = useStyles();
  const { colors } = useTheme();
  const scale = clamp(
    (useWindowDimensions().height - RESERVED_HEIGHT) / 220,
    MIN_ILLUSTRATION_SCALE,
    1,
  );
  return (
    <View aria-hidden>
      <Svg
        width={300 * scale}
        height={220 * scale}
        viewBox="0 0 300 220"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect
          x={40}
          y={16}
          width={220}
          height={180}
          rx={24}
          fill={colors.surface}
          stroke={colors.border}
        />
        <Path d={GRID_PATH} stroke={colors.border} />
        <Path d={PLANNED_PATH} stroke={colors.outline} strokeWidth={3} strokeDasharray="0.1 7" />
        <Path d={COMPLETED_PATH} stroke={colors.accentText} strokeWidth={4.5} />
        <Circle cx={90} cy={116} r={16} fill={colors.accentText} opacity={0.18} />
        <Circle
          cx={90}
          cy={116}
          r={7.5}
          fill={colors.accentText}
          stroke={colors.surface}
          strokeWidth={3}
        />
        <Circle
          cx={212}
          cy={124}
          r={6}
          fill={colors.surface}
          stroke={colors.accentText}
          strokeWidth={4}
        />
      </Svg>
      {Object.entries(TILE_POSITIONS).map(([sport, position]) => (
        <View key={sport} style={[styles.tile, position, { padding: 11 * scale }]}>
          <SportIcon sport={sport} size={28 * scale} />
        </View>
      ))}
    </View>
  );
}

export function EmptyLibrary() {
  const { t } = useTranslation('list');
  const styles = useStyles();
  const navigation = useNavigation();
  const options = useAddOptions().filter(({ value }) => value !== 'ManualEntry');
  const canRecord = options.some(({ value }) => value === 'Record');
  return (
    <EmptyState
      illustration={<Illustration />}
      title={t('empty.title')}
      message={t(canRecord ? 'empty.message' : 'empty.messageWithoutRecording')}
      style={styles.container}
    >
      {options.map(({ value, ...buttonProps }, index) => (
        <Button
          key={value}
          {...buttonProps}
          variant={index === 0 ? 'primary' : 'tonal'}
          onPress={() => navigation.navigate(value)}
        />
      ))}
      <View style={styles.links}>
        <TextButton
          label={t('backup:restore.row')}
          onPress={() => navigation.navigate('Restore')}
        />
        <TextButton label={t('empty.sync')} onPress={() => navigation.navigate('Sync')} />
        <RecentlyDeletedButton />
      </View>
      <Footnote isCentered icon="lock-outline" message={t('empty.privacy')} />
    </EmptyState>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  container: { paddingVertical: 0 },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xl,
  },
  tile: {
    position: 'absolute',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
}));
