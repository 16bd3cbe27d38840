import { getUnit } from '@lapwing/shared/calc/units.js';
import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { createDateFormat } from './dateFormat.js';
import { formatDuration, splitDuration } from './durationFormat.js';
import { i18n } from './i18n.js';
import {
  createNumberFormat,
  joinValueAndUnit,
  MISSING_VALUE,
  padTwoDigits,
} from './numberFormat.js';

// A slower pace means standing still, and would not fit its column.
const MAX_PACE_S = 100 * SECONDS_PER_MINUTE;

const THREE_DIGIT_QUANTITIES = ['distance', 'hours'];

function getDefaultFractionDigits(quantity, unit, value) {
  if (!THREE_DIGIT_QUANTITIES.includes(quantity) || unit.fractionDigits === 0)
    return unit.fractionDigits;
  if (Math.abs(value) >= 99.95) return 0;
  return Math.abs(value) >= 9.995 ? 1 : unit.fractionDigits;
}

/** Returns the functions that turn stored values into text. A missing value gives "–". */
export function createFormatter(unitSystem, locale) {
  const unitLabels = i18n.t('units', { returnObjects: true });
  const numberFormat = createNumberFormat(locale.getLanguageTag(), locale.getCurrencyCode());
  const dateFormat = createDateFormat({
    calendar: i18n.t('calendar', { returnObjects: true }),
    regionCode: locale.getRegionCode(),
    uses24HourClock: locale.uses24HourClock(),
  });

  function getLabelledUnit(quantity, sport) {
    const unit = getUnit(quantity, unitSystem, sport);
    return { ...unit, label: unitLabels[unit.name] };
  }

  /** Returns `{value, unit}` as text; `unit` is empty when the value is missing. */
  function formatQuantityParts(quantity, storedValue, { sport, fractionDigits, isSigned } = {}) {
    const unit = getUnit(quantity, unitSystem, sport);
    const value = unit.fromStored(storedValue ?? NaN);
    if (!Number.isFinite(value) || (unit.isPace && value >= MAX_PACE_S)) {
      return { value: MISSING_VALUE, unit: '' };
    }
    const text = unit.isPace
      ? formatDuration(value)
      : numberFormat.formatNumber(value, {
          fractionDigits: fractionDigits ?? getDefaultFractionDigits(quantity, unit, value),
          isSigned,
        });
    return { value: text, unit: unitLabels[unit.name] };
  }

  const formatQuantity = (quantity, storedValue, options) =>
    joinValueAndUnit(formatQuantityParts(quantity, storedValue, options));

  /** Returns "45 s", "20 min" or "5h 10m". */
  function formatShortDuration(durationS) {
    if (!Number.isFinite(durationS)) return MISSING_VALUE;
    if (Math.round(durationS) < SECONDS_PER_MINUTE)
      return `${Math.round(durationS)} ${unitLabels.s}`;
    const { hours, minutes } = splitDuration(
      Math.round(durationS / SECONDS_PER_MINUTE) * SECONDS_PER_MINUTE,
    );
    if (hours === 0) return `${minutes} ${unitLabels.min}`;
    return `${numberFormat.formatNumber(hours)}${unitLabels.h} ${padTwoDigits(minutes)}${unitLabels.narrowMin}`;
  }

  return {
    ...numberFormat,
    ...dateFormat,
    unitSystem,
    getUnit: getLabelledUnit,
    formatDuration,
    formatQuantity,
    formatQuantityParts,
    formatShortDuration,
  };
}
