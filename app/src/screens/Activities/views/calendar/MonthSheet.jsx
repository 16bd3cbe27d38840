import { toMonth } from '@lapwing/shared/list/calendar.js';
import { range } from 'es-toolkit/math';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../../components/content/Text.jsx';
import { Chip, ChipRow } from '../../../../components/controls/Chip.jsx';
import { IconButton } from '../../../../components/controls/IconButton.jsx';
import { TextButton } from '../../../../components/controls/TextButton.jsx';
import { Touchable } from '../../../../components/controls/Touchable.jsx';
import { BottomSheet } from '../../../../components/overlay/BottomSheet.jsx';
import { padTwoDigits } from '../../../../i18n/numberFormat.js';
import { useFormatter } from '../../../../i18n/useFormatter.js';
import { createStyles } from '../../../../theme/createStyles.js';
import { useActivityCountText } from '../useActivityCountText.js';

const toYear = month => Number(month.slice(0, 4));

/** Any month up to `lastMonth`, each with its number of matches from `months`. */
export function MonthSheet({ month: currentMonth, months, lastMonth, today, onSelect, onClose }) {
  const { t } = useTranslation('views');
  const styles = useStyles();
  const { formatDate, formatNumber } = useFormatter();
  const getCountText = useActivityCountText();
  const [year, setYear] = useState(toYear(currentMonth));
  const matchedYears = [...new Set(months.map(({ month }) => toYear(month)))].reverse();

  function selectMonth(month) {
    onClose();
    onSelect(month);
  }

  function renderMonth(monthNumber) {
    const month = `${year}-${padTwoDigits(monthNumber)}`;
    const count = months.find(entry => entry.month === month)?.count;
    const [shortText, longText] = ['month', 'longMonthYear'].map(style =>
      formatDate(month, { style }),
    );
    return (
      <Touchable
        key={monthNumber}
        aria-label={`${longText}, ${getCountText(count ?? 0)}`}
        isDisabled={month > lastMonth}
        onPress={() => selectMonth(month)}
        style={[styles.tile, month === currentMonth && styles.selected]}
      >
        <Text weight="bold">{shortText}</Text>
        <Text variant="caption" color="textSecondary">
          {formatNumber(count)}
        </Text>
      </Touchable>
    );
  }

  return (
    <BottomSheet
      isVisible
      title={t('calendar.chooseTitle')}
      headerAction={
        <TextButton label={t('calendar.today')} onPress={() => selectMonth(toMonth(today))} />
      }
      onClose={onClose}
    >
      {matchedYears.length > 1 && (
        <ChipRow>
          {matchedYears.map(value => (
            <Chip
              key={value}
              role="radio"
              label={value}
              isSelected={value === year}
              onPress={() => setYear(value)}
            />
          ))}
        </ChipRow>
      )}
      <View style={styles.year}>
        <IconButton
          isRepeatable
          icon="chevron-left"
          label={t('calendar.previousYear')}
          onPress={() => setYear(year - 1)}
        />
        <Text variant="subtitle" isTabular>
          {year}
        </Text>
        <IconButton
          isRepeatable
          icon="chevron-right"
          label={t('calendar.nextYear')}
          isDisabled={year >= toYear(lastMonth)}
          onPress={() => setYear(year + 1)}
        />
      </View>
      <View style={styles.grid}>{range(1, 13).map(renderMonth)}</View>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  year: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '22%',
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
  },
  selected: { borderColor: colors.accentText, backgroundColor: colors.accentContainer },
}));
