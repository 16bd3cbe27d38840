import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/useFormatter.js';
import { ParsedField } from './ParsedField.jsx';

export function NumberField({ isInteger = false, ...fieldProps }) {
  const { t } = useTranslation();
  const { formatNumberInput, parseNumber } = useFormatter();
  return (
    <ParsedField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      formatValue={formatNumberInput}
      parseText={parseNumber}
      syntaxErrorText={t('validation.number')}
      {...fieldProps}
    />
  );
}
