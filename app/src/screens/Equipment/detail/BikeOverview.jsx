import {
  computeMeanWear,
  findNextTask,
  listMaintenanceTasks,
  listParts,
} from '@lapwing/shared/equipment/maintenance.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/content/Banner.jsx';
import { Card } from '../../../components/content/Card.jsx';
import { Metric } from '../../../components/content/Metric.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { RingGauge } from '../../../components/progress/RingGauge.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/useEntitlement.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { spacing } from '../../../theme/tokens.js';
import { useWearText } from '../useWearText.js';
import { WearBadge } from '../WearIndicators.jsx';
import { PartGrid } from './PartGrid.jsx';
import { PartSheet } from './PartSheet.jsx';

function TotalsCard({ bike, parts }) {
  const { t } = useTranslation('equipment');
  const { formatNumber, formatPercent, formatQuantityParts } = useFormatter();
  const meanWear = computeMeanWear(parts);
  const formatWhole = (quantity, amount) =>
    formatQuantityParts(quantity, amount, { fractionDigits: 0 });
  const metrics = {
    distance: formatWhole('usageDistance', bike.usedKm),
    time: formatWhole('usageTime', bike.usedH),
    rides: { value: formatNumber(bike.activityCount) },
    weekly: formatWhole('usageDistance', bike.weeklyKm),
  };
  return (
    <Card style={styles.totals}>
      {meanWear !== null && (
        <RingGauge fraction={meanWear} label={t('bike.meanWearLabel')}>
          <Text variant="headline">{formatPercent(meanWear)}</Text>
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {t('bike.meanWear')}
          </Text>
        </RingGauge>
      )}
      <View style={styles.metrics}>
        {Object.entries(metrics).map(([name, valueProps]) => (
          <Metric key={name} caption={t(`bike.${name}`)} {...valueProps} style={styles.metric} />
        ))}
      </View>
    </Card>
  );
}

function NextTaskBanner({ task, onPress }) {
  const { t } = useTranslation('equipment');
  const { formatAmount, formatDay } = useWearText();
  const { item, reminder, status, wear, dueAtMs } = task;
  const amount = formatAmount(wear.measure, wear.limit - wear.used, { isWhole: true });
  return (
    <Banner
      label={t('bike.nextService')}
      title={reminder?.name ?? item.name}
      caption={dueAtMs && t('bike.around', { date: formatDay(dueAtMs) })}
      trailing={
        status === 'replace' ? (
          <WearBadge task={task} />
        ) : (
          <Text variant="title">{t('bike.dueIn', { amount })}</Text>
        )
      }
      onPress={onPress}
    />
  );
}

/** A bike's totals, its next service and its parts. */
export function BikeOverview({ bike }) {
  const navigation = useNavigation();
  const { canEdit } = useEntitlement();
  const items = useEquipmentItems();
  const [openPartId, setOpenPartId] = useState(null);
  const parts = listParts(items, bike);
  const openPart = parts.find(part => part.id === openPartId);
  const nextTask = findNextTask(listMaintenanceTasks(items, bike));

  const addPart = () => navigation.navigate('EquipmentForm', { type: 'chain', bikeId: bike.id });
  return (
    <>
      <TotalsCard bike={bike} parts={parts} />
      {nextTask && (
        <NextTaskBanner
          task={nextTask}
          onPress={nextTask.item === bike ? undefined : () => setOpenPartId(nextTask.item.id)}
        />
      )}
      <PartGrid
        parts={parts}
        onPartPress={part => setOpenPartId(part.id)}
        onAddPart={canEdit && !bike.retired ? addPart : undefined}
      />
      {openPart && <PartSheet bike={bike} part={openPart} onClose={() => setOpenPartId(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  metrics: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
  },
  metric: { minWidth: '50%' },
});
