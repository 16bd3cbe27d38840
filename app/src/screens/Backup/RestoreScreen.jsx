import { RESTORE_TASK_KIND } from '@lapwing/shared/export/backupFormat.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { TaskProgressScreen } from '../../components/progress/TaskProgressScreen.jsx';
import { useDescribeBackupQuery } from '../../data/backup/backupApi.js';
import { useRestore } from '../../data/backup/useRestore.js';
import { usePrepareDatabaseBackupMutation } from '../../data/recovery/recoveryApi.js';
import { useRunningTask } from '../../data/tasks.js';
import { RecoveryProgress } from '../Recovery/RecoveryProgress.jsx';
import { RestorePreview } from './RestorePreview.jsx';
import { getOutcomeKey, RestoreResult } from './RestoreResult.jsx';
import { RestoreStart } from './RestoreStart.jsx';

function RestoreProgress({ header }) {
  const { t } = useTranslation('backup');
  const task = useRunningTask(RESTORE_TASK_KIND);
  const phase = task?.phase ?? 'checking';
  return (
    <TaskProgressScreen
      header={header}
      task={task}
      icon="backup-restore"
      title={t(`restore.${phase}.title`)}
      caption={t(`restore.${phase}.caption`)}
      hint={t('progressHint')}
    />
  );
}

/** The route's `file` parameter is the picked backup. Import passes one that it was given. */
export function RestoreScreen({ navigation, route }) {
  const { t } = useTranslation('backup');
  const file = route.params?.file;
  const { result, error, isRunning, restoreFile } = useRestore(file);
  const backupQuery = useDescribeBackupQuery(file?.path, { skip: !file });
  const [prepareBackup, { isLoading: isPreparing }] = usePrepareDatabaseBackupMutation();
  // The outcome of an earlier visit's restore is not shown.
  const [showsOutcome, setShowsOutcome] = useState(false);
  if (isRunning && !showsOutcome) setShowsOutcome(true);
  const header = <NavigationBar isModal title={t('restore.title')} />;

  async function startRestore(options) {
    setShowsOutcome(true);
    const restoring = restoreFile(options);
    navigation.setParams({ file: undefined });
    const outcome = await restoring;
    if (navigation.isFocused()) return;
    if (outcome.error) showErrorToast(outcome.error);
    else showToast({ message: t(`${getOutcomeKey(outcome.data)}.title`) });
  }

  const selectFile = pickedFile => navigation.setParams({ file: pickedFile });

  if (isPreparing) return <RecoveryProgress header={header} />;
  if (isRunning) return <RestoreProgress header={header} />;
  if (file && backupQuery.currentData) {
    return (
      <RestorePreview header={header} backup={backupQuery.currentData} onRestore={startRestore} />
    );
  }
  if (!file && showsOutcome && result) return <RestoreResult header={header} result={result} />;
  return (
    <RestoreStart
      header={header}
      error={file ? backupQuery.error : showsOutcome && error}
      isReading={backupQuery.isFetching}
      onFilePicked={selectFile}
      onBackupPress={fileName => prepareBackup(fileName).unwrap().then(selectFile, showErrorToast)}
    />
  );
}
