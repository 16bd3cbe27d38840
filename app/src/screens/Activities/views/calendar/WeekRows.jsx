import { toMonth } from '@lapwing/shared/list/calendar.js';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../../../components/content/Text.jsx';
import { useOnlySport } from '../../../../data/list/listView.js';
import { useFormatter } from '../../../../i18n/useFormatter.js';
import { createStyles } from '../../../../theme/createStyles.js';
import { DayCell, MAX_GRID_FONT_SCALE } from './DayCell.jsx';

// Seven touch targets, the week's column and the margins.
const MIN_WIDTH_WITH_WEEK_COLUMN = 390;

/** Without the column, each week's totals are a line below it. */
export const useHasWeekColumn = () => useWindowDimensions().width >= MIN_WIDTH_WITH_WEEK_COLUMN;

function GridText(textProps) {
  const styles = useStyles();
  return (
    <Text
      variant="caption"
      align="center"
      color="textSecondary"
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={styles.smallText}
      {...textProps}
    />
  );
}

function WeekTotals({ totals: { count, distanceM, durationS }, style }) {
  const { t } = useTranslation('views');
  const { formatQuantity } = useFormatter();
  const sport = useOnlySport();
  if (count === 0) return <View style={style} />;
  const timeText = formatQuantity('hours', durationS);
  const distanceText = distanceM > 0 ? formatQuantity('distance', distanceM, { sport }) : '';
  const label = t('calendar.weekTotal', { totals: `${timeText} ${distanceText}`.trim() });
  return (
    <View accessible role="img" aria-label={label} style={style}>
      <GridText weight="bold" color="text" style={null}>
        {timeText}
      </GridText>
      <GridText>{distanceText}</GridText>
    </View>
  );
}

export function WeekRows({ calendar: { month, weeks, today }, isWide, selectedDate, onSelect }) {
  const { t } = useTranslation('views');
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const hasWeekColumn = useHasWeekColumn();
  const columnStyle = [styles.weekColumn, isWide && styles.wideWeekColumn];
  const weekdayTexts = weeks[0].days.map(({ date }) => formatDate(date, { style: 'weekday' }));
  return (
    <>
      <View aria-hidden testID="weekdays" style={styles.row}>
        {weekdayTexts.map(text => (
          <GridText
            key={text}
            weight="semiBold"
            align={isWide ? 'left' : 'center'}
            style={[styles.weekday, isWide && styles.wideWeekday]}
          >
            {isWide ? text : text[0]}
          </GridText>
        ))}
        {hasWeekColumn && (
          <View style={columnStyle}>
            <GridText weight="semiBold">{t('calendar.week')}</GridText>
          </View>
        )}
      </View>
      {weeks.map(({ days, totals }) => (
        <View key={days[0].date} style={[styles.week, hasWeekColumn && styles.row]}>
          <View style={[styles.row, hasWeekColumn && styles.fill]}>
            {days.map(day => (
              <DayCell
                key={day.date}
                day={day}
                isWide={isWide}
                isToday={day.date === today}
                isMuted={toMonth(day.date) !== month || day.date > today}
                isSelected={day.date === selectedDate}
                onSelect={onSelect}
              />
            ))}
          </View>
          <WeekTotals totals={totals} style={hasWeekColumn ? columnStyle : styles.weekLine} />
        </View>
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { flexDirection: 'row' },
  fill: { flex: 1 },
  smallText: { fontSize: 11 },
  weekday: { flex: 1, paddingVertical: spacing.xxs },
  wideWeekday: { paddingLeft: 10 },
  week: { borderTopWidth: 1, borderTopColor: colors.border },
  weekColumn: { width: 48, justifyContent: 'center', backgroundColor: colors.surfaceVariant },
  wideWeekColumn: { width: 72 },
  weekLine: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surfaceVariant,
  },
}));
