import { guardWithPro } from '../subscription/guardWithPro.js';
import { createEquipmentLinker } from './createEquipmentLinker.js';
import { createEquipmentReader } from './createEquipmentReader.js';
import { createItemMethods } from './createItemMethods.js';
import { createReminderMethods } from './createReminderMethods.js';
import { createWearMonitor } from './createWearMonitor.js';

export function createEquipmentServices(context) {
  const reader = createEquipmentReader(context);
  const linker = createEquipmentLinker(context);
  return {
    equipment: {
      listEquipment: reader.listEquipment,
      getEquipment: reader.getEquipment,
      ...linker.queries,
      ...createWearMonitor(context, reader),
      ...guardWithPro(context.entitlementStore, {
        ...createItemMethods(context, reader),
        ...createReminderMethods(context),
        ...linker.edits,
      }),
    },
  };
}
