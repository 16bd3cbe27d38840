import { isLinkable, isSpare } from '@lapwing/shared/equipment/equipmentTypes.js';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { getCountContext, useWearText } from '../equipmentTexts.js';
import { PastActivitiesOffer } from './PastActivitiesOffer.jsx';

const SMALL_COST = 0.1;

/** Opens the item's activities. For one that gets none by itself, it opens those to choose from. */
function ActivitiesRow({ item }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const count = item.activityCount;
  const needsChoice = count === 0 && item.rules.length === 0 && isLinkable(item) && !isSpare(item);
  const filter = needsChoice ? { sports: [item.sport] } : { equipmentIds: [item.id] };
  return (
    <ListRow
      title={t('tabs.Activities')}
      caption={needsChoice ? t('detail.linkHint') : undefined}
      value={t('activityCount', { count, context: getCountContext(item) })}
      onPress={
        count > 0 || needsChoice ? () => navigation.navigate('Activities', { filter }) : undefined
      }
    />
  );
}

export function ItemFacts({ item }) {
  const { t } = useTranslation('equipment');
  const { formatPrice, getUnit } = useFormatter();
  const { formatAmount, formatUsage } = useWearText();
  const distanceUnit = getUnit('usageDistance');
  const cost = item.costPerKm * distanceUnit.toStored(1);
  const formatMeasure = (measure, used, limit) =>
    limit === null
      ? formatAmount(measure, used)
      : formatUsage({ ...item, wear: { measure, limit } });
  return (
    <>
      <SectionLabel title={t('detail.facts')} />
      <ListCard>
        <ActivitiesRow item={item} />
        <PastActivitiesOffer item={item} />
        <ListRow
          title={t('detail.distance')}
          value={formatMeasure('distance', item.usedKm, item.limitKm)}
        />
        <ListRow
          title={t('detail.movingTime')}
          value={formatMeasure('time', item.usedH, item.limitH)}
        />
        {item.costPerKm !== null && (
          <ListRow
            title={t('detail.cost', { unit: distanceUnit.label })}
            value={formatPrice(cost, { fractionDigits: cost < SMALL_COST ? 3 : 2 })}
          />
        )}
        {item.notes !== '' && <ListRow title={t('form.notes')} caption={item.notes} />}
      </ListCard>
    </>
  );
}
