import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ConfirmDialog } from '../../components/overlay/ConfirmDialog.jsx';
import { showToast } from '../../components/overlay/Toast.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';
import { Notice } from '../../components/status/Notice.jsx';
import { useDeleteAllData } from '../../data/backup/backupApi.js';
import { useServices } from '../../data/dependencies.js';
import { useActivityCount } from '../../data/list/listApi.js';
import { useRecording } from '../../data/record/recordApi.js';
import { useListOutdatedPeerNamesQuery } from '../../data/sync/syncApi.js';
import { useCountText } from '../../i18n/useCountText.js';
import { useLastCopyText } from './useLastCopyText.js';

function UnsyncedNotice() {
  const { t } = useTranslation('backup');
  const { data: names = [] } = useListOutdatedPeerNamesQuery(undefined, {
    skip: !useServices().sync,
  });
  if (names.length === 0) return null;
  return <Notice tone="warning" message={t('delete.unsynced', { names: names.join(', ') })} />;
}

export function DeleteDataScreen({ navigation }) {
  const { t } = useTranslation('backup');
  const getCountText = useCountText('backup');
  const activityCount = useActivityCount();
  const lastCopyText = useLastCopyText();
  const isRecording = Boolean(useRecording());
  const { deleteAllData, isDeleting, error } = useDeleteAllData();
  const dialog = useOverlay();
  const question =
    activityCount > 0 ? getCountText('delete.question', activityCount) : t('delete.emptyQuestion');

  async function confirmDeletion() {
    const isDeleted = await deleteAllData();
    dialog.close();
    if (!isDeleted) return;
    navigation.navigate('Activities');
    showToast({ message: t('delete.done') });
  }

  return (
    <Screen
      header={<NavigationBar isModal title={t('delete.title')} />}
      footer={
        <>
          <Button
            label={t('delete.exportFirst')}
            onPress={() => navigation.navigate('ExportData')}
          />
          <Button
            variant="danger"
            label={t('delete.title')}
            isDisabled={isRecording}
            onPress={dialog.open}
          />
        </>
      }
    >
      <ErrorNotice error={error} />
      {isRecording && <Notice tone="warning" message={t('errors.delete_during_recording')} />}
      <UnsyncedNotice />
      <EmptyState
        icon="trash-can-outline"
        iconColor="dangerText"
        title={t('delete.heading')}
        message={t('delete.message')}
      />
      <ListCard>
        <ListRow icon="history" title={lastCopyText} caption={t('delete.noAccount')} />
        <ListRow
          icon="shield-check-outline"
          title={t('delete.kept')}
          caption={t('delete.keptCaption')}
        />
      </ListCard>
      <ConfirmDialog
        isVisible={dialog.isVisible || isDeleting}
        isDestructive
        title={question}
        message={t('delete.warning')}
        confirmLabel={t('actions.delete')}
        isLoading={isDeleting}
        onConfirm={confirmDeletion}
        onCancel={dialog.close}
      >
        <UnsyncedNotice />
      </ConfirmDialog>
    </Screen>
  );
}
