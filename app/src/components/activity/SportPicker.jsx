import { SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import { Chip, ChipRow } from '../controls/Chip.jsx';
import { OptionTileGroup } from '../controls/OptionTile.jsx';
import { useSportOptions } from './SportIcon.jsx';

/** Calls `onChange({sport, subSport})`. Pressing the chosen sub-sport again removes it. */
export function SportPicker({ sport, subSport, onChange }) {
  const { t } = useTranslation('list');
  return (
    <View style={styles.container}>
      <OptionTileGroup
        label={t('fields.sport')}
        options={useSportOptions()}
        columnCount={4}
        value={sport}
        onChange={nextSport =>
          nextSport === sport || onChange({ sport: nextSport, subSport: null })
        }
      />
      <ChipRow>
        {SUB_SPORTS_BY_SPORT[sport]?.map(name => (
          <Chip
            key={name}
            role="checkbox"
            label={t(`subSports.${name}`)}
            isSelected={name === subSport}
            onPress={() => onChange({ sport, subSport: name === subSport ? null : name })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
