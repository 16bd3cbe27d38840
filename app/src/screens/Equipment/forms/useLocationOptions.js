import { listPossibleHolders } from '@lapwing/shared/equipment/partMoves.js';
import { useTranslation } from 'react-i18next';
import { TYPE_ICONS } from '../EquipmentIcon.jsx';

/** Where `part` can be: each bike, wheelset and wheel that can hold it, then the shelf, whose value is null. */
export function useLocationOptions(items, part) {
  const { t } = useTranslation('equipment');
  const toOption = ({ id, name, type, parentId }) => {
    const parent = type === 'wheel' && items.find(item => item.id === parentId);
    return { value: id, label: parent ? `${parent.name} · ${name}` : name, icon: TYPE_ICONS[type] };
  };
  const isBike = ({ icon }) => icon === TYPE_ICONS.bike;
  return [
    ...listPossibleHolders(items, part)
      .map(toOption)
      .sort((a, b) => isBike(b) - isBike(a) || a.label.localeCompare(b.label)),
    { value: null, label: t('shelf'), icon: 'package-variant-closed' },
  ];
}
