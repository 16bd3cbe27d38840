import { ZONE_COUNT } from '@lapwing/shared/constants/training.js';
import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/content/Text.jsx';
import { QuantityField } from '../../../components/form/QuantityField.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { describeZoneSet } from './describeZoneSet.js';

export const EMPTY_BOUNDS = Array(ZONE_COUNT).fill(null);

/** Edits the form's array `name` as the lower bounds of the zones of `sport` and `metric`. */
export function ZoneBoundFields({ control, name, sport, metric }) {
  const { t } = useTranslation('settings');
  const { quantity, metricName, isInteger } = describeZoneSet({ sport, metric }, useFormatter());
  return (
    <>
      <Text color="textSecondary">{t(`zones.metrics.${metricName}.instruction`)}</Text>
      {EMPTY_BOUNDS.map((_, index) => (
        <QuantityField
          key={index}
          control={control}
          name={`${name}.${index}`}
          label={t('zones.name', { number: index + 1, name: t(`zoneNames.${index}`) })}
          quantity={quantity}
          sport={sport}
          isInteger={isInteger}
        />
      ))}
    </>
  );
}
