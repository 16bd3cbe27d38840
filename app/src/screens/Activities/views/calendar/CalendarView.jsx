import { shiftMonth, toMonth } from '@lapwing/shared/list/calendar.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../../components/content/Card.jsx';
import { Icon } from '../../../../components/content/Icon.jsx';
import { Text } from '../../../../components/content/Text.jsx';
import { IconButton } from '../../../../components/controls/IconButton.jsx';
import { Touchable } from '../../../../components/controls/Touchable.jsx';
import { useIsNarrow } from '../../../../components/layout/useIsNarrow.js';
import { useOverlay } from '../../../../components/overlay/useOverlay.js';
import { Notice } from '../../../../components/status/Notice.jsx';
import { QueryView } from '../../../../components/status/QueryView.jsx';
import { useGetCalendarQuery } from '../../../../data/list/listApi.js';
import { useListView } from '../../../../data/list/listView.js';
import { useFormatter } from '../../../../i18n/useFormatter.js';
import { spacing } from '../../../../theme/tokens.js';
import { useActivityCountText } from '../useActivityCountText.js';
import { usePeriodState } from '../usePeriodState.js';
import { ViewScroll } from '../ViewScroll.jsx';
import { DayActivities } from './DayActivities.jsx';
import { MonthSheet } from './MonthSheet.jsx';
import { useHasWeekColumn, WeekRows } from './WeekRows.jsx';

function MonthBar({ calendar: { month, totals, today }, months, onChange }) {
  const { t } = useTranslation('views');
  const { formatDate, formatQuantity } = useFormatter();
  const getCountText = useActivityCountText();
  const sheet = useOverlay();
  const isThisYear = month.slice(0, 4) === today.slice(0, 4);
  const monthText = formatDate(month, { style: isThisYear ? 'longMonth' : 'monthYear' });
  const label = t('calendar.choose', { month: formatDate(month, { style: 'longMonthYear' }) });
  const separator = useIsNarrow() ? '\n' : ' · ';
  const timeText = formatQuantity('hours', totals.durationS);
  const lastMonth = [toMonth(today), months.at(-1)?.month ?? '', month].sort().at(-1);
  return (
    <View style={styles.bar}>
      <Touchable aria-label={label} onPress={sheet.open} style={styles.month}>
        <Text variant="subtitle" maxFontSizeMultiplier={1.3}>
          {monthText}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1} style={styles.fill}>
        {totals.count > 0 && [getCountText(totals.count), timeText].join(separator)}
      </Text>
      <IconButton
        isRepeatable
        icon="chevron-left"
        variant="plain"
        label={t('calendar.previous')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <IconButton
        isRepeatable
        icon="chevron-right"
        variant="plain"
        label={t('calendar.next')}
        isDisabled={month === lastMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
      {sheet.isVisible && (
        <MonthSheet
          {...{ month, months, lastMonth, today }}
          onSelect={onChange}
          onClose={sheet.close}
        />
      )}
    </View>
  );
}

/** The chosen day if the grid has it, else today, else the month's last day with an activity. */
function findSelectedDay({ month, weeks, today }, chosenDate) {
  const days = weeks.flatMap(week => week.days);
  const ownDays = days.filter(({ date }) => toMonth(date) === month);
  return (
    days.find(({ date }) => date === chosenDate) ??
    ownDays.find(({ date }) => date === today) ??
    ownDays.findLast(({ rows }) => rows.length > 0) ??
    ownDays[0]
  );
}

export function CalendarView({ summary }) {
  const { t } = useTranslation('list');
  const { filter, clearFilter } = useListView();
  const [month, setMonth] = usePeriodState(filter);
  const [chosenDate, setChosenDate] = useState(null);
  const query = useGetCalendarQuery({ filter, month });
  const hasWeekColumn = useHasWeekColumn();

  function changeMonth(nextMonth) {
    setMonth(nextMonth);
    setChosenDate(null);
  }

  function renderCalendar(calendar, isWide) {
    const day = findSelectedDay(calendar, chosenDate);
    return (
      <View style={isWide && styles.columns}>
        <Card style={[styles.card, isWide && styles.fill, !hasWeekColumn && styles.fullWidth]}>
          <MonthBar calendar={calendar} months={summary.months} onChange={changeMonth} />
          <WeekRows
            calendar={calendar}
            isWide={isWide}
            selectedDate={day.date}
            onSelect={setChosenDate}
          />
        </Card>
        <View style={isWide && styles.side}>
          <DayActivities key={day.date} day={day} today={calendar.today} />
        </View>
      </View>
    );
  }

  return (
    <ViewScroll>
      {({ isWide }) => (
        <>
          {summary.totals.count === 0 && (
            <Notice
              message={t('noMatches.message')}
              actionLabel={t('noMatches.clear')}
              onActionPress={clearFilter}
            />
          )}
          <QueryView query={query}>{calendar => renderCalendar(calendar, isWide)}</QueryView>
        </>
      )}
    </ViewScroll>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  side: { width: 320 },
  fill: { flex: 1 },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  // Seven touch targets need nearly all of a small phone's width.
  fullWidth: { marginHorizontal: -spacing.md },
  bar: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg },
  month: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
});
