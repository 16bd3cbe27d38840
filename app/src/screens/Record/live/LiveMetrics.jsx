import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';
import { spacing } from '../../../theme/tokens.js';
import { LargeValue } from './LargeValue.jsx';
import { LIVE_FIELDS, useFieldFormat, useLiveFieldNames } from './liveFields.js';

const VALUE_VARIANTS = ['timer', 'displayLarge', 'display'];

export function LiveMetrics({ recording, sensorValues }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { formatDuration } = useFormatter();
  const { formatField } = useFieldFormat(recording.sport);
  const width = useSafeAreaFrame().width - 2 * spacing.lg;
  const fields = useLiveFieldNames(recording.sport)
    .filter(name => LIVE_FIELDS[name].isMeasured(recording))
    .map(name => formatField(name, recording, sensorValues));
  return (
    <View style={!recording.usesLocation && styles.centered}>
      <LargeValue
        caption={t('fields.time')}
        captionVariant="label"
        value={formatDuration(recording.totals.durationS)}
        variants={VALUE_VARIANTS}
        width={width}
      />
      <View style={styles.grid}>
        {fields.map((field, index) => (
          <LargeValue
            key={field.caption}
            {...field}
            captionVariant="small"
            variants={VALUE_VARIANTS.slice(1)}
            width={width / 2}
            style={[styles.cell, index % 2 === 1 && styles.rightCell]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  centered: { flexGrow: 1, justifyContent: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  cell: { width: '50%', marginTop: spacing.sm },
  rightCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
