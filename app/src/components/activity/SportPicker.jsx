import { MAX_SPORT_NAME_LENGTH } from '@lapwing/shared/constants/limits.js';
import { SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import { Chip, ChipRow } from '../controls/Chip.jsx';
import { OptionTileGroup } from '../controls/OptionTile.jsx';
import { RadioChips } from '../controls/RadioChips.jsx';
import { TextInput } from '../form/TextInput.jsx';
import { SUB_SPORT_ICONS, useSportOptions } from './SportIcon.jsx';

/** A single choice among all sports. Further props go to RadioChips. */
export function SportChips({ sport, ...chipsProps }) {
  return <RadioChips {...chipsProps} options={useSportOptions()} value={sport} />;
}

/** Edits `customSportName`, which is null while the input is empty. */
export function CustomSportInput({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <TextInput
      label={t('customSport.label')}
      placeholder={t('customSport.placeholder')}
      maxLength={MAX_SPORT_NAME_LENGTH}
      returnKeyType="done"
      value={value ?? ''}
      onChangeText={text => onChange(text || null)}
    />
  );
}

/**
 * Calls `onChange({sport, subSport, customSportName})`. Pressing the chosen sub-sport again removes
 * it.
 */
export function SportPicker({ sport, subSport, customSportName, onChange }) {
  const { t } = useTranslation('list');
  const changeChoice = fields =>
    onChange({ sport, subSport: null, customSportName: null, ...fields });
  return (
    <View style={styles.container}>
      <OptionTileGroup
        label={t('fields.sport')}
        options={useSportOptions()}
        columnCount={4}
        value={sport}
        onChange={nextSport => nextSport === sport || changeChoice({ sport: nextSport })}
      />
      <ChipRow>
        {SUB_SPORTS_BY_SPORT[sport]?.map(name => (
          <Chip
            key={name}
            role="checkbox"
            icon={SUB_SPORT_ICONS[name]}
            label={t(`subSports.${name}`)}
            isSelected={name === subSport}
            onPress={() => changeChoice({ subSport: name === subSport ? null : name })}
          />
        ))}
      </ChipRow>
      {subSport === 'custom' && (
        <CustomSportInput
          value={customSportName}
          onChange={name => changeChoice({ subSport, customSportName: name })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
