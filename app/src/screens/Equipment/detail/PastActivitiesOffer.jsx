import { toUsage } from '@lapwing/shared/equipment/summarizeItem.js';
import { getPrimaryMeasure, MEASURE_FIELDS } from '@lapwing/shared/equipment/wear.js';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog.jsx';
import { useUndoableChange } from '../../../components/overlay/useUndoToast.js';
import {
  useEquipmentItems,
  useGetPastActivityTotalsQuery,
} from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { getCountContext, useWearText } from '../equipmentTexts.js';

function useOfferMessage(item, totals) {
  const { t } = useTranslation('equipment');
  const { formatDate } = useFormatter();
  const { formatAmount } = useWearText();
  const items = useEquipmentItems();
  if (!totals) return null;
  const replacedItems = items.filter(({ id }) => totals.replacedIds.includes(id));
  const addedUsage = toUsage(totals);
  const measure = getPrimaryMeasure({ ...item, ...addedUsage });
  const { used } = MEASURE_FIELDS[measure];
  const names = replacedItems.map(({ name }) => name).join(', ');
  const sentences = [
    t('past.addition', {
      amount: formatAmount(measure, addedUsage[used]),
      date: formatDate(item.startDate),
      name: item.name,
    }),
    item[used] > 0 &&
      t('past.total', { amount: formatAmount(measure, item[used] + addedUsage[used]) }),
    names && t('past.takeover', { names }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** A row that links the matching past activities. The route's `offersLinking` opens its dialog. */
export function PastActivitiesOffer({ item }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { offersLinking: isDialogOpen = false } = useRoute().params;
  const { canEdit } = useEntitlement();
  const { currentData: totals } = useGetPastActivityTotalsQuery(item.id, { skip: !canEdit });
  const count = totals?.activityCount;
  const message = useOfferMessage(item, totals);
  const { applyChange } = useUndoableChange();
  const [isLinking, setIsLinking] = useState(false);
  // With nothing to link the offer ends, or it would open when an activity next matches.
  useEffect(() => {
    if (count === 0 && isDialogOpen) navigation.setParams({ offersLinking: false });
  }, [count, isDialogOpen, navigation]);
  if (!count) return null;

  const setDialogOpen = offersLinking => navigation.setParams({ offersLinking });
  const linkActivities = async () => {
    setIsLinking(true);
    await applyChange(t('assign.linked', { count }), 'equipment.linkPastActivities', item.id);
    setIsLinking(false);
    setDialogOpen(false);
  };
  const countText = t('activityCount', { count, context: getCountContext(item) });
  return (
    <>
      <ListRow title={t('past.row')} value={countText} onPress={() => setDialogOpen(true)} />
      <ConfirmDialog
        isVisible={isDialogOpen}
        title={t('past.title', { countText })}
        message={message}
        confirmLabel={t('assign.link')}
        cancelLabel={t('past.cancel')}
        isLoading={isLinking}
        onConfirm={linkActivities}
        onCancel={() => setDialogOpen(false)}
      />
    </>
  );
}
