import { SUB_SPORTS_BY_SPORT } from '@lapwing/shared/constants/sports.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SUB_SPORT_ICONS, useSportOptions } from '../../../components/activity/SportIcon.jsx';
import { CustomSportInput } from '../../../components/activity/SportPicker.jsx';
import { OptionTile } from '../../../components/controls/OptionTile.jsx';
import { OptionSheet } from '../../../components/overlay/OptionSheet.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { spacing } from '../../../theme/tokens.js';

const TILE_COUNT = 4;

/** The sports, followed by the sub-sports of Other. */
function useRecordableOptions() {
  const { t } = useTranslation();
  const sportOptions = useSportOptions();
  const [{ iconColor }] = useSportOptions(['other']);
  const subSportOptions = SUB_SPORTS_BY_SPORT.other.map(value => ({
    value,
    label: t(`subSports.${value}`),
    icon: SUB_SPORT_ICONS[value],
    iconColor,
  }));
  return [...sportOptions, ...subSportOptions];
}

const toSportFields = value =>
  SUB_SPORTS_BY_SPORT.other.includes(value)
    ? { sport: 'other', subSport: value }
    : { sport: value, subSport: null };

/** Calls `onChange` with `{sport, subSport}` or `{customSportName}`. */
export function SportTiles({ sport, subSport, customSportName, onChange }) {
  const { t } = useTranslation('record');
  const sheet = useOverlay();
  const options = useRecordableOptions();
  const selectedValue = subSport ?? sport;
  const selectedIndex = options.findIndex(({ value }) => value === selectedValue);
  const lastOption = options[Math.max(selectedIndex, TILE_COUNT - 1)];
  // A sub-sport's longer name takes the width of a further tile.
  const fixedOptions = options.slice(0, TILE_COUNT - (subSport ? 2 : 1));
  const selectOption = value => onChange(toSportFields(value));
  return (
    <>
      <View role="radiogroup" aria-label={t('sport')} style={styles.row}>
        {[...fixedOptions, lastOption].map(({ value, ...tileProps }) => (
          <OptionTile
            key={value}
            {...tileProps}
            isSelected={value === selectedValue}
            onPress={() => selectOption(value)}
            style={value === subSport ? styles.wideTile : styles.tile}
          />
        ))}
        <OptionTile
          role="button"
          icon="dots-horizontal"
          iconColor="textSecondary"
          label={t('ready.moreSports')}
          onPress={sheet.open}
          style={styles.tile}
        />
        <OptionSheet
          isVisible={sheet.isVisible}
          title={t('sport')}
          options={options}
          value={selectedValue}
          onSelect={selectOption}
          onClose={sheet.close}
        />
      </View>
      {subSport === 'custom' && (
        <CustomSportInput
          value={customSportName}
          onChange={name => onChange({ customSportName: name })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1 },
  wideTile: { flex: 3 },
});
