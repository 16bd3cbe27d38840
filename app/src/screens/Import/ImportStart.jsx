import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/content/Footnote.jsx';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { useFilePicker } from '../../components/controls/useFilePicker.js';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { formatCounts } from './importStatuses.js';

const SOURCE_ICONS = { files: 'file-outline', archives: 'folder-zip-outline' };

export function ChooseFilesButton({ label, onFilesPicked }) {
  const { isPicking, pickFiles } = useFilePicker({ allowMultiple: true }, onFilesPicked);
  return <Button label={label} isLoading={isPicking} onPress={pickFiles} />;
}

export function ImportStart({ error, lastResult, onFilesPicked, onLastResultPress }) {
  const { t } = useTranslation('import');
  const { incomingFiles } = usePlatformAdapters();

  return (
    <Screen
      header={<NavigationBar isModal title={t('title')} />}
      footer={
        <>
          <ChooseFilesButton label={t('start.choose')} onFilesPicked={onFilesPicked} />
          <Footnote isCentered icon="lock-outline" message={t('start.privacy')} />
        </>
      }
    >
      <ErrorNotice error={error} />
      <EmptyState
        icon="file-import-outline"
        title={t('start.title')}
        message={t(incomingFiles?.addDroppedFiles ? 'start.dropMessage' : 'start.message')}
      />
      {lastResult && (
        <ListCard>
          <ListRow
            leading={<IconTile icon="history" />}
            title={t('start.lastImport')}
            caption={formatCounts(lastResult, t)}
            onPress={onLastResultPress}
          />
        </ListCard>
      )}
      <ListCard>
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <ListRow
            key={source}
            leading={<IconTile icon={icon} color="textSecondary" />}
            title={t(`start.${source}.title`)}
            caption={t(`start.${source}.caption`)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
