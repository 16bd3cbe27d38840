import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { Card } from '../../components/Card.jsx';
import { Footnote } from '../../components/Footnote.jsx';
import { NavigationBar } from '../../components/NavigationBar.jsx';
import { ProgressBar } from '../../components/ProgressBar.jsx';
import { Screen } from '../../components/Screen.jsx';
import { Text } from '../../components/Text.jsx';
import { ImportCounts } from './ImportCounts.jsx';
import { ImportHeading } from './ImportHeading.jsx';

/** The screen of a running import. `task` is from useRunningTask, and null until it reports. */
export function ImportProgress({ title, task }) {
  const { t } = useTranslation('import');
  const [cancelledTaskId, setCancelledTaskId] = useState();
  const { completedCount = 0, totalCount, fileFraction = 0, name } = task ?? {};

  function cancelImport() {
    setCancelledTaskId(task.taskId);
    task.cancelTask();
  }

  return (
    <Screen
      header={<NavigationBar isModal title={title} />}
      footer={
        <Button
          variant="tonal"
          label={t('actions.cancel')}
          isDisabled={!task || task.taskId === cancelledTaskId}
          onPress={cancelImport}
        />
      }
    >
      <Card>
        <ImportHeading
          icon="file-import-outline"
          title={t('progress.title')}
          caption={
            totalCount
              ? t('progress.count', { completedCount, totalCount })
              : t('progress.starting')
          }
        />
        <ProgressBar
          label={t('progress.title')}
          fraction={totalCount ? (completedCount + fileFraction) / totalCount : 0}
          height={10}
        />
        <ImportCounts counts={task ?? {}} />
        {Boolean(name) && (
          <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {name}
          </Text>
        )}
      </Card>
      <Footnote isCentered message={t('progress.hint')} />
    </Screen>
  );
}
