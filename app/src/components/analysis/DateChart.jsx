import { toDate } from '@lapwing/shared/analysis/dateSeries.js';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/useFormatter.js';
import { buildDayAxis } from '../chart/axisTicks.js';
import { SeriesChart } from '../chart/SeriesChart.jsx';
import { Metric } from '../content/Metric.jsx';

/**
 * A SeriesChart of daily lines or weekly bars below the date at `cursorX` and its `valueText`, which
 * is null in a gap. `children` are actions beside them.
 */
export function DateChart({ series, cursorX, valueText, children, ...chartProps }) {
  const { t } = useTranslation('analysis');
  const { formatDate } = useFormatter();
  const [{ x, barInterval }] = series;
  const xAxis = useMemo(() => {
    const margin = (barInterval ?? 1) / 2;
    return buildDayAxis([x[0] - margin, x.at(-1) + margin], formatDate, x[0]);
  }, [x, barInterval, formatDate]);

  const date = toDate(cursorX);
  const dateText = barInterval
    ? t('week', {
        start: formatDate(date, { style: 'dayMonth' }),
        end: formatDate(toDate(cursorX + barInterval - 1)),
      })
    : formatDate(date, { style: 'weekdayDate' });
  const value = valueText ?? t('noData');
  return (
    <>
      <View style={styles.heading}>
        <Metric isTabular caption={dateText} value={value} style={styles.value} />
        {children}
      </View>
      <SeriesChart
        {...chartProps}
        series={series}
        xAxis={xAxis}
        height={140}
        cursorX={cursorX}
        valueText={`${dateText}, ${value}`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
});
