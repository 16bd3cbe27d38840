import { guardWithPro } from '../subscription/createEntitlementStore.js';
import { createEquipmentLinker } from './createEquipmentLinker.js';
import { createEquipmentReader } from './createEquipmentReader.js';
import { createItemMethods } from './createItemMethods.js';
import { createReminderMethods } from './createReminderMethods.js';
import { createRuleMethods } from './createRuleMethods.js';
import { createWearMonitor } from './createWearMonitor.js';

export function createEquipmentService({ equipmentStore, ...monitorDependencies }) {
  const { database, clock, events, entitlementStore } = monitorDependencies;
  const reader = createEquipmentReader({ database, clock });
  const linker = createEquipmentLinker({
    database,
    clock,
    events,
    equipmentStore,
    entitlementStore,
  });
  const ruleMethods = createRuleMethods({ database, clock, equipmentStore });
  return {
    listEquipment: reader.listEquipment,
    getEquipment: reader.getEquipment,
    getForecast: reader.getForecast,
    ...linker.queries,
    ...ruleMethods.queries,
    ...createWearMonitor(monitorDependencies, reader),
    ...guardWithPro(entitlementStore, {
      ...createItemMethods({ database, clock, equipmentStore }, reader),
      ...createReminderMethods({ clock, equipmentStore }),
      ...linker.edits,
      ...ruleMethods.edits,
    }),
  };
}
