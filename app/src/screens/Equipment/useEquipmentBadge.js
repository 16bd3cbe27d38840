import { useTranslation } from 'react-i18next';
import { useAttentionEntries } from '../../data/equipment/equipmentApi.js';

export function useEquipmentBadge() {
  const { t } = useTranslation('equipment');
  const count = useAttentionEntries().length;
  return count > 0 ? { count, label: t('notices.summary.title', { count }) } : null;
}
