import { RANGE_FIELDS } from '@lapwing/shared/list/listQuery.js';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '../../../components/content/Text.jsx';
import { IconButton } from '../../../components/controls/IconButton.jsx';
import { SegmentedControl } from '../../../components/controls/SegmentedControl.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useListView } from '../../../data/list/listView.js';
import { createStyles } from '../../../theme/createStyles.js';
import { useTheme } from '../../../theme/ThemeProvider.jsx';
import { spacing, TOUCH_TARGET_SIZE } from '../../../theme/tokens.js';
import { ChoiceChips } from './ChoiceChips.jsx';
import { CHOICE_PAGE_FIELDS } from './ChoicePage.jsx';
import { getPeriodChanges } from './filterChoices.js';
import { RangeFilter } from './RangeFilter.jsx';
import { SavedViews } from './SavedViews.jsx';
import { SportChoices } from './SportChoices.jsx';
import { useFilterChoices } from './useFilterChoices.js';
import { useFilterTexts } from './useFilterTexts.js';

const QUICK_PERIODS = ['last30Days', 'thisYear', 'last2Years', 'allTime'];
const SUGGESTED_CHOICE_COUNT = 6;
const FADE_SIZE = { width: spacing.xxxl, height: TOUCH_TARGET_SIZE };

/** Fades out the end of the preceding chips, where a cut-off count would read as a smaller one. */
function EndFade() {
  const styles = useStyles();
  const { surface } = useTheme().colors;
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.fade}>
      <Svg {...FADE_SIZE}>
        <Defs>
          <LinearGradient id={gradientId}>
            <Stop offset={0} stopColor={surface} stopOpacity={0} />
            <Stop offset={1} stopColor={surface} />
          </LinearGradient>
        </Defs>
        <Rect {...FADE_SIZE} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** The most frequent and the chosen of `choices` in one line; `onMorePress` opens the others. */
function ChoiceRow({ name, choices, onMorePress }) {
  const { t } = useTranslation('list');
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text variant="label" color="textSecondary" style={styles.lineLabel}>
        {t(`filters.pages.${name}`)}
      </Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <ChoiceChips
          choices={choices.filter(
            ({ isSelected }, index) => isSelected || !onMorePress || index < SUGGESTED_CHOICE_COUNT,
          )}
        />
        {choices.length === 0 && (
          <Text variant="small" color="textSecondary">
            {t('filters.none')}
          </Text>
        )}
      </ScrollView>
      <EndFade />
      {onMorePress && (
        <IconButton
          icon="chevron-right"
          variant="plain"
          color="outline"
          label={t(`filters.open.${name}`)}
          onPress={onMorePress}
        />
      )}
    </View>
  );
}

export function AllFiltersPage({ onOpenPage, onClose }) {
  const { t } = useTranslation('list');
  const { filter, changeFilter } = useListView();
  const styles = useStyles();
  const { getPeriodText } = useFilterTexts(filter);
  const listChoices = useFilterChoices();
  return (
    <>
      <SavedViews onClose={onClose} />
      <SportChoices />
      <View>
        <SectionLabel
          title={t('filters.pages.period')}
          actionLabel={
            QUICK_PERIODS.includes(filter.period) ? t('filters.chooseDates') : getPeriodText()
          }
          onActionPress={() => onOpenPage('period')}
          style={styles.periodLabel}
        />
        <SegmentedControl
          label={t('filters.pages.period')}
          options={QUICK_PERIODS.map(value => ({ value, label: t(`periods.${value}`) }))}
          value={filter.period}
          onChange={period => changeFilter(getPeriodChanges(period))}
        />
        {Object.entries(CHOICE_PAGE_FIELDS).map(([page, fields]) => (
          <ChoiceRow
            key={page}
            name={page}
            choices={fields.flatMap(field => listChoices(field))}
            onMorePress={() => onOpenPage(page)}
          />
        ))}
        <ChoiceRow name="isIndoor" choices={listChoices('isIndoor', [false, true])} />
        <ChoiceRow name="isRace" choices={listChoices('isRace', [true, false])} />
        <ChoiceRow name="weekdays" choices={listChoices('weekdays')} />
        <ChoiceRow name="sources" choices={listChoices('sources')} />
      </View>
      <View>
        <SectionLabel title={t('filters.ranges')} />
        {RANGE_FIELDS.map(field => (
          <RangeFilter key={field} field={field} />
        ))}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  periodLabel: { marginBottom: -spacing.xxs },
  line: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  lineLabel: { minWidth: 86, paddingRight: spacing.sm },
  chips: { gap: spacing.xs, paddingRight: FADE_SIZE.width },
  fade: { marginLeft: -FADE_SIZE.width, pointerEvents: 'none' },
}));
