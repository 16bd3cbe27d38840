import { listPartTypes } from '@lapwing/shared/equipment/equipmentTypes.js';
import {
  findNextTask,
  listMaintenanceTasks,
  listParts,
} from '@lapwing/shared/equipment/maintenance.js';
import { listPartsAt } from '@lapwing/shared/equipment/partMoves.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/content/Banner.jsx';
import { Footnote } from '../../../components/content/Footnote.jsx';
import { ListCard, ListRow } from '../../../components/content/ListRow.jsx';
import { Metric, MetricRow } from '../../../components/content/Metric.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { TYPE_ICONS } from '../EquipmentIcon.jsx';
import { useWearText } from '../equipmentTexts.js';
import { WearBadge } from '../WearIndicators.jsx';
import { PartGrid } from './PartGrid.jsx';
import { PartSheet } from './PartSheet.jsx';
import { WheelGroup, WheelsetCard } from './WheelsetCard.jsx';

export function HolderTotals({ holder }) {
  const { t } = useTranslation('equipment');
  const { formatNumber, formatQuantityParts } = useFormatter();
  const formatWhole = (quantity, amount) =>
    formatQuantityParts(quantity, amount, { fractionDigits: 0 });
  const metrics = {
    distance: formatWhole('usageDistance', holder.usedKm),
    time: formatWhole('usageTime', holder.usedH),
    rides: { value: formatNumber(holder.activityCount) },
    weekly: formatWhole('usageDistance', holder.weeklyKm),
  };
  return (
    <MetricRow>
      {Object.entries(metrics).map(([name, valueProps]) => (
        <Metric key={name} caption={t(`bike.${name}`)} {...valueProps} />
      ))}
    </MetricRow>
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

/** For a bike without a wheelset: fits one that exists, or else adds the first. */
function WheelsetOffer({ bike: { id: bikeId } }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const hasWheelset = useEquipmentItems().some(item => item.type === 'wheelset' && !item.retired);
  return (
    <ListCard>
      <ListRow
        icon={TYPE_ICONS.wheelset}
        title={t(hasWheelset ? 'swap.title' : 'wheelset.add')}
        caption={t('wheelset.hint')}
        onPress={() =>
          hasWheelset
            ? navigation.navigate('EquipmentSwap', { bikeId })
            : navigation.navigate('EquipmentForm', { type: 'wheelset', parentId: bikeId })
        }
      />
    </ListCard>
  );
}

/** The next service and the parts of a bike, wheelset or wheel. */
export function HolderOverview({ holder }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const canChange = useEntitlement().canEdit && !holder.retired;
  const items = useEquipmentItems();
  const [openPartId, setOpenPartId] = useState(null);
  const parts = listPartsAt(items, holder.id);
  if (parts.length === 0 && holder.retired) return null;

  const isBike = holder.type === 'bike';
  const wheelset = parts.find(({ type }) => type === 'wheelset');
  const groupedParts = parts.filter(
    part => !isBike || (part.type === 'wheel' && listPartsAt(items, part.id).length > 0),
  );
  const tileParts = parts.filter(part => part !== wheelset && !groupedParts.includes(part));
  const openPart = listParts(items, holder).find(({ id }) => id === openPartId);
  const nextTask = holder.type !== 'wheel' && findNextTask(listMaintenanceTasks(items, holder));
  const showPart = ({ id }) => setOpenPartId(id);
  const addPart = () =>
    navigation.navigate('EquipmentForm', { type: listPartTypes(holder)[0], parentId: holder.id });
  return (
    <>
      {nextTask && (
        <NextTaskBanner
          task={nextTask}
          onPress={nextTask.item === holder ? undefined : () => showPart(nextTask.item)}
        />
      )}
      {wheelset && <WheelsetCard bike={holder} wheelset={wheelset} onPartPress={showPart} />}
      <SectionLabel
        title={t(wheelset ? 'bike.otherParts' : 'bike.parts')}
        actionLabel={canChange && t('bike.addPart')}
        onActionPress={addPart}
      />
      <WheelGroup parts={groupedParts} onPartPress={showPart} />
      {tileParts.length > 0 && <PartGrid parts={tileParts} onPartPress={showPart} />}
      {groupedParts.length + tileParts.length === 0 && (
        <Footnote message={t('bike.noParts', { context: holder.type })} />
      )}
      {isBike && canChange && !wheelset && <WheelsetOffer bike={holder} />}
      {openPart && <PartSheet part={openPart} onClose={() => setOpenPartId(null)} />}
    </>
  );
}
