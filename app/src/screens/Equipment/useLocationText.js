import { useEquipmentItems } from '../../data/equipment/equipmentApi.js';

/** Returns `describeLocation(item)`, such as "Rear wheel · Road bike"; empty for an item that is not fitted. */
export function useLocationText() {
  const items = useEquipmentItems();
  return ({ holderIds }) =>
    [...new Set([holderIds[0], holderIds.at(-1)])]
      .flatMap(holderId => items.find(({ id }) => id === holderId)?.name ?? [])
      .join(' · ');
}
