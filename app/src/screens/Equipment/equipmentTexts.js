import { MILLISECONDS_PER_DAY } from '@lapwing/shared/constants/time.js';
import { listItemSports } from '@lapwing/shared/equipment/activityKinds.js';
import { getPrimaryMeasure, MEASURE_FIELDS } from '@lapwing/shared/equipment/wear.js';
import { useTranslation } from 'react-i18next';
import { useEquipmentItems } from '../../data/equipment/equipmentApi.js';
import { getDeviceDate } from '../../i18n/deviceTime.js';
import { useFormatter } from '../../i18n/useFormatter.js';

// Beyond this offset from now, a date is formatted as month and year.
const DAY_PRECISION_MS = 120 * MILLISECONDS_PER_DAY;
const MIN_WHOLE_AMOUNT = 1000;

/** The texts that describe wear. A `task` is an entry of listMaintenanceTasks. */
export function useWearText() {
  const { t } = useTranslation('equipment');
  const { getUnit, formatDate, formatNumber } = useFormatter();

  function formatAmountParts(measure, amount, { isWhole = false } = {}) {
    if (measure === 'days') {
      const count = Math.round(amount);
      return { value: formatNumber(count), unit: t('wear.dayUnit', { count }) };
    }
    const unit = getUnit(MEASURE_FIELDS[measure].quantity);
    const value = Number(unit.fromStored(amount).toFixed(unit.fractionDigits));
    const hasFraction = !isWhole && value < MIN_WHOLE_AMOUNT && !Number.isInteger(value);
    const fractionDigits = hasFraction ? unit.fractionDigits : 0;
    return { value: formatNumber(value, { fractionDigits }), unit: unit.label };
  }

  const formatAmount = (...args) => t('wear.amount', formatAmountParts(...args));

  function formatDay(timeMs) {
    const isNear = Math.abs(timeMs - Date.now()) < DAY_PRECISION_MS;
    return formatDate(timeMs, { style: isNear ? 'dayMonth' : 'monthYear' });
  }

  /** A local date, with its year unless that is this one. */
  function formatShortDate(date) {
    const isThisYear = date.slice(0, 4) === getDeviceDate().slice(0, 4);
    return formatDate(date, isThisYear ? { style: 'dayMonth' } : undefined);
  }

  function formatRemaining({ status, wear: { measure, used, limit } }) {
    const amount = formatAmount(measure, Math.abs(limit - used));
    return t(status === 'replace' ? 'wear.over' : 'wear.left', { amount });
  }

  function formatForecast(task) {
    const { item, reminder, dueAtMs } = task;
    if (dueAtMs)
      return t(reminder ? 'wear.dueAround' : 'wear.replaceAround', { date: formatDay(dueAtMs) });
    if (task.limitAtMs) return t(reminder ? 'wear.dueFarAhead' : 'wear.replaceFarAhead');
    if (reminder || !item.limitReachedAtMs) return formatRemaining(task);
    return t('wear.overSince', { date: formatDay(item.limitReachedAtMs) });
  }

  const formatLimit = ({ measure, limit }) =>
    t('wear.ofLimit', { limit: formatAmount(measure, limit) });

  /** "562 of 600 km", or "562 km" for an item without a limit. */
  function formatUsage(item) {
    const measure = getPrimaryMeasure(item);
    const { value, unit } = formatAmountParts(measure, item[MEASURE_FIELDS[measure].used]);
    return t('wear.amount', { value, unit: item.wear ? formatLimit(item.wear) : unit });
  }

  return {
    formatAmount,
    formatAmountParts,
    formatDay,
    formatForecast,
    formatLimit,
    formatRemaining,
    formatShortDate,
    formatUsage,
  };
}

/** The i18next context that counts an item's activities as "runs" or "rides" if it has one sport. */
export const getCountContext = item => (listItemSports(item).length === 1 ? item.sport : undefined);

/** Returns `describeLocation(item)`, such as "Rear wheel · Road bike"; empty for an item that is not fitted. */
export function useLocationText() {
  const items = useEquipmentItems();
  return ({ holderIds }) =>
    [...new Set([holderIds[0], holderIds.at(-1)])]
      .flatMap(holderId => items.find(({ id }) => id === holderId)?.name ?? [])
      .join(' · ');
}
