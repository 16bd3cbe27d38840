// What the rules will link to an activity that is not saved yet.
import { toLocalDate } from '@lapwing/shared/calc/localTime.js';
import { listIds } from '@lapwing/shared/collections.js';
import { PHONE_DEVICE_NAME } from '@lapwing/shared/constants/hardware.js';
import { MAX_START_TIME_MS } from '@lapwing/shared/constants/limits.js';
import {
  adaptEquipmentIds,
  replaceRetiredIds,
  selectRuleItems,
} from '@lapwing/shared/equipment/equipmentRules.js';
import { getSlot } from '@lapwing/shared/equipment/equipmentTypes.js';
import { xor } from 'es-toolkit/array';
import { useState } from 'react';
import { getDeviceUtcOffsetS } from '../../i18n/deviceTime.js';
import { useServices } from '../dependencies.js';
import { useGetSensorStatusQuery } from '../record/recordApi.js';
import { useToday } from '../useToday.js';
import { useEquipmentItems } from './equipmentApi.js';

/** Without `startTimeMs`, the activity starts today, after every retirement and handover so far. */
function usePlannedActivity({ startTimeMs, tags = [], sensors = [], deviceNames = [], ...kind }) {
  const today = useToday();
  return {
    ...kind,
    tags,
    sensors,
    deviceNames,
    isIndoor: Boolean(kind.isIndoor),
    startTimeMs: startTimeMs ?? MAX_START_TIME_MS,
    localDate: startTimeMs ? toLocalDate(startTimeMs, getDeviceUtcOffsetS(startTimeMs)) : today,
  };
}

export const describeRecording = ({ sport, subSport, isIndoor, sensors, startTimeMs }) => ({
  sport,
  subSport,
  isIndoor,
  sensors,
  startTimeMs,
  deviceNames: [PHONE_DEVICE_NAME],
});

/** The items with `equipmentIds` or, if that is null, those that the rules give `conditions`. */
export function useSelectedItems(equipmentIds, conditions = {}) {
  const items = useEquipmentItems();
  const activity = usePlannedActivity(conditions);
  const selectedIds = equipmentIds ?? listIds(selectRuleItems(items, activity));
  return items.filter(({ id }) => selectedIds.includes(id));
}

/** None on a host without Bluetooth. */
export function usePairedSensors() {
  const skip = !useServices().sensors;
  return useGetSensorStatusQuery(undefined, { skip }).data?.pairedSensors ?? [];
}

/**
 * The equipment of the next recording of `{sport, subSport, isIndoor}`. `equipmentIds` is null until the
 * user chooses. A choice then follows replacements and the other conditions, and holds for one sport.
 */
export function useRecordingEquipment(kind) {
  const items = useEquipmentItems();
  const sensors = usePairedSensors().filter(({ isConnected }) => isConnected);
  const conditions = describeRecording({ ...kind, sensors });
  const activity = usePlannedActivity(conditions);
  const [choice, setChoice] = useState(null);

  function chooseEquipment(equipmentIds) {
    const changedIds = xor(equipmentIds, listIds(selectRuleItems(items, activity)));
    const chosenSlots = items.filter(({ id }) => changedIds.includes(id)).map(getSlot);
    setChoice({ ...activity, equipmentIds, chosenSlots });
  }

  function getAdaptedIds() {
    const chosen = { ...choice, localDate: activity.localDate };
    const equipmentIds = replaceRetiredIds(items, choice.equipmentIds, chosen);
    return adaptEquipmentIds(items, { ...chosen, equipmentIds }, activity);
  }

  const equipmentIds = choice?.sport === kind.sport ? getAdaptedIds() : null;
  return {
    equipmentIds,
    selectedItems: useSelectedItems(equipmentIds, conditions),
    chooseEquipment,
  };
}
