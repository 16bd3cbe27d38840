import { listSeriesDays } from '@lapwing/shared/analysis/dateSeries.js';
import { FATIGUE_DAY_COUNT, FITNESS_DAY_COUNT } from '@lapwing/shared/analysis/fitness.js';
import { buildDayAxis } from '../../components/chart/axisTicks.js';

/** The fields of a fitness state, in the order of the theme's series colours. */
export const FITNESS_FIELDS = [
  { name: 'fitness', dayCount: FITNESS_DAY_COUNT, lineWidth: 2.5 },
  { name: 'fatigue', dayCount: FATIGUE_DAY_COUNT, lineWidth: 1.25 },
  { name: 'form', isSigned: true, lineWidth: 1.25 },
];

const PEAK_MARKER_SIZE_PX = 10;
// In a longer range the forecast is too narrow for the peak's label.
const MAX_LABELLED_DAY_COUNT = 150;
const MIN_Y_SPAN = 10;

/** The `states` and `days` of `history` followed by `forecast`, and the `chartProps` that draw them. */
export function buildFitnessChart({ history, forecast }, { t, colors, formatter }) {
  const states = [...history.values, ...forecast.states];
  const days = listSeriesDays({ ...history, values: states });
  const todayIndex = history.values.length - 1;
  const today = days[todayIndex];

  const lines = FITNESS_FIELDS.flatMap(({ name, lineWidth }, fieldIndex) => {
    const sliceLine = (startIndex, endIndex) => ({
      color: colors.series[fieldIndex],
      x: days.slice(startIndex, endIndex),
      y: states.slice(startIndex, endIndex).map(state => state[name]),
    });
    return [
      { key: name, lineWidth, ...sliceLine(0, todayIndex + 1) },
      { key: `${name}Forecast`, isDashed: true, ...sliceLine(todayIndex) },
    ];
  });
  const peakMarker = forecast.peak && {
    key: 'peak',
    color: colors.successText,
    x: [today + forecast.peak.dayOffset],
    y: [forecast.peak.form],
    lineWidth: PEAK_MARKER_SIZE_PX,
    pointLabel: days.length <= MAX_LABELLED_DAY_COUNT && t('performance.peakMarker'),
  };
  const dayAxis = buildDayAxis([days[0], days.at(-1)], formatter.formatDate, today);
  const formatDayTick = day => (day === today ? t('performance.today') : dayAxis.formatTick(day));
  const formatTick = value => formatter.formatNumber(value);
  const chartProps = {
    // Fitness is drawn above the other lines.
    series: [...lines.reverse(), peakMarker].filter(Boolean),
    xAxis: { ...dayAxis, formatTick: formatDayTick },
    yAxes: [{ side: 'left', includesZero: true, minSpan: MIN_Y_SPAN, formatTick }],
    shadedRange: { startX: today, endX: days.at(-1), label: t('performance.forecast') },
  };
  return { states, days, todayIndex, chartProps };
}
