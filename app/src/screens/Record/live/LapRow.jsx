import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/content/Text.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { spacing } from '../../../theme/tokens.js';

function LapValue({ value, unit }) {
  return (
    <Text variant="subtitle" isTabular>
      {value}
      {Boolean(unit) && <Text variant="small" color="textSecondary">{` ${unit}`}</Text>}
    </Text>
  );
}

export function LapRow({ recording: { lap, sport, usesLocation } }) {
  const { t } = useTranslation('record');
  const { formatDuration, formatQuantityParts } = useFormatter();
  const distance = formatQuantityParts('distance', lap.distanceM, { sport });
  const speed = formatQuantityParts('speed', lap.avgSpeedMps, { sport });
  return (
    <View accessible style={styles.row}>
      <Text variant="label" color="textSecondary">
        {t('live.lap', { number: lap.number })}
      </Text>
      {usesLocation && <LapValue {...distance} />}
      <LapValue value={formatDuration(lap.durationS)} />
      {usesLocation && <LapValue {...speed} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
