import { SPORTS } from '@lapwing/shared/constants/sports.js';
import { clampDate } from '@lapwing/shared/list/periods.js';
import { clamp } from 'es-toolkit/math';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SeriesChart } from '../../../../components/chart/SeriesChart.jsx';
import { Card } from '../../../../components/content/Card.jsx';
import { Text } from '../../../../components/content/Text.jsx';
import { Button } from '../../../../components/controls/Button.jsx';
import { IconButton } from '../../../../components/controls/IconButton.jsx';
import { TextButton } from '../../../../components/controls/TextButton.jsx';
import { useGetListPageQuery } from '../../../../data/list/listApi.js';
import { useListView, useOnlySport } from '../../../../data/list/listView.js';
import { useFormatter } from '../../../../i18n/useFormatter.js';
import { applyOpacity } from '../../../../theme/colors.js';
import { useTheme } from '../../../../theme/ThemeProvider.jsx';
import { spacing } from '../../../../theme/tokens.js';
import { ActivityRowsSheet, useRowLimit } from '../ActivityRows.jsx';
import { useActivityCountText } from '../useActivityCountText.js';
import { ChartHeading } from './ChartHeading.jsx';
import { useTotalsFormat } from './useTotalsFormat.js';

const UNSELECTED_OPACITY = 0.45;
const WEEK_TICKS = [1, 4, 7, 10];

/** For each sport, stacked on the ones before it: its pale bars, and its part of the selected one. */
function buildSeries({ bars, selectedIndex }, getValue, sportColors) {
  const x = bars.map((_, index) => index);
  let y = x.map(() => 0);
  return SPORTS.flatMap(sport => {
    const groups = bars.map(({ sports }) => sports.find(group => group.sport === sport));
    if (!groups.some(Boolean)) return [];
    const baseY = y;
    y = groups.map((group, index) => baseY[index] + (group ? getValue(group) : 0));
    const series = { x, baseY, barInterval: 1, barRadiusPx: 4, hasCursor: false };
    const selectedY = y.map((value, index) => (index === selectedIndex ? value : null));
    return [
      { ...series, key: sport, color: applyOpacity(sportColors[sport], UNSELECTED_OPACITY), y },
      { ...series, key: `${sport}-selected`, color: sportColors[sport], y: selectedY },
    ];
  });
}

function buildXAxis({ bars, unit }, formatDate) {
  const formatLabel = {
    week: date => formatDate(date, { style: 'dayMonth' }),
    month: date => formatDate(date, { style: 'month' })[0],
    year: date => `’${date.slice(2, 4)}`,
  }[unit];
  return {
    domain: [-0.5, bars.length - 0.5],
    ticks: unit === 'week' ? WEEK_TICKS : [...bars.keys()],
    formatTick: index => formatLabel(bars[index].fromDate),
  };
}

function BarSheet({ bar, filterRange, ...sheetProps }) {
  const { t } = useTranslation('views');
  const { filter, setView } = useListView();
  const [limit, raiseLimit] = useRowLimit();
  const [fromDate, toDate] = [bar.fromDate, bar.toDate].map(date => clampDate(date, filterRange));
  const barFilter = { ...filter, period: 'custom', fromDate, toDate };
  const showInList = () => setView({ filter: barFilter, viewType: 'list' });
  return (
    <ActivityRowsSheet
      {...sheetProps}
      query={useGetListPageQuery({ filter: barFilter, limit })}
      onMorePress={raiseLimit}
      footer={<Button variant="tonal" label={t('showInList')} onPress={showInList} />}
    />
  );
}

/** A page of bars. Dragging selects one, and a tap also lists its activities. */
export function BarsCard({ totals, field, today, height, onSelect, style }) {
  const { t } = useTranslation('views');
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const sport = useOnlySport();
  const { formatRange, formatTotals, getValue, yAxes } = useTotalsFormat(field, today, sport);
  const getCountText = useActivityCountText();
  const [openedBar, setOpenedBar] = useState(null);
  const { unit, bars, selectedIndex, earlierDate, laterDate, filterRange } = totals;
  const selectedBar = bars[selectedIndex];
  const chartProps = useMemo(
    () => ({
      series: buildSeries(totals, getValue, colors.sports),
      xAxis: buildXAxis(totals, formatDate),
    }),
    [totals, getValue, colors, formatDate],
  );

  function describeBar(bar) {
    const weekKey = clampDate(today, bar) === today ? 'thisWeek' : 'inWeek';
    const texts = { value: formatTotals(bar.totals), period: formatRange(bar) };
    return t(`totals.${unit === 'week' ? weekKey : 'inPeriod'}`, texts);
  }

  function selectBar(x) {
    const bar = bars[clamp(Math.round(x), 0, bars.length - 1)];
    if (bar !== selectedBar) onSelect(bar.fromDate);
    return bar;
  }

  function openBar(x) {
    const bar = selectBar(x);
    if (bar.totals.count > 0) setOpenedBar(bar);
  }

  const getPageProps = date => ({
    isRepeatable: true,
    variant: 'plain',
    isDisabled: !date,
    onPress: () => onSelect(date),
  });
  const [min, max] = [bars[0].fromDate, bars.at(-1).toDate].map(date =>
    unit === 'year' ? date.slice(0, 4) : formatDate(date, { style: 'monthYear' }),
  );
  return (
    <Card style={style}>
      <ChartHeading title={describeBar(selectedBar)}>
        {selectedBar.totals.count > 0 && (
          <TextButton
            label={getCountText(selectedBar.totals.count)}
            onPress={() => setOpenedBar(selectedBar)}
          />
        )}
      </ChartHeading>
      <SeriesChart
        {...chartProps}
        label={t('totals.chart', {
          field: t(`totals.fields.${field}`),
          unit: t(`totals.units.${unit}`).toLowerCase(),
        })}
        yAxes={yAxes}
        height={height}
        cursorX={selectedIndex}
        valueText={describeBar(selectedBar)}
        onCursorChange={selectBar}
        onPress={openBar}
      />
      {Boolean(earlierDate ?? laterDate) && (
        <View style={styles.pager}>
          <IconButton
            {...getPageProps(earlierDate)}
            icon="chevron-left"
            label={t('totals.earlier')}
          />
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.period}
          >
            {t('list:range.between', { min, max })}
          </Text>
          <IconButton {...getPageProps(laterDate)} icon="chevron-right" label={t('totals.later')} />
        </View>
      )}
      {openedBar && (
        <BarSheet
          bar={openedBar}
          filterRange={filterRange}
          label={getCountText(openedBar.totals.count)}
          title={describeBar(openedBar)}
          onClose={() => setOpenedBar(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.md,
    marginVertical: -spacing.xs,
  },
  period: { flex: 1 },
});
