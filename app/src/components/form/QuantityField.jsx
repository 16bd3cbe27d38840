import { useTranslation } from 'react-i18next';
import { formatDuration, parsePace } from '../../i18n/durationFormat.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { NumberField } from './NumberField.jsx';
import { ParsedField } from './ParsedField.jsx';

// The decimal keypad of iOS has no minus sign.
const SIGNED_KEYBOARD_PROPS = { inputMode: undefined, keyboardType: 'numbers-and-punctuation' };

/** Edits a value in its stored unit (metres, kilograms, m/s) as text in the user's unit. */
export function QuantityField({ quantity, sport, isInteger, ...fieldProps }) {
  const { t } = useTranslation();
  const { getUnit, formatNumberInput, parseNumber } = useFormatter();
  const unit = getUnit(quantity, sport);
  if (unit.isPace) {
    return (
      <ParsedField
        unit={unit.label}
        keyboardType="numbers-and-punctuation"
        formatValue={value => formatDuration(unit.fromStored(value))}
        parseText={text => unit.toStored(parsePace(text))}
        syntaxErrorText={t('validation.pace')}
        {...fieldProps}
      />
    );
  }
  return (
    <NumberField
      isInteger={isInteger}
      unit={unit.label}
      formatValue={value => formatNumberInput(unit.fromStored(value), unit.fractionDigits)}
      parseText={text => unit.toStored(parseNumber(text))}
      {...(quantity === 'temperature' && SIGNED_KEYBOARD_PROPS)}
      {...fieldProps}
    />
  );
}
