import { useTranslation } from 'react-i18next';
import { Text } from '../../components/content/Text.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { TaskProgressScreen } from '../../components/progress/TaskProgressScreen.jsx';
import { ImportCounts } from './ImportCounts.jsx';

/** The screen of a running import. `task` is from useRunningTask, and null until it reports. */
export function ImportProgress({ title, task }) {
  const { t } = useTranslation('import');
  const { completedCount = 0, totalCount, fileFraction = 0, unpackedFraction, name } = task ?? {};

  function getCaption() {
    if (unpackedFraction > 0)
      return t('progress.unpacking', { percent: Math.round(100 * unpackedFraction) });
    return totalCount
      ? t('progress.count', { completedCount, totalCount })
      : t('progress.starting');
  }

  return (
    <TaskProgressScreen
      header={<NavigationBar isModal title={title} />}
      task={task}
      icon="file-import-outline"
      title={t('progress.title')}
      caption={getCaption()}
      fraction={totalCount ? (completedCount + fileFraction) / totalCount : 0}
      hint={t('progress.hint')}
    >
      <ImportCounts counts={task ?? {}} />
      {Boolean(name) && (
        <Text variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </Text>
      )}
    </TaskProgressScreen>
  );
}
