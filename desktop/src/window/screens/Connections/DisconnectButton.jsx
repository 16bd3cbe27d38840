import { SwitchRow } from '@lapwing/app/src/components/controls/SwitchRow.jsx';
import { TextButton } from '@lapwing/app/src/components/controls/TextButton.jsx';
import { ConfirmDialog } from '@lapwing/app/src/components/overlay/ConfirmDialog.jsx';
import { showErrorToast } from '@lapwing/app/src/components/overlay/Toast.jsx';
import { useOverlay } from '@lapwing/app/src/components/overlay/useOverlay.js';
import {
  useCountServiceDataQuery,
  useDisconnectServiceMutation,
} from '@lapwing/app/src/data/connections/connectionsApi.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Disconnects, with the offer to delete the service's data. The offer stays while data is left. */
export function DisconnectButton({ service: { id: serviceId, isConnected } }) {
  const { t } = useTranslation('connections');
  const dialog = useOverlay();
  const [deletesData, setDeletesData] = useState(false);
  const [disconnectService, { isLoading }] = useDisconnectServiceMutation();
  const { data: countsByKind = {} } = useCountServiceDataQuery(serviceId, {
    skip: isConnected && !dialog.isVisible,
  });
  const counts = Object.entries(countsByKind)
    .filter(([, count]) => count > 0)
    .map(([kind, count]) => t(`disconnectDialog.${kind}`, { count }));
  if (!isConnected && counts.length === 0) return null;

  function openDialog() {
    setDeletesData(!isConnected);
    dialog.open();
  }

  const confirmDialog = () =>
    disconnectService({ serviceId, deletesData }).unwrap().then(dialog.close, showErrorToast);

  const name = t(`services.${serviceId}.name`);
  const deleteMessage = t('disconnectDialog.deleteMessage', { counts });
  return (
    <>
      <TextButton
        label={isConnected ? t('accounts.disconnect') : t('accounts.deleteData')}
        color="dangerText"
        onPress={openDialog}
      />
      <ConfirmDialog
        isDestructive
        isVisible={dialog.isVisible}
        isLoading={isLoading}
        title={t('disconnectDialog.title', { name, context: isConnected ? null : 'delete' })}
        message={isConnected ? t('disconnectDialog.message', { name }) : deleteMessage}
        confirmLabel={isConnected ? t('accounts.disconnect') : t('actions.delete')}
        onCancel={dialog.close}
        onConfirm={confirmDialog}
      >
        {isConnected && counts.length > 0 && (
          <SwitchRow
            title={t('disconnectDialog.deleteSwitch')}
            caption={deleteMessage}
            value={deletesData}
            onChange={setDeletesData}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
