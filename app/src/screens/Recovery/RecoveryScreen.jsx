import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { TextButton } from '../../components/controls/TextButton.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { ConfirmDialog, useConfirmation } from '../../components/overlay/ConfirmDialog.jsx';
import { showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { useActivityCount } from '../../data/list/listApi.js';
import {
  useExportReadableMutation,
  useFinishRecoveryMutation,
  useRecoverLibraryMutation,
  useRecoveryStatusQuery,
  useSetAsideLibraryMutation,
} from '../../data/recovery/recoveryApi.js';
import { useCountText } from '../../i18n/useCountText.js';
import { SkippedItems } from '../Backup/SkippedItems.jsx';
import { RecoveryProgress } from './RecoveryProgress.jsx';

function StateMessage({ state }) {
  const { t } = useTranslation('recovery');
  const getCountText = useCountText('recovery');
  const activityCount = useActivityCount();
  const countText = activityCount >= 0 && getCountText('ok.message', activityCount);
  const isOk = state === 'ok';
  return (
    <EmptyState
      icon={isOk ? 'check-bold' : 'database-alert-outline'}
      iconColor={isOk ? 'successText' : 'dangerText'}
      title={t(`${state}.title`)}
      message={isOk ? countText : t(`${state}.message`)}
      style={styles.explanation}
    />
  );
}

/** A row whose `onPress` needs an undamaged file, so it asks to set a damaged one aside first. */
function NewFileRow({ state, onPress, ...rowProps }) {
  const { t } = useTranslation('recovery', { keyPrefix: 'confirm' });
  const [setAsideLibrary] = useSetAsideLibraryMutation();
  const { open, dialogProps } = useConfirmation(() => setAsideLibrary().unwrap().then(onPress));
  return (
    <>
      <ListRow {...rowProps} onPress={state === 'damaged' ? open : onPress} />
      <ConfirmDialog
        {...dialogProps}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('action')}
      />
    </>
  );
}

function RecoveryOptions({ state, onRecover, onExport }) {
  const { t } = useTranslation('recovery');
  const { navigate } = useNavigation();
  const [finishRecovery] = useFinishRecoveryMutation();
  return (
    <ListCard>
      {state !== 'missing' && (
        <ListRow
          icon="export-variant"
          title={t('export.title')}
          caption={t('export.caption')}
          onPress={onExport}
        />
      )}
      <NewFileRow
        state={state}
        icon="backup-restore"
        title={t('restore.title')}
        caption={t('restore.caption')}
        onPress={() => navigate('Restore')}
      />
      <NewFileRow
        state={state}
        icon="sync"
        title={t(state === 'ok' ? 'sync' : 'restart.title')}
        caption={t('restart.caption')}
        onPress={() => finishRecovery().then(() => navigate('Sync'))}
      />
      {state === 'ok' && (
        <ListRow
          icon="database-search-outline"
          title={t('repeat.title')}
          caption={t('repeat.caption')}
          onPress={onRecover}
        />
      )}
    </ListCard>
  );
}

function RecoveryFooter({ state, onRecover }) {
  const { t } = useTranslation('recovery');
  const { navigate } = useNavigation();
  const [finishRecovery] = useFinishRecoveryMutation();
  const showActivities = () => navigate('Activities', { filter: {} });
  if (state === 'ok') return <Button label={t('backup:restore.view')} onPress={showActivities} />;
  return (
    <>
      {state !== 'missing' && <Button label={t('recover')} onPress={onRecover} />}
      {state !== 'damaged' && (
        <TextButton
          label={t('finish')}
          onPress={() => finishRecovery().unwrap().then(showActivities, showErrorToast)}
        />
      )}
    </>
  );
}

export function RecoveryScreen() {
  const { t } = useTranslation('recovery');
  const { shareSheet } = usePlatformAdapters();
  const query = useRecoveryStatusQuery();
  const [recoverLibrary, recovery] = useRecoverLibraryMutation({ fixedCacheKey: 'recovery' });
  const [exportFile, fileExport] = useExportReadableMutation({
    fixedCacheKey: 'recoveryExport',
  });
  const header = <NavigationBar isModal title={t('title')} />;
  if (recovery.isLoading || fileExport.isLoading) return <RecoveryProgress header={header} />;

  function startRecovery() {
    fileExport.reset();
    recoverLibrary();
  }

  async function shareExport() {
    recovery.reset();
    const { data: file } = await exportFile();
    const outcome = file && (await shareSheet.shareFile(file).catch(showErrorToast));
    if (outcome?.isShared) showToast({ message: t('backup:export.partlySaved') });
  }

  return (
    <Screen
      header={header}
      footer={query.data && <RecoveryFooter state={query.data.state} onRecover={startRecovery} />}
    >
      <QueryView query={query}>
        {({ state, damagedFileName, skippedItems }) => (
          <>
            <ErrorNotice error={recovery.error ?? fileExport.error} />
            <StateMessage state={state} />
            {fileExport.data ? (
              <SkippedItems operation="export" items={fileExport.data.skippedItems} />
            ) : (
              <SkippedItems operation="recovery" items={skippedItems} />
            )}
            <RecoveryOptions
              state={state === 'ok' && !damagedFileName ? 'missing' : state}
              onRecover={startRecovery}
              onExport={shareExport}
            />
            {damagedFileName && state !== 'damaged' && (
              <Footnote
                icon="information-outline"
                message={t('keptNote', { fileName: damagedFileName })}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ explanation: { flexGrow: 0 } });
