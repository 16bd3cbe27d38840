import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { SeriesChart } from '../../../components/chart/SeriesChart.jsx';
import { useTheme } from '../../../theme/ThemeProvider.jsx';

const Y_AXES = [{ includesZero: true }];

/** Speed over time, filled inside `range`. */
export function TrimSpeedChart({ series: { t: x, speedMps }, range, maxTimeS }) {
  const { t } = useTranslation('record');
  const { colors } = useTheme();
  const xAxis = useMemo(() => ({ domain: [0, maxTimeS], ticks: [] }), [maxTimeS]);
  const lines = useMemo(() => {
    const isKept = index => x[index] >= range.startS && x[index] <= range.endS;
    const keptSpeeds = speedMps.map((speed, index) => (isKept(index) ? speed : null));
    return [
      { key: 'all', color: colors.outline, x, y: speedMps, lineWidth: 1 },
      { key: 'kept', color: colors.metrics.speed, x, y: keptSpeeds, isFilled: true },
    ];
  }, [x, speedMps, range, colors]);
  return (
    <SeriesChart label={t('trim.chart')} height={96} series={lines} xAxis={xAxis} yAxes={Y_AXES} />
  );
}
