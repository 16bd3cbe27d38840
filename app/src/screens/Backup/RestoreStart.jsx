import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button.jsx';
import { useFilePicker } from '../../components/controls/useFilePicker.js';
import { Screen } from '../../components/layout/Screen.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';
import { useServices } from '../../data/dependencies.js';
import { useRecoveryStatusQuery } from '../../data/recovery/recoveryApi.js';
import { DatabaseBackups } from './DatabaseBackups.jsx';
import { RecoveryNotice } from './LibraryNotice.jsx';

export function RestoreStart({ header, error, isReading, onFilePicked, onBackupPress }) {
  const { t } = useTranslation('backup');
  const { isPicking, pickFiles } = useFilePicker({ allowMultiple: false }, ([file]) =>
    onFilePicked(file),
  );
  const hasDatabaseBackups = Boolean(useServices().recovery?.listBackups);
  // A restore cannot replace what is damaged in the file that is in use.
  const isDamaged = useRecoveryStatusQuery().data?.state === 'damaged';
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('restore.choose')}
          isLoading={isPicking || isReading}
          onPress={pickFiles}
        />
      }
    >
      <ErrorNotice error={error} />
      {isDamaged && <RecoveryNotice />}
      <EmptyState icon="backup-restore" title={t('restore.row')} message={t('restore.message')} />
      {hasDatabaseBackups && <DatabaseBackups onBackupPress={onBackupPress} />}
    </Screen>
  );
}
