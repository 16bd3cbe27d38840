import { groupItems } from '@lapwing/shared/equipment/maintenance.js';
import { useMemo } from 'react';
import { api } from '../api.js';
import { useEntitlement } from '../subscription/subscriptionApi.js';

const NO_ITEMS = [];

const equipmentApi = api.injectEndpoints({
  endpoints(build) {
    // The entitlement topic also fires on each return to the foreground, when the date may have changed.
    const defineQuery = (methodPath, toArguments = argument => [argument]) =>
      build.query({
        query: argument => [methodPath, ...toArguments(argument)],
        providesTags: ['activities', 'equipment', 'entitlement'],
      });
    return {
      listEquipment: defineQuery('equipment.listEquipment'),
      getEquipment: defineQuery('equipment.getEquipment'),
      getForecast: defineQuery('equipment.getForecast'),
      getPastActivityTotals: defineQuery('equipment.getPastActivityTotals'),
      previewRules: defineQuery('equipment.previewRules', ({ equipmentId, rules }) => [
        equipmentId,
        rules,
      ]),
      listRuleChoices: defineQuery('equipment.listRuleChoices'),
      countMissingEquipment: defineQuery('equipment.countMissingEquipment'),
      listMissingEquipment: defineQuery('equipment.listMissingEquipment'),
    };
  },
});

export const {
  useGetEquipmentQuery,
  useGetForecastQuery,
  useGetPastActivityTotalsQuery,
  useListEquipmentQuery,
  useListMissingEquipmentQuery,
  useListRuleChoicesQuery,
  usePreviewRulesQuery,
} = equipmentApi;

/** Every item, for the screens outside Pro: none for a user who has never subscribed. */
export function useEquipmentItems() {
  const skip = useEntitlement().status === 'none';
  return useListEquipmentQuery(undefined, { skip }).currentData ?? NO_ITEMS;
}

/** The entries of groupItems that are worn or have a service due. */
export function useAttentionEntries() {
  const items = useEquipmentItems();
  return useMemo(() => groupItems(items).attention, [items]);
}

export function useMissingEquipmentCount() {
  const skip = !useEntitlement().canEdit;
  return equipmentApi.useCountMissingEquipmentQuery(undefined, { skip }).currentData ?? 0;
}
