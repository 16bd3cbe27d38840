import { toDate } from '@lapwing/shared/analysis/dateSeries.js';
import { roundFitnessState } from '@lapwing/shared/analysis/fitness.js';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SeriesChart } from '../../components/chart/SeriesChart.jsx';
import { findNearestIndex } from '../../components/chart/seriesGeometry.js';
import { Card } from '../../components/content/Card.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { Metric, MetricRow } from '../../components/content/Metric.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { useIsNarrow } from '../../components/layout/useIsNarrow.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { spacing } from '../../theme/tokens.js';
import { buildFitnessChart, FITNESS_FIELDS } from './buildFitnessChart.js';

/** Fitness, fatigue and form on the day at the chart's cursor, which starts on today. */
export function FitnessCard({ history, forecast }) {
  const { t } = useTranslation('analysis');
  const formatter = useFormatter();
  const { colors } = useTheme();
  const valueVariant = useIsNarrow() ? 'headline' : 'display';
  const { states, days, todayIndex, chartProps } = useMemo(
    () => buildFitnessChart({ history, forecast }, { t, colors, formatter }),
    [history, forecast, t, colors, formatter],
  );
  const [cursorDay, setCursorDay] = useState(null);
  const cursorIndex = cursorDay === null ? todayIndex : findNearestIndex(days, cursorDay);

  const isToday = cursorIndex === todayIndex;
  const date = formatter.formatDate(toDate(days[cursorIndex]));
  const dateText = cursorIndex > todayIndex ? t('performance.forecastDate', { date }) : date;
  const metrics = FITNESS_FIELDS.map(({ name, dayCount, isSigned }, fieldIndex) => ({
    caption: t(`performance.${name}`),
    value: formatter.formatNumber(roundFitnessState(states[cursorIndex])[name], { isSigned }),
    dotColor: colors.series[fieldIndex],
    definition: dayCount ? t('performance.average', { dayCount }) : t('performance.difference'),
  }));
  const metricTexts = metrics.map(({ caption, value }) => `${caption} ${value}`);
  return (
    <Card style={styles.card}>
      <SectionLabel
        title={isToday ? t('performance.today') : dateText}
        actionLabel={isToday ? null : t('performance.backToToday')}
        onActionPress={() => setCursorDay(null)}
      />
      <MetricRow>
        {metrics.map(({ definition, ...metric }) => (
          <View key={metric.caption}>
            <Metric {...metric} isTabular variant={valueVariant} />
            <Footnote message={definition} />
          </View>
        ))}
      </MetricRow>
      <SeriesChart
        {...chartProps}
        label={t('performance.chart')}
        height={230}
        cursorX={days[cursorIndex]}
        valueText={[dateText, ...metricTexts].join(', ')}
        onCursorChange={setCursorDay}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.sm } });
