import { range } from 'es-toolkit/math';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/content/Text.jsx';
import { Slider } from '../../../components/controls/Slider.jsx';
import { SpreadRow } from '../../../components/layout/SpreadRow.jsx';
import { MISSING_VALUE } from '../../../i18n/numberFormat.js';

/** The form's rating of perceived effort. The slider's start leaves it unrated. */
export function EffortSlider({ control }) {
  const { t } = useTranslation('list');
  const { value: rpe, onChange } = useController({ control, name: 'rpe' }).field;
  const effortNames = t('edit.effortNames', { returnObjects: true });
  const valueText = rpe ? `${rpe} · ${effortNames[rpe - 1]}` : t('record:finishSheet.unrated');
  return (
    <View>
      <SpreadRow>
        <Text variant="label" color="textSecondary">
          {t('edit.effort')}
        </Text>
        <Text weight="bold" color={rpe ? 'text' : 'textSecondary'}>
          {valueText}
        </Text>
      </SpreadRow>
      <Slider
        label={t('edit.effort')}
        aria-valuetext={valueText}
        tapToSeek
        value={rpe ?? 0}
        max={effortNames.length}
        onChange={value => onChange(value || null)}
      />
      <View aria-hidden style={styles.row}>
        {range(effortNames.length + 1).map(value => (
          <Text
            key={value}
            variant="small"
            align="center"
            allowFontScaling={false}
            weight={value === rpe ? 'bold' : 'medium'}
            color={value === rpe ? 'accentText' : 'textSecondary'}
            style={styles.tick}
          >
            {value || MISSING_VALUE}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  tick: { width: 20 },
});
