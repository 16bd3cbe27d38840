import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/content/Footnote.jsx';
import { ListCard } from '../../components/content/ListRow.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { SwitchRow } from '../../components/controls/SwitchRow.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import {
  useCreatePairingCodeMutation,
  useSetSyncEnabledMutation,
  useSyncNowMutation,
} from '../../data/sync/syncApi.js';
import { SkippedItems } from '../Backup/SkippedItems.jsx';
import { NearbyDesktops } from './NearbyDesktops.jsx';
import { PairedDevices } from './PairedDevices.jsx';
import { PairingCode } from './PairingCode.jsx';
import { SyncSummary } from './SyncSummary.jsx';
import { useSyncStatus } from './useSyncStatus.js';

function SyncSwitch({ status: { role, state, peers } }) {
  const { t } = useTranslation('sync');
  const [setSyncEnabled] = useSetSyncEnabledMutation();
  const [createPairingCode] = useCreatePairingCodeMutation();

  async function changeEnabled(isEnabled) {
    await setSyncEnabled(isEnabled).unwrap();
    if (isEnabled && role === 'desktop' && peers.length === 0) await createPairingCode().unwrap();
  }

  return (
    <ListCard>
      <SwitchRow
        icon="wifi"
        title={t('switch', { context: role })}
        value={state !== 'off'}
        onChange={isEnabled => changeEnabled(isEnabled).catch(showErrorToast)}
      />
    </ListCard>
  );
}

function SyncNowButton({ isSyncing }) {
  const { t } = useTranslation('sync');
  const [syncNow, { isLoading }] = useSyncNowMutation();
  return (
    <Button
      isCompact
      variant="tonal"
      icon="sync"
      label={t('syncNow')}
      isLoading={isSyncing || isLoading}
      onPress={() => syncNow()}
    />
  );
}

function SyncContent({ status, summary }) {
  const { t } = useTranslation('sync');
  const { role, state, peers, errorCode } = status;
  const isActive = state !== 'off' && state !== 'waitingForNetwork';
  const isActivePhone = isActive && role === 'phone';
  // The desktop has unpaired this phone, or the library has moved here without its secret.
  const isPaired = peers.length > 0 && errorCode !== 'sync_not_paired';
  return (
    <>
      <SyncSwitch status={status} />
      <SyncSummary summary={summary}>
        {isActivePhone && isPaired && <SyncNowButton isSyncing={state === 'syncing'} />}
      </SyncSummary>
      <SkippedItems operation="sync" items={status.skippedItems} />
      {isActivePhone && !isPaired && <NearbyDesktops />}
      {peers.length > 0 && <PairedDevices status={status} />}
      {isActive && role === 'desktop' && <PairingCode status={status} />}
      <Footnote icon="lock-outline" message={t('privacy')} />
    </>
  );
}

export function SyncScreen() {
  const { t } = useTranslation('sync');
  const { query, summary } = useSyncStatus();
  return (
    <Screen header={<NavigationBar title={t('title')} />}>
      <QueryView query={query}>
        {status => <SyncContent status={status} summary={summary} />}
      </QueryView>
    </Screen>
  );
}
