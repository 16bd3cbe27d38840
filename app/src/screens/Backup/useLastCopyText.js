import { useTranslation } from 'react-i18next';
import { useGetLastExportTimeQuery } from '../../data/backup/backupApi.js';
import { useServices } from '../../data/dependencies.js';
import { useGetSyncStatusQuery } from '../../data/sync/syncApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';

/** Says when the library was last exported or synced, whichever is later; null while it loads. */
export function useLastCopyText() {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatter();
  const exportQuery = useGetLastExportTimeQuery();
  const syncQuery = useGetSyncStatusQuery(undefined, { skip: !useServices().sync });
  if (exportQuery.isLoading || syncQuery.isLoading) return null;
  const timeMs = Math.max(exportQuery.data ?? 0, syncQuery.data?.lastSyncAtMs ?? 0);
  if (timeMs === 0) return t('lastCopy.none');
  const kind = timeMs === exportQuery.data ? 'export' : 'sync';
  return t(`lastCopy.${kind}`, { date: formatDate(timeMs) });
}
