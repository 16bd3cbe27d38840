import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/content/Text.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { spacing } from '../../../theme/tokens.js';
import { ValueWithUnit } from '../../Workouts/StepParts.jsx';

export function LapRow({ recording: { lap, sport, hasDistance } }) {
  const { t } = useTranslation('record');
  const { formatDuration, formatQuantityParts } = useFormatter();
  const distance = formatQuantityParts('distance', lap.distanceM, { sport });
  const speed = formatQuantityParts('speed', lap.avgSpeedMps, { sport });
  return (
    <View accessible style={styles.row}>
      <Text variant="label" color="textSecondary">
        {t('live.lap', { number: lap.number })}
      </Text>
      {hasDistance && <ValueWithUnit {...distance} />}
      <ValueWithUnit value={formatDuration(lap.durationS)} />
      {hasDistance && <ValueWithUnit {...speed} />}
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
