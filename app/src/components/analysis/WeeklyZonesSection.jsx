import { DAYS_PER_WEEK, SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { ZONE_COUNT } from '@lapwing/shared/constants/training.js';
import { clamp, sum } from 'es-toolkit/math';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useTheme } from '../../theme/ThemeProvider.jsx';
import { ZoneBars } from '../chart/ZoneBars.jsx';
import { Card } from '../content/Card.jsx';
import { IconButton } from '../controls/IconButton.jsx';
import { ChoiceSectionLabel } from './ChoiceSectionLabel.jsx';
import { DateChart } from './DateChart.jsx';
import { MissingDataCard } from './MissingData.jsx';
import { useDateCursor } from './useDateCursor.js';

const NO_TIMES_S = Array(ZONE_COUNT).fill(0);

/** Stacked bars, in hours, of `weekCount` weeks. A negative `startIndex` adds empty weeks. */
function buildZoneBars({ values, firstDay, startIndex, weekCount }, zoneColors) {
  const indexes = Array.from({ length: weekCount }, (_, offset) => startIndex + offset);
  const x = indexes.map(index => firstDay + index * DAYS_PER_WEEK);
  const sumLowestZones = zoneCount =>
    indexes.map(index => sum(values[index]?.slice(0, zoneCount) ?? []) / SECONDS_PER_HOUR);
  return zoneColors.map((color, zoneIndex) => ({
    key: `zone${zoneIndex + 1}`,
    color,
    x,
    baseY: sumLowestZones(zoneIndex),
    y: sumLowestZones(zoneIndex + 1),
    barInterval: DAYS_PER_WEEK,
  }));
}

function WeeklyZonesCard({ weeks, pageSize = weeks.values.length }) {
  const { t } = useTranslation('analysis');
  const { colors } = useTheme();
  const { formatNumberInput, formatShortDuration } = useFormatter();
  const { days, cursorIndex, setCursorDay } = useDateCursor(weeks);
  // Pages count back from the latest week, and the one with the cursor is shown.
  const startIndex = days.length - Math.ceil((days.length - cursorIndex) / pageSize) * pageSize;
  const endIndex = startIndex + pageSize;
  const chartProps = useMemo(() => {
    const page = { values: weeks.values, firstDay: days[0], startIndex, weekCount: pageSize };
    const series = buildZoneBars(page, colors.zones);
    const [{ x }] = series;
    const formatTick = hours => formatNumberInput(hours) + t('units.h');
    return {
      series,
      yAxes: [{ side: 'left', includesZero: true, minSpan: 1, formatTick }],
      onCursorChange: day => setCursorDay(clamp(day, x[0], x.at(-1))),
    };
  }, [weeks, days, startIndex, pageSize, colors, formatNumberInput, setCursorDay, t]);

  const timesS = weeks.values[cursorIndex];
  return (
    <Card>
      <DateChart
        {...chartProps}
        label={t('zones.title')}
        cursorX={days[cursorIndex]}
        valueText={timesS && formatShortDuration(sum(timesS))}
      >
        {days.length > pageSize && (
          <>
            <IconButton
              isRepeatable
              icon="chevron-left"
              label={t('zones.earlier')}
              size={36}
              isDisabled={startIndex <= 0}
              onPress={() => setCursorDay(days[startIndex - 1])}
            />
            <IconButton
              isRepeatable
              icon="chevron-right"
              label={t('zones.later')}
              size={36}
              isDisabled={endIndex >= days.length}
              onPress={() => setCursorDay(days[endIndex])}
            />
          </>
        )}
      </DateChart>
      <ZoneBars timesS={timesS ?? NO_TIMES_S} />
    </Card>
  );
}

/** The time in zones for each week, `pageSize` weeks at a time or all at once. */
export function WeeklyZonesSection({ weeklyZones, pageSize }) {
  const { t } = useTranslation('analysis');
  const [chosenMetric, setChosenMetric] = useState(null);
  const weeks = weeklyZones.find(({ metric }) => metric === chosenMetric) ?? weeklyZones[0];
  return (
    <>
      <ChoiceSectionLabel
        title={t('zones.title')}
        label={t('zones.metric')}
        options={weeklyZones.map(({ metric }) => ({
          value: metric,
          label: t(`zoneMetrics.${metric}`),
        }))}
        value={weeks?.metric}
        onChange={setChosenMetric}
      />
      {weeks ? (
        <WeeklyZonesCard key={weeks.startDate} weeks={weeks} pageSize={pageSize} />
      ) : (
        <MissingDataCard message={t('zones.empty')} />
      )}
    </>
  );
}
