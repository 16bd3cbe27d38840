import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { ConfirmDialog } from '../../../components/overlay/ConfirmDialog.jsx';
import { useCountPastActivitiesQuery } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/useEntitlement.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useEquipmentAction } from '../useEquipmentAction.js';
import { getCountContext } from '../useWearText.js';

/** A row that links the matching past activities. The route's `offersLinking` opens its dialog. */
export function PastActivitiesOffer({ item }) {
  const { t } = useTranslation('equipment');
  const navigation = useNavigation();
  const { offersLinking: isDialogOpen = false } = useRoute().params;
  const { formatDate } = useFormatter();
  const { canEdit } = useEntitlement();
  const { currentData: count } = useCountPastActivitiesQuery(item.id, { skip: !canEdit });
  const runAction = useEquipmentAction();
  const [isLinking, setIsLinking] = useState(false);
  // With nothing to link the offer ends, or it would open when an activity next matches.
  useEffect(() => {
    if (count === 0 && isDialogOpen) navigation.setParams({ offersLinking: false });
  }, [count, isDialogOpen, navigation]);
  if (!count) return null;

  const setDialogOpen = offersLinking => navigation.setParams({ offersLinking });
  const linkActivities = async () => {
    setIsLinking(true);
    await runAction(t('assign.linked', { count }), 'linkPastActivities', item.id);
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
        message={t('past.message', { count, name: item.name, date: formatDate(item.startDate) })}
        confirmLabel={t('assign.link')}
        cancelLabel={t('past.cancel')}
        isLoading={isLinking}
        onConfirm={linkActivities}
        onCancel={() => setDialogOpen(false)}
      />
    </>
  );
}
