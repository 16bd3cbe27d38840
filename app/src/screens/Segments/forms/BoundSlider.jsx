import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Metric } from '../../../components/content/Metric.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { Slider } from '../../../components/controls/Slider.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';

/** Moves `bound`, "startIndex" or "endIndex", along a route whose points lie at `distancesM`. */
export function BoundSlider({ bound, sport, index, distancesM, onChange }) {
  const { t } = useTranslation('segments', { keyPrefix: `form.${bound}` });
  const { formatQuantity, formatQuantityParts } = useFormatter();
  const distanceParts = formatQuantityParts('distance', distancesM[index], { sport });
  const lastIndex = distancesM.length - 1;
  return (
    <View style={styles.row}>
      <Metric
        variant="subtitle"
        isTabular
        caption={t('label')}
        {...distanceParts}
        style={styles.value}
      />
      <View style={styles.controls}>
        <IconButton
          isRepeatable
          icon="minus"
          variant="tonal"
          size={32}
          label={t('earlier')}
          isDisabled={index === 0}
          onPress={() => onChange(index - 1)}
        />
        <View style={styles.slider}>
          <Slider
            label={t('label')}
            aria-valuetext={formatQuantity('distance', distancesM[index], { sport })}
            value={index}
            max={lastIndex}
            onChange={onChange}
          />
        </View>
        <IconButton
          isRepeatable
          icon="plus"
          variant="tonal"
          size={32}
          label={t('later')}
          isDisabled={index === lastIndex}
          onPress={() => onChange(index + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  value: { minWidth: 76 },
  controls: { flexGrow: 1, flexBasis: 170, flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
});
