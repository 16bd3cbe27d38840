import { sum } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { spacing } from '../../theme/tokens.js';
import { Text } from '../content/Text.jsx';
import { ProgressBar } from '../progress/ProgressBar.jsx';

const MIN_OTHER_TIME_RATIO = 0.01;

const Cell = props => <Text variant="small" isTabular maxFontSizeMultiplier={1.2} {...props} />;

/** The time in each of the five zones, and its share of `durationS` or, without that, of their sum. */
export function ZoneBars({ timesS, durationS = 0 }) {
  const { t } = useTranslation('detail');
  const { colors } = useTheme();
  const { formatDuration, formatPercent } = useFormatter();
  const zoneTimeS = sum(timesS);
  const totalTimeS = Math.max(zoneTimeS, durationS);
  const otherTimeS = totalTimeS - zoneTimeS;
  const maxTimeS = Math.max(1, otherTimeS, ...timesS);
  return (
    <View role="list" style={styles.list}>
      {timesS.map((timeS, index) => (
        <View key={index} accessible role="listitem" style={styles.row}>
          <Cell weight="bold">{t('zones.number', { number: index + 1 })}</Cell>
          <Cell variant="caption" color="textSecondary" numberOfLines={1} style={styles.name}>
            {t(`zoneNames.${index}`)}
          </Cell>
          <ProgressBar
            fraction={timeS / maxTimeS}
            color={colors.zones[index]}
            height={10}
            style={styles.bar}
          />
          <Cell weight="semiBold" align="right" style={styles.time}>
            {formatDuration(timeS)}
          </Cell>
          <Cell variant="caption" color="textSecondary" align="right" style={styles.share}>
            {formatPercent(timeS / totalTimeS)}
          </Cell>
        </View>
      ))}
      {otherTimeS > totalTimeS * MIN_OTHER_TIME_RATIO && (
        <Text role="listitem" variant="caption" color="textSecondary">
          {t('zones.otherTime', { time: formatDuration(otherTimeS) })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { width: 78 },
  bar: { flex: 1 },
  time: { minWidth: 54 },
  share: { minWidth: 36 },
});
