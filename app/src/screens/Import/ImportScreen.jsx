import { FILE_IMPORT_TASK_KIND } from '@lapwing/shared/schemas/fileImport.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFileImport } from '../../data/import/useFileImport.js';
import { useRunningTask } from '../../data/tasks.js';
import { ImportProgress } from './ImportProgress.jsx';
import { ImportResult } from './ImportResult.jsx';
import { ChooseFilesButton, ImportStart } from './ImportStart.jsx';

export function ImportScreen({ route }) {
  const { t } = useTranslation('import');
  const { result, error, isRunning, isUndoing, importFiles, undoImport } = useFileImport();
  const task = useRunningTask(FILE_IMPORT_TASK_KIND);
  // A result from an earlier visit stays behind the "Last import" row.
  const [showsResult, setShowsResult] = useState(false);
  if (isRunning && !showsResult) setShowsResult(true);

  if (isRunning) return <ImportProgress title={t('title')} task={task} />;
  if (result && (showsResult || route.params?.showsResult)) {
    return (
      <ImportResult
        title={t('title')}
        result={result}
        countText={t(
          result.files.some(({ row }) => row) ? 'result.entryCount' : 'result.fileCount',
          { count: result.files.length },
        )}
        isUndoing={isUndoing}
        onUndo={undoImport}
        retryButton={<ChooseFilesButton label={t('result.retry')} onFilesPicked={importFiles} />}
      />
    );
  }
  return (
    <ImportStart
      error={error}
      lastResult={result}
      onFilesPicked={importFiles}
      onLastResultPress={() => setShowsResult(true)}
    />
  );
}
