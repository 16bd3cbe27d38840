import { listCandidateSports, listItemSports } from '@lapwing/shared/equipment/activityKinds.js';
import { addItemId, isLinkable, isMountable } from '@lapwing/shared/equipment/equipmentTypes.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/content/ListRow.jsx';
import { Button } from '../../../components/controls/Button.jsx';
import { BottomSheet } from '../../../components/overlay/BottomSheet.jsx';
import { useEquipmentItems } from '../../../data/equipment/equipmentApi.js';
import { EquipmentCheckRow } from './EquipmentCheckRow.jsx';

export const hasChoicesForSport = (items, sport) =>
  items.some(item => isLinkable(item) && listCandidateSports(item).includes(sport));

/** Lists the items of `sport` first. Choosing shoes or a bike deselects the other ones. */
export function EquipmentChoices({ sport, selectedIds, onChange }) {
  const items = useEquipmentItems();
  // A linked item that is no longer selectable stays listed, so that it can be removed and put back.
  const [initialIds] = useState(selectedIds);
  const fitsSport = item => listItemSports(item).includes(sport);
  const choices = items
    .filter(item => isLinkable(item) || initialIds.includes(item.id))
    .sort(
      (a, b) =>
        fitsSport(b) - fitsSport(a) ||
        isMountable(a) - isMountable(b) ||
        a.name.localeCompare(b.name),
    );
  return (
    <ListGroup>
      {choices.map(item => (
        <EquipmentCheckRow
          key={item.id}
          item={item}
          isChecked={selectedIds.includes(item.id)}
          onChange={isChecked =>
            onChange(
              isChecked
                ? addItemId(selectedIds, item, items)
                : selectedIds.filter(id => id !== item.id),
            )
          }
        />
      ))}
    </ListGroup>
  );
}

export function EquipmentPickerSheet({ isVisible, sport, selectedItems, onChange, onClose }) {
  const { t } = useTranslation('equipment');
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('title')}
      footer={<Button label={t('actions.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <EquipmentChoices
        sport={sport}
        selectedIds={selectedItems.map(({ id }) => id)}
        onChange={onChange}
      />
    </BottomSheet>
  );
}
