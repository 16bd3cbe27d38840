import { NO_EQUIPMENT_ID } from '@lapwing/shared/list/listQuery.js';
import { useTranslation } from 'react-i18next';
import { FIELD_QUANTITIES } from '../../../components/activity/describeRow.js';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { getChosenYear, INCLUSION_FIELDS } from './filterChoices.js';

const TRANSLATED_FIELDS = {
  sports: 'sports',
  subSports: 'subSports',
  sources: 'sources',
  isIndoor: 'indoor',
  isRace: 'races',
  weekdays: 'calendar.weekdays',
};

/** The functions that format the choices, ranges and period of `filter` as text. */
export function useFilterTexts(filter) {
  const { t } = useTranslation('list');
  const { formatDate, formatDuration, formatNumberInput, formatShortDuration, getUnit } =
    useFormatter();
  const equipment = useEquipmentItems();

  function getChoiceText(field, value) {
    if (INCLUSION_FIELDS[field])
      return t('filters.excluded', { label: getChoiceText(INCLUSION_FIELDS[field], value) });
    if (TRANSLATED_FIELDS[field]) return t(`${TRANSLATED_FIELDS[field]}.${value}`);
    if (field !== 'equipmentIds') return value;
    if (value === NO_EQUIPMENT_ID) return t('filters.noEquipment');
    return equipment.find(({ id }) => id === value)?.name ?? t('filters.pages.equipment');
  }

  /** The unit of a range, if it has one, with the `sport` whose pace all chosen sports share. */
  function getRangeUnit(field) {
    const quantity = FIELD_QUANTITIES[field];
    if (!quantity) return null;
    const unitNames = new Set(filter.sports.map(name => getUnit(quantity, name).name));
    const sport = quantity === 'speed' && unitNames.size === 1 ? filter.sports[0] : undefined;
    return { ...getUnit(quantity, sport), quantity, sport };
  }

  function formatBound(field, value, hasUnit = true) {
    if (field === 'durationS') return formatShortDuration(value);
    const unit = getRangeUnit(field);
    if (!unit) return formatNumberInput(value);
    const text = unit.isPace
      ? formatDuration(unit.fromStored(value))
      : formatNumberInput(unit.fromStored(value), unit.fractionDigits);
    return hasUnit ? `${text} ${unit.label}` : text;
  }

  function getRangeText(field, { min, max } = filter[field]) {
    if (min === null && max === null) return t('range.any');
    const prefix = getRangeUnit(field)?.isPace ? 'range.pace' : 'range';
    if (max === null) return t(`${prefix}.atLeast`, { min: formatBound(field, min) });
    if (min === null) return t(`${prefix}.atMost`, { max: formatBound(field, max) });
    return t('range.between', {
      min: formatBound(field, min, false),
      max: formatBound(field, max),
    });
  }

  function getPeriodText() {
    const { period, fromDate, toDate } = filter;
    const [min, max] = [fromDate, toDate].map(date => date && formatDate(date));
    if (min && max) return getChosenYear(filter) ?? t('range.between', { min, max });
    if (min || max) return t(min ? 'range.since' : 'range.until', { min, max });
    return t(`periods.${period}`);
  }

  return { getChoiceText, getRangeUnit, getRangeText, getPeriodText };
}
