import { useTranslation } from 'react-i18next';
import { LinkRow } from '../../components/content/LinkRow.jsx';
import { useRecoveryStatusQuery } from '../../data/recovery/recoveryApi.js';
import { useLastCopyText } from './useLastCopyText.js';

function RecoveryRow() {
  const { t } = useTranslation('recovery');
  const { state = 'ok', damagedFileName } = useRecoveryStatusQuery().data ?? {};
  if (state === 'ok' && !damagedFileName) return null;
  return (
    <LinkRow
      icon="database-alert-outline"
      iconColor={state === 'ok' ? undefined : 'dangerText'}
      title={t('title')}
      caption={t(`${state}.notice`)}
      routeName="Recovery"
    />
  );
}

export function BackupSettingsRows() {
  const { t } = useTranslation('backup');
  return (
    <>
      <LinkRow
        icon="export-variant"
        title={t('export.title')}
        caption={useLastCopyText()}
        routeName="ExportData"
      />
      <LinkRow icon="backup-restore" title={t('restore.row')} routeName="Restore" />
      <RecoveryRow />
      <LinkRow
        isDestructive
        icon="trash-can-outline"
        title={t('delete.title')}
        routeName="DeleteData"
      />
    </>
  );
}
