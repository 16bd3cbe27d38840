import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { IconButton } from '../../components/controls/IconButton.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ConfirmDialog, useConfirmation } from '../../components/overlay/ConfirmDialog.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { usePlatformAdapters } from '../../data/dependencies.js';
import {
  useAddStreetMapMutation,
  useListStreetMapsQuery,
  useRemoveStreetMapMutation,
} from '../../data/detail/detailApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';

const BYTES_PER_MEGABYTE = 1e6;

/** Returns `{pickStreetMap, isBusy, error}`. The picker's own copy of a large file counts as busy. */
function useStreetMapPicker() {
  const { filePicker } = usePlatformAdapters();
  const [addStreetMap] = useAddStreetMapMutation();
  const [state, setState] = useState({ isBusy: false });

  async function pickAndAdd() {
    const files = await filePicker.pickFiles({ allowMultiple: false });
    try {
      if (files.length > 0) await addStreetMap(files[0]).unwrap();
    } finally {
      await filePicker.releaseFiles(files);
    }
  }

  function pickStreetMap() {
    setState({ isBusy: true });
    pickAndAdd().then(
      () => setState({ isBusy: false }),
      error => setState({ isBusy: false, error }),
    );
  }

  return { ...state, pickStreetMap };
}

function StreetMapRow({ streetMap: { id, name, sizeBytes, isAvailable, isBundled } }) {
  const { t } = useTranslation('detail');
  const size = useFormatter().formatNumber(Math.ceil(sizeBytes / BYTES_PER_MEGABYTE));
  const [removeStreetMap] = useRemoveStreetMapMutation();
  const confirmation = useConfirmation(() => removeStreetMap(id).unwrap());

  if (isBundled) {
    return <ListRow icon="map-outline" title={name} caption={t('streetMaps.bundled', { size })} />;
  }
  return (
    <>
      <ListRow
        icon={isAvailable ? 'map-outline' : 'alert'}
        title={name}
        caption={isAvailable ? t('streetMaps.size', { size }) : t('streetMaps.missing')}
        trailing={
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('streetMaps.removeNamed', { name })}
            onPress={confirmation.open}
          />
        }
      />
      <ConfirmDialog
        isDestructive
        {...confirmation.dialogProps}
        title={t('streetMaps.removeTitle')}
        message={t('streetMaps.removeMessage', { name })}
        confirmLabel={t('streetMaps.remove')}
      />
    </>
  );
}

export function StreetMapsScreen() {
  const { t } = useTranslation('detail');
  const query = useListStreetMapsQuery();
  const { pickStreetMap, isBusy, error } = useStreetMapPicker();
  const emptyState = (
    <EmptyState
      icon="map-outline"
      title={t('streetMaps.emptyTitle')}
      message={t('streetMaps.emptyMessage')}
    />
  );
  const footer = (
    <>
      <ErrorNotice error={error} />
      <Button icon="plus" label={t('streetMaps.add')} isLoading={isBusy} onPress={pickStreetMap} />
    </>
  );
  return (
    <Screen header={<NavigationBar title={t('streetMaps.title')} />} footer={footer}>
      <QueryView query={query} empty={emptyState}>
        {streetMaps => (
          <ListCard>
            {streetMaps.map(streetMap => (
              <StreetMapRow key={streetMap.id} streetMap={streetMap} />
            ))}
          </ListCard>
        )}
      </QueryView>
      <Footnote icon="information-outline" message={t('streetMaps.source')} />
    </Screen>
  );
}
