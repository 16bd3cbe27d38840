import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { Button } from '../../components/controls/Button.jsx';
import { BottomSheet } from '../../components/overlay/BottomSheet.jsx';
import { showErrorToast, showToast } from '../../components/overlay/Toast.jsx';
import { useOverlay } from '../../components/overlay/useOverlay.js';
import { QueryView } from '../../components/status/QueryView.jsx';
import {
  useConnectSegmentSourceMutation,
  useDisconnectSegmentSourceMutation,
  useGetSegmentSourceStatusQuery,
  useImportStarredMutation,
} from '../../data/segments/segmentsApi.js';
import { useEntitlement } from '../../data/subscription/subscriptionApi.js';
import { useCountText } from '../../i18n/useCountText.js';

/** Whether this is the desktop's window, where the Connections screen can set Strava up. */
const useHasConnections = () => useNavigation().getState().routeNames.includes('Connections');

function UnavailableActions({ hasConnections, openRoute }) {
  const { t } = useTranslation('segments');
  return (
    <>
      {hasConnections && (
        <Button label={t('strava.openConnections')} onPress={() => openRoute('Connections')} />
      )}
      <Button
        variant={hasConnections ? 'tonal' : 'primary'}
        label={t('strava.importArchive')}
        onPress={() => openRoute('Import')}
      />
    </>
  );
}

function DisconnectedActions() {
  const { t } = useTranslation('segments');
  const [connectAccount, { isLoading }] = useConnectSegmentSourceMutation();
  return (
    <Button
      label={t('strava.connect')}
      isLoading={isLoading}
      onPress={() => connectAccount().unwrap().catch(showErrorToast)}
    />
  );
}

function ConnectedActions({ openRoute, onClose }) {
  const { t } = useTranslation('segments');
  const getCountText = useCountText('segments');
  const { canEdit } = useEntitlement();
  const [importStarred, { isLoading }] = useImportStarredMutation();
  const [disconnectAccount] = useDisconnectSegmentSourceMutation();

  async function importSegments() {
    const { importedCount, failedCount } = await importStarred().unwrap();
    const sentences = [getCountText('strava.imported', importedCount)];
    if (failedCount > 0) sentences.push(getCountText('strava.failed', failedCount));
    onClose();
    showToast({ message: sentences.join(' '), tone: failedCount > 0 ? 'warning' : 'success' });
  }

  return (
    <>
      <Button
        icon={canEdit ? 'star-outline' : 'lock-outline'}
        label={t('strava.importStarred')}
        isLoading={isLoading}
        onPress={() => (canEdit ? importSegments().catch(showErrorToast) : openRoute('Paywall'))}
      />
      <Button
        variant="tonal"
        label={t('strava.disconnect')}
        onPress={() => disconnectAccount().unwrap().catch(showErrorToast)}
      />
    </>
  );
}

export function StravaSheet({ onClose }) {
  const { t } = useTranslation('segments');
  const navigation = useNavigation();
  // Access can be revoked on Strava's side, which no event announces.
  const query = useGetSegmentSourceStatusQuery(undefined, { refetchOnMountOrArgChange: true });
  const hasConnections = useHasConnections();
  const context = hasConnections ? 'desktop' : undefined;

  function openRoute(routeName) {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <BottomSheet isVisible title={t('strava.title')} onClose={onClose}>
      <QueryView query={query}>
        {({ state }) => (
          <>
            <Text color="textSecondary">{t(`strava.messages.${state}`, { context })}</Text>
            {(state === 'unavailable' || state === 'revoked') && (
              <UnavailableActions hasConnections={hasConnections} openRoute={openRoute} />
            )}
            {state === 'disconnected' && <DisconnectedActions />}
            {state === 'connected' && <ConnectedActions openRoute={openRoute} onClose={onClose} />}
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
}

export function StravaRow() {
  const { t } = useTranslation('segments');
  const { data: status } = useGetSegmentSourceStatusQuery();
  const sheet = useOverlay();
  const context = useHasConnections() ? 'desktop' : undefined;
  return (
    <>
      <ListRow
        icon="link-variant"
        title={t('strava.title')}
        value={status && t(`strava.states.${status.state}`, { context })}
        onPress={sheet.open}
      />
      {sheet.isVisible && <StravaSheet onClose={sheet.close} />}
    </>
  );
}
