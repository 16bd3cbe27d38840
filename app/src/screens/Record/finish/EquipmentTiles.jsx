import { METRES_PER_KILOMETRE } from '@lapwing/shared/calc/units.js';
import { SECONDS_PER_HOUR } from '@lapwing/shared/constants/time.js';
import { isSuitable } from '@lapwing/shared/equipment/activityKinds.js';
import { addItemId, isLinkable, isMountable } from '@lapwing/shared/equipment/equipmentTypes.js';
import { uniq, without } from 'es-toolkit/array';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/content/Icon.jsx';
import { Text } from '../../../components/content/Text.jsx';
import { Touchable } from '../../../components/controls/Touchable.jsx';
import { SectionLabel } from '../../../components/layout/SectionLabel.jsx';
import { useIsNarrow } from '../../../components/layout/useIsNarrow.js';
import { RingGauge } from '../../../components/progress/RingGauge.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { describeRecording, useSelectedItems } from '../../../data/equipment/equipmentSelection.js';
import { useEntitlement } from '../../../data/subscription/subscriptionApi.js';
import { createStyles } from '../../../theme/createStyles.js';
import { TYPE_ICONS } from '../../Equipment/EquipmentIcon.jsx';
import { useWearText } from '../../Equipment/equipmentTexts.js';
import { EquipmentChoices } from '../../Equipment/linking/EquipmentPickerSheet.jsx';
import { getStatusColor, STATUS_TONES } from '../../Equipment/WearIndicators.jsx';

const MAX_TILE_COUNT = 4;

function EquipmentTile({ item, isSelected, onPress }) {
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { formatUsage } = useWearText();
  const { name, wear, status } = item;
  const isNarrow = useIsNarrow();
  const isWorn = wear && status !== 'fine';
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        isNarrow ? styles.fullWidth : styles.halfWidth,
        isSelected && styles.selectedTile,
      ]}
    >
      <RingGauge fraction={wear?.fraction ?? 0} color={STATUS_TONES[status]} size={38}>
        <Icon
          name={isSelected ? 'check-bold' : TYPE_ICONS[item.type]}
          color={isSelected ? 'accentText' : 'textSecondary'}
          size={18}
        />
      </RingGauge>
      <View style={styles.texts}>
        <Text variant="small" weight="bold" color={isSelected ? 'accentText' : 'text'}>
          {name}
        </Text>
        <Text
          variant="caption"
          weight={isWorn ? 'bold' : 'medium'}
          color={isWorn ? getStatusColor(item) : 'textSecondary'}
        >
          {wear ? t('finishSheet.worn', { percent: wear.percent }) : formatUsage(item)}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chooses the shoes or bike of `leg`. The form value null leaves it to the rules. Null without Pro. */
export function EquipmentTiles({ control, name, leg }) {
  const { sport, totals } = leg;
  const { t } = useTranslation('record');
  const styles = useStyles();
  const { canEdit } = useEntitlement();
  const { formatUsage } = useWearText();
  const { value, onChange } = useController({ control, name }).field;
  const [isExpanded, setIsExpanded] = useState(false);
  const items = useEquipmentItems();
  const selectedItems = useSelectedItems(value, describeRecording(leg));
  const initialItems = useSelectedItems(leg.equipmentIds, describeRecording(leg));
  const selectedIds = selectedItems.map(({ id }) => id);
  const linkableItems = items.filter(isLinkable);
  const isInitial = item => initialItems.includes(item);
  const candidates = linkableItems
    .filter(item => !isMountable(item) && isSuitable(item, leg))
    .sort((a, b) => isInitial(b) - isInitial(a) || b.weeklyKm - a.weeklyKm);
  const tileItems = uniq([...candidates.slice(0, MAX_TILE_COUNT), ...selectedItems]);
  if (!canEdit || tileItems.length === 0) return null;

  const toggleItem = item =>
    onChange(
      selectedIds.includes(item.id)
        ? without(selectedIds, item.id)
        : addItemId(selectedIds, item, items),
    );
  const formatNextUsage = item =>
    formatUsage({
      ...item,
      usedKm: item.usedKm + totals.distanceM / METRES_PER_KILOMETRE,
      usedH: item.usedH + (totals.movingTimeS ?? totals.durationS) / SECONDS_PER_HOUR,
    });

  return (
    <>
      <SectionLabel
        title={t('finishSheet.equipment', { context: tileItems[0].type })}
        actionLabel={
          !isExpanded && linkableItems.length > tileItems.length && t('finishSheet.showAll')
        }
        onActionPress={() => setIsExpanded(true)}
      />
      {isExpanded ? (
        <EquipmentChoices sport={sport} selectedIds={selectedIds} onChange={onChange} />
      ) : (
        <View style={styles.grid}>
          {tileItems.map(item => (
            <EquipmentTile
              key={item.id}
              item={item}
              isSelected={selectedIds.includes(item.id)}
              onPress={() => toggleItem(item)}
            />
          ))}
        </View>
      )}
      {selectedItems.length === 1 && (
        <Text variant="caption" color="textSecondary">
          {t('finishSheet.nextUsage', { usage: formatNextUsage(selectedItems[0]) })}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radii.sheet,
  },
  halfWidth: { flexBasis: '45%', flexGrow: 1, maxWidth: '49%' },
  fullWidth: { width: '100%' },
  selectedTile: { borderColor: colors.accentText, backgroundColor: colors.accentContainer },
  texts: { flex: 1 },
}));
