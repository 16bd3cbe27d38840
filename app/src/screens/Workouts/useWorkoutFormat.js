import { getLengthUnit } from '@lapwing/shared/workouts/lengthUnits.js';
import { TARGET_METRICS } from '@lapwing/shared/workouts/workoutSchema.js';
import { uniq } from 'es-toolkit/array';
import { useTranslation } from 'react-i18next';
import { joinValueAndUnit } from '../../i18n/numberFormat.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { getMetricName, getZoneName } from '../../i18n/workoutText.js';

const joinRange = texts => uniq(texts).join('–');

/** Formats the lengths and targets of steps in the terms of `sport`. */
export function useWorkoutFormat(sport) {
  const { t } = useTranslation('workouts');
  const formatter = useFormatter();
  const getMetricUnit = metric => formatter.getUnit(TARGET_METRICS[metric].quantity, sport);
  const formatMetricParts = (metric, value) =>
    formatter.formatQuantityParts(TARGET_METRICS[metric].quantity, value, { sport });

  /** Returns `{value, unit}`. */
  function formatLengthParts(length) {
    if (!length) return { value: t('untilLap') };
    if (length.type === 'time') return { value: formatter.formatDuration(length.value) };
    const unit = getLengthUnit(length.value, formatter.unitSystem, sport);
    const value = formatter.formatNumberInput(unit.fromStored(length.value), unit.fractionDigits);
    return { value, unit: t(`units.${unit.name}`) };
  }

  /** Returns "4:05–4:15 /km", or "150 bpm or less" for a range with an open end. */
  function formatRange({ metric, min, max }) {
    const { isPace, label: unit } = getMetricUnit(metric);
    const bounds = (isPace ? [max, min] : [min, max]).filter(bound => bound !== null);
    const range = joinRange(bounds.map(bound => formatMetricParts(metric, bound).value));
    const value = joinValueAndUnit({ value: range, unit });
    if (bounds.length > 1) return value;
    return t(max === null ? 'target.atLeast' : 'target.atMost', { value, context: metric });
  }

  /** A percentage is given as its range, once that is known. */
  function formatTarget(target) {
    if (!target) return t('target.none');
    const { metric, zone, min, minPercent, maxPercent } = target;
    if (zone !== null) return getZoneName(target, sport);
    if (min === null) {
      return t(`target.percent.${metric}`, { range: joinRange([minPercent, maxPercent]) });
    }
    return t('target.range', { name: getMetricName(metric, sport), range: formatRange(target) });
  }

  return {
    getMetricUnit,
    formatMetricParts,
    formatLengthParts,
    formatLength: length => joinValueAndUnit(formatLengthParts(length)),
    formatRange,
    formatTarget,
  };
}
