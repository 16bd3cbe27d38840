import { FORECAST_DAY_COUNT, listLoadPresets } from '@lapwing/shared/analysis/fitness.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Card } from '../../components/content/Card.jsx';
import { ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Chip, ChipRow } from '../../components/controls/Chip.jsx';
import { Slider } from '../../components/controls/Slider.jsx';
import { setPlannedLoad } from '../../data/analysis/analysisSlice.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';
import { spacing } from '../../theme/tokens.js';

export function PlannedLoadCard({ load, maxLoad, fitness }) {
  const { t } = useTranslation('analysis');
  const dispatch = useDispatch();
  const { canEdit } = useEntitlement();
  const changeLoad = value => dispatch(setPlannedLoad(value));
  return (
    <Card style={styles.card}>
      <ListRow
        title={t('performance.plannedLoad')}
        caption={canEdit && t('performance.plannedLoadHint', { dayCount: FORECAST_DAY_COUNT })}
        trailing={
          <Text variant="headline" isTabular>
            {load}
          </Text>
        }
      />
      <Slider
        label={t('performance.plannedLoad')}
        value={load}
        max={maxLoad}
        isDisabled={!canEdit}
        onChange={changeLoad}
      />
      {canEdit && (
        <ChipRow>
          {listLoadPresets(fitness).map(preset => (
            <Chip
              key={preset.name}
              label={t(`performance.presets.${preset.name}`, { load: preset.load })}
              isSelected={preset.load === load}
              onPress={() => changeLoad(preset.load)}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: spacing.xs } });
