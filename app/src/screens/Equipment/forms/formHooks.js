import { listPossibleHolders } from '@lapwing/shared/equipment/partMoves.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '../../../components/form/useZodForm.js';
import { showErrorToast } from '../../../components/overlay/Toast.jsx';
import { useServiceCall } from '../../../data/api.js';
import { TYPE_ICONS } from '../EquipmentIcon.jsx';

/** A form whose `timeMs` starts at now. `toRequest(values)` drops it unless the user changed it. */
export function useEventForm(schema, defaultValues) {
  const [openedAtMs] = useState(Date.now);
  return {
    form: useZodForm(schema, { defaultValues: { ...defaultValues, timeMs: openedAtMs } }),
    toRequest: ({ timeMs, ...values }) => (timeMs === openedAtMs ? values : { ...values, timeMs }),
  };
}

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

/** Returns a function that asks for permission to warn through the system's notifications. */
export function useNotificationRequest() {
  const callService = useServiceCall();
  return () => void callService('equipment.requestNotificationPermission').catch(showErrorToast);
}
