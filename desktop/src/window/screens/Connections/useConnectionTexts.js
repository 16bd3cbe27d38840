import { useFormatter } from '@lapwing/app/src/i18n/useFormatter.js';
import { useTranslation } from 'react-i18next';

export function useConnectionTexts() {
  const { t } = useTranslation('connections');
  const { formatDate } = useFormatter();
  const formatTime = timeMs => formatDate(timeMs, { style: 'dateTime' });
  return {
    t,
    formatTime,
    describeLastImport: lastImport =>
      lastImport
        ? t('lastImport', { count: lastImport.importedCount, time: formatTime(lastImport.timeMs) })
        : t('noImport'),
  };
}
