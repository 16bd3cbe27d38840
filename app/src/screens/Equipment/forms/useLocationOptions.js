import { listActiveBikes } from '@lapwing/shared/equipment/maintenance.js';
import { useTranslation } from 'react-i18next';

/** Where a part can be: each active bike, then the shelf, whose value is null. */
export function useLocationOptions(items) {
  const { t } = useTranslation('equipment');
  return [
    ...listActiveBikes(items).map(({ id, name }) => ({ value: id, label: name, icon: 'bike' })),
    { value: null, label: t('shelf'), icon: 'package-variant-closed' },
  ];
}
