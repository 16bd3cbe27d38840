import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Text } from '../../../components/content/Text.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';
import { spacing, typography } from '../../../theme/tokens.js';
import { LIVE_FIELDS, useLiveFieldNames } from './liveFields.js';
import { useFieldFormat } from './useFieldFormat.js';

const VALUE_VARIANTS = ['timer', 'displayLarge', 'display'];
const CHARACTER_WIDTH_EM = 0.56;

/** A value in the largest of `variants` that fits `width`. */
function LargeValue({ caption, captionVariant, value, variants, width, style }) {
  const fitsWidth = name => value.length * CHARACTER_WIDTH_EM * typography[name].fontSize <= width;
  return (
    <View accessible style={style}>
      <Text variant={captionVariant} color="textSecondary" align="center">
        {caption}
      </Text>
      <Text
        variant={variants.find(fitsWidth) ?? variants.at(-1)}
        align="center"
        isTabular
        numberOfLines={1}
        allowFontScaling={false}
      >
        {value}
      </Text>
    </View>
  );
}

export function LiveMetrics({ recording, sensorValues }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { formatDuration } = useFormatter();
  const { formatField } = useFieldFormat(recording.sport);
  const width = useSafeAreaFrame().width - 2 * spacing.lg;
  const fields = useLiveFieldNames(recording.sport)
    .filter(name => recording.usesLocation || !LIVE_FIELDS[name].needsLocation)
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
        {fields.map(({ caption, value, unit }, index) => (
          <LargeValue
            key={caption}
            caption={`${caption}, ${unit}`}
            captionVariant="small"
            value={value}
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
