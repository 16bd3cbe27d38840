import { groupItems } from '@lapwing/shared/equipment/maintenance.js';
import { useMemo } from 'react';
import { api } from '../api.js';
import { useEntitlement } from '../subscription/useEntitlement.js';

const NO_ITEMS = [];

const equipmentApi = api.injectEndpoints({
  endpoints(build) {
    // The entitlement topic also fires on each return to the foreground, when the date may have changed.
    const defineQuery = (methodName, toArguments = argument => [argument]) =>
      build.query({
        query: argument => [`equipment.${methodName}`, ...toArguments(argument)],
        providesTags: ['activities', 'equipment', 'entitlement'],
      });
    return {
      listEquipment: defineQuery('listEquipment'),
      getEquipment: defineQuery('getEquipment'),
      getForecast: defineQuery('getForecast'),
      getPastActivityTotals: defineQuery('getPastActivityTotals'),
      previewRules: defineQuery('previewRules', ({ equipmentId, rules }) => [equipmentId, rules]),
      listRuleChoices: defineQuery('listRuleChoices'),
      countMissingEquipment: defineQuery('countMissingEquipment'),
      listMissingEquipment: defineQuery('listMissingEquipment'),
      changeEquipment: build.mutation({
        query: ([methodName, ...args]) => [`equipment.${methodName}`, ...args],
      }),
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

/** Returns `changeEquipment(methodName, ...args)`, which calls the equipment service. */
export function useChangeEquipment() {
  const [runMutation] = equipmentApi.useChangeEquipmentMutation();
  return (...call) => runMutation(call).unwrap();
}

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
