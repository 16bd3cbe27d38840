import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/content/Text.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { Slider } from '../../../components/controls/Slider.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';

const STEP_S = 5;

/** Sets the `edge` ('start' or 'end') of the range to keep. The buttons make fine adjustments. */
export function TrimHandle({ edge, timeS, maxTimeS, onChange }) {
  const { t } = useTranslation('record');
  const { formatDuration } = useFormatter();
  return (
    <View>
      <View style={styles.row}>
        <Text weight="semiBold" style={styles.label}>
          {t(`trim.${edge}.label`)}
        </Text>
        <IconButton
          isRepeatable
          variant="tonal"
          icon="minus"
          label={t(`trim.${edge}.earlier`)}
          onPress={() => onChange(timeS - STEP_S)}
        />
        <Text variant="subtitle" align="center" isTabular style={styles.time}>
          {formatDuration(timeS)}
        </Text>
        <IconButton
          isRepeatable
          variant="tonal"
          icon="plus"
          label={t(`trim.${edge}.later`)}
          onPress={() => onChange(timeS + STEP_S)}
        />
      </View>
      <Slider label={t(`trim.${edge}.label`)} value={timeS} max={maxTimeS} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  time: { minWidth: 70 },
});
