import { RESTORE_TASK_KIND } from '@lapwing/shared/export/backupFormat.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/content/Card.jsx';
import { CardHeading } from '../../components/content/CardHeading.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { SwitchRow } from '../../components/controls/SwitchRow.jsx';
import { useFilePicker } from '../../components/controls/useFilePicker.js';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { TaskProgressScreen } from '../../components/progress/TaskProgressScreen.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';
import { Notice } from '../../components/status/Notice.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useDescribeBackupQuery, useRestore } from '../../data/backup/backupApi.js';
import { useServices } from '../../data/dependencies.js';
import {
  useListDatabaseBackupsQuery,
  usePrepareDatabaseBackupMutation,
  useRecoveryStatusQuery,
} from '../../data/recovery/recoveryApi.js';
import { useRunningTask } from '../../data/tasks.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { RecoveryProgress } from '../Recovery/RecoveryProgress.jsx';
import { RecoveryNotice } from './LibraryNotice.jsx';
import { RecordCounts } from './RecordCounts.jsx';
import { SkippedItems } from './SkippedItems.jsx';

/** The desktop's own backups. */
function DatabaseBackups({ onBackupPress }) {
  const { t } = useTranslation('recovery', { keyPrefix: 'backups' });
  const { formatDate } = useFormatter();
  const renderRow = ({ fileName, timeMs }) => {
    const [kind] = fileName.split('-');
    const title = formatDate(timeMs, { style: 'dateTime' });
    return (
      <ListRow
        key={fileName}
        icon="history"
        title={title}
        caption={kind !== 'daily' && t(kind)}
        onPress={() => onBackupPress(fileName)}
      />
    );
  };
  return (
    <>
      <SectionLabel title={t('title')} />
      <QueryView
        query={useListDatabaseBackupsQuery()}
        empty={<Text color="textSecondary">{t('empty')}</Text>}
      >
        {backups => <ListCard>{backups.map(renderRow)}</ListCard>}
      </QueryView>
    </>
  );
}

function RestoreStart({ header, error, isReading, onFilePicked, onBackupPress }) {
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

function RestorePreview({ header, backup: { createdAt, recordCounts }, onRestore }) {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatter();
  const [restoresSettings, setRestoresSettings] = useState(true);
  return (
    <Screen
      header={header}
      footer={<Button label={t('restore.start')} onPress={() => onRestore({ restoresSettings })} />}
    >
      <Card>
        <CardHeading
          icon="folder-zip-outline"
          title={t('restore.backup')}
          caption={t('restore.createdAt', {
            time: formatDate(Date.parse(createdAt), { style: 'dateTime' }),
          })}
        />
      </Card>
      <RecordCounts countsByTable={recordCounts} />
      <ListCard>
        <SwitchRow
          icon="cog-outline"
          title={t('restore.settings')}
          caption={t('restore.settingsCaption')}
          value={restoresSettings}
          onChange={setRestoresSettings}
        />
      </ListCard>
      <Notice message={t('restore.mergeRule')} />
    </Screen>
  );
}

const hasChanges = ({ writtenCounts }) => Object.keys(writtenCounts).length > 0;

/** The key of the strings that describe `result`. */
function getOutcomeKey(result) {
  if (result.isCancelled) return 'restore.cancelled';
  return hasChanges(result) ? 'restore.finished' : 'restore.unchanged';
}

function RestoreResult({ header, result }) {
  const { t } = useTranslation('backup');
  const { navigate } = useNavigation();
  const outcomeKey = getOutcomeKey(result);
  return (
    <Screen
      header={header}
      footer={
        <Button label={t('restore.view')} onPress={() => navigate('Activities', { filter: {} })} />
      }
    >
      <EmptyState
        icon={result.isCancelled ? 'stop-circle-outline' : 'check-bold'}
        iconColor={result.isCancelled ? 'warningText' : 'successText'}
        title={t(`${outcomeKey}.title`)}
        message={t(`${outcomeKey}.caption`)}
      />
      {hasChanges(result) && <RecordCounts countsByTable={result.writtenCounts} />}
      <SkippedItems operation="restore" items={result.skippedItems} />
    </Screen>
  );
}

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
