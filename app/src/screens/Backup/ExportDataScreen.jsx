import { SECONDS_PER_MINUTE } from '@lapwing/shared/constants/time.js';
import { EXPORT_TASK_KIND } from '@lapwing/shared/export/backupFormat.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/content/Card.jsx';
import { CardHeading } from '../../components/content/CardHeading.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { SwitchRow } from '../../components/controls/SwitchRow.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { TaskProgressScreen } from '../../components/progress/TaskProgressScreen.jsx';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';
import { Notice } from '../../components/status/Notice.jsx';
import { useEstimateActivityFilesQuery } from '../../data/backup/backupApi.js';
import { useActivityCount } from '../../data/list/listApi.js';
import { useRecording } from '../../data/record/recordApi.js';
import { useRunningTask } from '../../data/tasks.js';
import { useCountText } from '../../i18n/useCountText.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { RecoveryNotice } from './LibraryNotice.jsx';
import { SkippedItems } from './SkippedItems.jsx';
import { useBackupExportWithToast } from './useBackupExportWithToast.js';
import { useLastCopyText } from './useLastCopyText.js';

function ExportProgress({ header }) {
  const { t } = useTranslation('backup');
  const { formatNumber } = useFormatter();
  const task = useRunningTask(EXPORT_TASK_KIND);
  const caption = task?.totalCount
    ? t('export.progress', {
        completed: formatNumber(task.completedCount),
        total: formatNumber(task.totalCount),
      })
    : t('starting');
  return (
    <TaskProgressScreen
      header={header}
      task={task}
      icon="export-variant"
      title={t(`export.phases.${task?.phase ?? 'backup'}`)}
      caption={caption}
      hint={t('progressHint')}
    />
  );
}

function LibraryCard() {
  const { t } = useTranslation('backup');
  const getCountText = useCountText('list');
  const activityCount = useActivityCount();
  const title =
    activityCount === undefined
      ? t('states.loading')
      : getCountText('activityCount', activityCount);
  return (
    <Card>
      <CardHeading icon="folder-zip-outline" title={title} caption={useLastCopyText()} />
      <Text color="textSecondary">{t('export.message')}</Text>
    </Card>
  );
}

function ActivityFilesRow(props) {
  const { t } = useTranslation('backup', { keyPrefix: 'export.files' });
  const { formatShortDuration } = useFormatter();
  const { data: durationS } = useEstimateActivityFilesQuery();
  const estimate =
    durationS < SECONDS_PER_MINUTE
      ? t('shortEstimate')
      : t('estimate', { duration: formatShortDuration(durationS) });
  const caption = durationS === undefined ? t('caption') : `${t('caption')} ${estimate}`;
  return <SwitchRow icon="map-marker-path" title={t('title')} caption={caption} {...props} />;
}

export function ExportDataScreen() {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatter();
  const { isRunning, error, unsavedFile, finishedAtMs, skippedItems, exportBackup, saveFile } =
    useBackupExportWithToast();
  const recording = useRecording();
  const [hasActivityFiles, setHasActivityFiles] = useState(false);
  const header = <NavigationBar isModal title={t('export.title')} />;
  if (isRunning) return <ExportProgress header={header} />;

  return (
    <Screen
      header={header}
      footer={
        <Button
          variant={unsavedFile ? 'tonal' : 'primary'}
          label={t(unsavedFile ? 'export.restart' : 'export.start')}
          onPress={() => exportBackup({ hasActivityFiles })}
        />
      }
    >
      <ErrorNotice error={error} />
      {unsavedFile && (
        <Notice
          tone="warning"
          message={t('export.unsaved', { time: formatDate(finishedAtMs, { style: 'dateTime' }) })}
          actionLabel={t('actions.save')}
          onActionPress={() => saveFile(unsavedFile)}
        />
      )}
      {recording && <Notice message={t('export.recording')} />}
      <RecoveryNotice />
      <SkippedItems operation="export" items={skippedItems} />
      <LibraryCard />
      <SectionLabel title={t('export.contents')} />
      <ListCard>
        <ListRow
          icon="backup-restore"
          title={t('export.backup.title')}
          caption={t('export.backup.caption')}
        />
        <ListRow icon="table" title={t('export.csv.title')} caption={t('export.csv.caption')} />
        <ActivityFilesRow value={hasActivityFiles} onChange={setHasActivityFiles} />
      </ListCard>
      <Footnote icon="lock-open-variant-outline" message={t('export.privacy')} />
    </Screen>
  );
}
