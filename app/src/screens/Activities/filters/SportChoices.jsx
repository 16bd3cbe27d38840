import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SportIcon, SUB_SPORT_ICONS } from '../../../components/activity/SportIcon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { ChipRow } from '../../../components/controls/Chip.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useListView } from '../../../data/list/listView.js';
import { createStyles } from '../../../theme/createStyles.js';
import { ChoiceChips } from './ChoiceChips.jsx';
import { listSubSports } from './filterChoices.js';
import { OperatorControl } from './OperatorControl.jsx';
import { useFilterChoices } from './useFilterChoices.js';

const MIN_TILE_WIDTH = 76;

/** A tile for each sport and, below them, the sub-sports of those that are chosen. As a `page` it has no label. */
export function SportChoices({ page }) {
  const { t } = useTranslation('list');
  const styles = useStyles();
  const widthStyle = { minWidth: MIN_TILE_WIDTH * useWindowDimensions().fontScale };
  const [isExcluding, setIsExcluding] = useState(false);
  const listChoices = useFilterChoices(isExcluding);
  const subSports = listSubSports(useListView().filter.sports);
  const sportChoices = listChoices('sports', SPORTS);
  const subSportChoices = listChoices('subSports', subSports).map(choice => ({
    ...choice,
    icon: SUB_SPORT_ICONS[choice.value],
  }));
  return (
    <View>
      <View style={styles.heading}>
        {!page && <SectionLabel title={t('filters.pages.sport')} style={styles.label} />}
        <View style={page ? styles.label : styles.operator}>
          <OperatorControl isExcluding={isExcluding} onChange={setIsExcluding} />
        </View>
      </View>
      <View style={styles.grid}>
        {sportChoices.map(({ value, label, countText, isSelected, toggleChoice }) => (
          <Touchable
            key={value}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={`${label} ${countText}`}
            onPress={toggleChoice}
            style={[styles.tile, widthStyle, isSelected && styles.selected]}
          >
            <View style={styles.tileTop}>
              <SportIcon sport={value} />
              <Text variant="caption" color={isSelected ? 'accentText' : 'textSecondary'}>
                {countText}
              </Text>
            </View>
            <Text variant="small" weight="bold" color={isSelected ? 'accentText' : 'text'}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      {subSports.length > 0 && (
        <ChipRow style={styles.subSports}>
          <ChoiceChips choices={subSportChoices} />
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', marginTop: -spacing.sm },
  label: { flex: 1, marginTop: 0, marginBottom: 0 },
  operator: { minWidth: 130 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexBasis: '22%',
    flexGrow: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentContainer },
  tileTop: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  subSports: { marginTop: spacing.xxs },
}));
