import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { createStyles } from '../../../theme/createStyles.js';
import { spacing } from '../../../theme/tokens.js';
import { formatCaption, LargeValue, MAX_CAPTION_FONT_SCALE } from './LargeValue.jsx';
import { useFieldFormat } from './liveFields.js';

const VALUE_VARIANTS = ['headline', 'title', 'subtitle'];
const CAPTION_CHARACTER_WIDTH = 6.4;

const getMaxLength = texts => Math.max(...texts.map(text => text.length));

/** The timer and the live fields `fieldNames` in one row, for a view that gives its room to guidance. */
export function CompactMetrics({ recording, sensorValues, fieldNames }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { formatDuration } = useFormatter();
  const { formatField } = useFieldFormat(recording.sport);
  const fields = [
    { caption: t('fields.time'), value: formatDuration(recording.totals.durationS) },
    ...fieldNames.map(name => formatField(name, recording, sensorValues)),
  ];
  const width = (useSafeAreaFrame().width - 2 * spacing.lg) / fields.length - spacing.sm;
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CAPTION_FONT_SCALE);
  const captionWidth =
    getMaxLength(fields.map(formatCaption)) * CAPTION_CHARACTER_WIDTH * fontScale;
  const characterCount = getMaxLength(fields.map(({ value }) => value));
  return (
    <View style={styles.row}>
      {fields.map((field, index) => (
        <LargeValue
          key={field.caption}
          {...field}
          captionVariant="caption"
          variants={VALUE_VARIANTS}
          width={width}
          characterCount={characterCount}
          isAbbreviated={captionWidth > width}
          style={[styles.cell, index > 0 && styles.laterCell]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  cell: { flex: 1, justifyContent: 'space-between' },
  laterCell: { borderLeftWidth: 1, borderLeftColor: colors.border },
}));
