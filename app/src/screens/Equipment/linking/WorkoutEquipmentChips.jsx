import { isSuitable } from '@lapwing/shared/equipment/activityKinds.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RadioChips } from '../../../components/controls/RadioChips.jsx';
import { useUndoableChange } from '../../../components/overlay/useUndoToast.js';
import { useGetActivityQuery } from '../../../data/detail/detailApi.js';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { spacing } from '../../../theme/tokens.js';
import { TYPE_ICONS } from '../EquipmentIcon.jsx';

const OFFERED_TYPES = ['shoe', 'bike'];

/** For the notice of a new workout: its shoes or bike, and the others, each of which one tap links. */
export function WorkoutEquipmentChips({ activityId }) {
  const { t } = useTranslation('equipment');
  const { canEdit } = useEntitlement();
  const { applyChange } = useUndoableChange();
  const items = useEquipmentItems().filter(({ type }) => OFFERED_TYPES.includes(type));
  const { currentData: activity } = useGetActivityQuery(activityId, { skip: items.length === 0 });
  if (!activity) return null;

  const isLinked = ({ id }) => activity.equipmentIds.includes(id);
  const choices = items
    .filter(item => isLinked(item) || (canEdit && !item.retired && isSuitable(item, activity)))
    .sort((a, b) => isLinked(b) - isLinked(a) || b.weeklyKm - a.weeklyKm);
  if (choices.length === 0) return null;

  function linkItem(equipmentId) {
    const item = choices.find(({ id }) => id === equipmentId);
    if (isLinked(item)) return undefined;
    const assignment = { activityIds: [activityId], equipmentIds: [equipmentId] };
    return applyChange(
      t('assign.changed', { name: item.name }),
      'equipment.assignEquipment',
      assignment,
    );
  }

  return (
    <View role="radiogroup" aria-label={t('title')} style={styles.row}>
      <RadioChips
        isScrollable
        options={choices.map(item => ({
          value: item.id,
          label: item.name,
          icon: isLinked(item) ? 'check' : TYPE_ICONS[item.type],
        }))}
        value={choices.find(isLinked)?.id}
        onChange={linkItem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: -spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xxs },
});
