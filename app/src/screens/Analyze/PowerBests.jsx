import { BEST_POWER_DURATIONS_S } from '@lapwing/shared/constants/training.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/content/Card.jsx';
import { Metric } from '../../components/content/Metric.jsx';
import { ProgressBar } from '../../components/progress/ProgressBar.jsx';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { spacing } from '../../theme/tokens.js';

const KEYS = Object.keys(BEST_POWER_DURATIONS_S);
// Tiles wrap in pairs, so that none is alone in its row.
const KEY_PAIRS = [KEYS.slice(0, 2), KEYS.slice(2)];

function PowerTile({ bestKey, powerW, maxPowerW, onPress }) {
  const { t } = useTranslation('detail');
  const { colors } = useTheme();
  const valueParts = useFormatter().formatQuantityParts('power', powerW);
  return (
    <Card onPress={onPress} style={styles.tile}>
      <Metric caption={t(`bestNames.${bestKey}`)} {...valueParts} />
      <ProgressBar fraction={(powerW ?? 0) / maxPowerW} color={colors.metrics.power} height={4} />
    </Card>
  );
}

export function PowerBests({ bestsByKey, onOpen }) {
  const maxPowerW = Math.max(...Object.values(bestsByKey).map(({ value }) => value));
  return (
    <View style={styles.tiles}>
      {KEY_PAIRS.map(keys => (
        <View key={keys[0]} style={styles.pair}>
          {keys.map(key => (
            <PowerTile
              key={key}
              bestKey={key}
              powerW={bestsByKey[key]?.value}
              maxPowerW={maxPowerW}
              onPress={bestsByKey[key] && (() => onOpen(bestsByKey[key]))}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pair: { flexGrow: 1, flexDirection: 'row', gap: spacing.sm },
  tile: { flexGrow: 1, minWidth: 79, gap: spacing.xs, padding: 10 },
});
