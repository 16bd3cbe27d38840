import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/content/Badge.jsx';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { PagedList, usePageLimit } from '../../components/layout/PagedList.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import {
  useListPastImportsQuery,
  useUndoPastImportMutation,
} from '../../data/sources/sourcesApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { formatCounts } from '../Import/importStatuses.js';
import { useUndoImportDialog } from '../Import/useUndoImportDialog.jsx';

const KIND_ICONS = {
  file: 'file-import-outline',
  health: 'watch',
  service: 'cloud-download-outline',
  device: 'usb',
};

function PastImportCard({ batch, style }) {
  const { t } = useTranslation('sources');
  const { t: translateImport } = useTranslation('import');
  const { formatDate } = useFormatter();
  const [undoImport, { isLoading }] = useUndoPastImportMutation();
  const { openDialog, dialog } = useUndoImportDialog(() => undoImport(batch.id).unwrap());
  const { kind, startedAtMs, isUndone } = batch;
  const name =
    kind === 'service'
      ? t(`connections:services.${batch.name}.name`)
      : (batch.name ?? t(`imports.kinds.${kind}`));
  const date = formatDate(startedAtMs, { style: 'dateTime' });
  return (
    <View style={style}>
      <ListCard>
        <ListRow
          leading={
            <IconTile icon={KIND_ICONS[kind]} color={isUndone ? 'textSecondary' : undefined} />
          }
          title={name}
          caption={`${date}\n${formatCounts(batch, translateImport)}`}
          trailing={
            isUndone ? (
              <Badge label={t('imports.isUndone')} />
            ) : (
              <Button
                isCompact
                variant="tonal"
                label={t('imports.undo')}
                aria-label={t('imports.undoNamed', { name, date })}
                isLoading={isLoading}
                onPress={openDialog}
              />
            )
          }
        />
      </ListCard>
      {dialog}
    </View>
  );
}

export function PastImportsScreen() {
  const { t } = useTranslation('sources', { keyPrefix: 'imports' });
  const { limit, loadMore } = usePageLimit();
  return (
    <Screen isScrollable={false} header={<NavigationBar title={t('title')} />}>
      <QueryView
        query={useListPastImportsQuery(limit)}
        isEmpty={({ imports }) => imports.length === 0}
        empty={<EmptyState icon="history" title={t('emptyTitle')} message={t('emptyMessage')} />}
      >
        {({ imports, hasMore }) => (
          <PagedList
            items={imports}
            onLoadMore={hasMore && imports.length === limit ? loadMore : undefined}
            renderItem={(batch, style) => (
              <PastImportCard key={batch.id} batch={batch} style={style} />
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}
