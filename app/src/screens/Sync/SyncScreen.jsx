import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/content/Card.jsx';
import { Footnote } from '../../components/content/Footnote.jsx';
import { IconTile } from '../../components/content/IconTile.jsx';
import { ListCard } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { SwitchRow } from '../../components/controls/SwitchRow.jsx';
import { NavigationBar } from '../../components/layout/NavigationBar.jsx';
import { Screen } from '../../components/layout/Screen.jsx';
import { showErrorToast } from '../../components/overlay/Toast.jsx';
import { ProgressBar } from '../../components/progress/ProgressBar.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import {
  useCreatePairingCodeMutation,
  useSetSyncEnabledMutation,
  useSyncNowMutation,
} from '../../data/sync/syncApi.js';
import { spacing } from '../../theme/tokens.js';
import { SkippedItems } from '../Backup/SkippedItems.jsx';
import { NearbyDesktops } from './NearbyDesktops.jsx';
import { PairedDevices } from './PairedDevices.jsx';
import { PairingCode } from './PairingCode.jsx';
import { useSyncStatus } from './useSyncStatus.js';

function SyncSummary({ summary: { icon, color, title, caption, message, fraction }, children }) {
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={icon} color={color} size={48} />
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} aria-live="polite" variant="title">
            {title}
          </Text>
          {Boolean(caption) && (
            <Text variant="small" color="textSecondary" isTabular>
              {caption}
            </Text>
          )}
        </View>
      </View>
      {fraction !== null && <ProgressBar fraction={fraction} label={title} />}
      <Text color="textSecondary">{message}</Text>
      {children}
    </Card>
  );
}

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

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
});
