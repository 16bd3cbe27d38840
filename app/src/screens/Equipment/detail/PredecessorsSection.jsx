import { getPrimaryMeasure, MEASURE_FIELDS } from '@lapwing/shared/equipment/wear.js';
import { useNavigation } from '@react-navigation/native';
import { mean } from 'es-toolkit/math';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useWearText } from '../equipmentTexts.js';

export function PredecessorsSection({ item }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { formatDate } = useFormatter();
  const { formatAmount } = useWearText();
  const { predecessors } = item;
  if (predecessors.length === 0) return null;
  const measure = getPrimaryMeasure(item);
  const amounts = predecessors.map(predecessor => predecessor[MEASURE_FIELDS[measure].used]);
  const formatLifetime = amount => formatAmount(measure, amount, { isWhole: true });
  return (
    <>
      <SectionLabel
        title={t('predecessors.title')}
        caption={t('predecessors.average', {
          count: amounts.length,
          amount: formatLifetime(mean(amounts)),
        })}
      />
      <ListCard>
        {predecessors.map(({ id, name, startDate, retiredAtMs }, index) => (
          <ListRow
            key={id}
            icon="archive-outline"
            title={name}
            caption={t('detail.period', {
              start: formatDate(startDate),
              end: formatDate(retiredAtMs),
            })}
            value={formatLifetime(amounts[index])}
            onPress={() => navigation.push('EquipmentDetail', { equipmentId: id })}
          />
        ))}
      </ListCard>
    </>
  );
}
