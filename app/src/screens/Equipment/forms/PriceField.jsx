import { useTranslation } from 'react-i18next';
import { NumberField } from '../../../components/form/NumberField.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';

export function PriceField({ control }) {
  const { t } = useTranslation('equipment');
  const { currencySymbol } = useFormatter();
  return (
    <NumberField
      control={control}
      name="price"
      label={t('form.price')}
      hint={t('form.priceHint')}
      unit={currencySymbol}
    />
  );
}
