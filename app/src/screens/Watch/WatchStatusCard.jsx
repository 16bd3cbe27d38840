import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Card } from '../../components/content/Card.jsx';
import { Icon } from '../../components/content/Icon.jsx';
import { Text } from '../../components/content/Text.jsx';
import { DarkThemeProvider, useTheme } from '../../theme/ThemeProvider.jsx';
import { spacing } from '../../theme/tokens.js';

const WARNING_ICON = { name: 'alert-circle', color: 'warningText' };
const ICONS_BY_STATE = {
  unavailable: WARNING_ICON,
  notConnected: { name: 'plus-circle', color: 'accentText' },
  blocked: WARNING_ICON,
  incomplete: WARNING_ICON,
  manual: { name: 'pause-circle', color: 'textSecondary' },
  upToDate: { name: 'check-circle', color: 'successText' },
};

function WatchIllustration({ icon }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={64} height={84} style={StyleSheet.absoluteFill}>
        <Path
          d="M15 12 18 3q1-3 4-3h20q3 0 4 3l3 9v60l-3 9q-1 3-4 3H22q-3 0-4-3l-3-9Z"
          fill={colors.surfaceRaised}
        />
        <Rect x={58} y={30} width={6} height={12} rx={2} fill={colors.outline} />
        <Rect
          x={5}
          y={11}
          width={54}
          height={62}
          rx={16}
          fill={colors.background}
          stroke={colors.outline}
          strokeWidth={2}
        />
      </Svg>
      <Icon {...icon} size={30} />
    </View>
  );
}

export function WatchStatusCard({ state, store }) {
  const { t } = useTranslation('watch');
  return (
    <DarkThemeProvider>
      <Card style={styles.card}>
        <WatchIllustration icon={ICONS_BY_STATE[state]} />
        <View aria-live="polite" style={styles.texts}>
          <Text role="heading" aria-level={2} variant="title">
            {t(`status.${state}.title`, { store })}
          </Text>
          <Text variant="small" color="textSecondary">
            {t(`status.${state}.message`, { store })}
          </Text>
        </View>
      </Card>
    </DarkThemeProvider>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: 22,
  },
  illustration: { width: 64, height: 84, alignItems: 'center', justifyContent: 'center' },
  texts: { flex: 1, gap: spacing.xxs },
});
