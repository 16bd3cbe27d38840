import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { LIVE_FIELDS } from './liveFields.js';

/** Names and formats the live fields in the terms of `sport`: pace or speed, in the user's units. */
export function useFieldFormat(sport) {
  const { t } = useTranslation('record');
  const { formatQuantityParts, getUnit } = useFormatter();
  const getFieldUnit = name => getUnit(LIVE_FIELDS[name].quantity, sport);
  const getFieldLabel = name =>
    t(`fields.${name}`, { context: getFieldUnit(name).isPace ? 'pace' : '' });

  /** Returns `{caption, value, unit}`. */
  function formatField(name, recording, sensorValues) {
    const { quantity, getValue } = LIVE_FIELDS[name];
    const { label: unit, fractionDigits } = getFieldUnit(name);
    const { value } = formatQuantityParts(quantity, getValue(recording, sensorValues), {
      sport,
      fractionDigits,
    });
    return { caption: getFieldLabel(name), value, unit };
  }

  return { getFieldLabel, formatField };
}
