import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { TextButton } from '../../components/controls/TextButton.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { ConfirmDialog, useConfirmation } from '../../components/overlay/ConfirmDialog.jsx';
import { useUnpairDeviceMutation } from '../../data/sync/syncApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';

const PEER_ICONS = { phone: 'laptop', desktop: 'cellphone' };

function PeerRow({ peer: { id, name, pairedAtMs, lastSyncAtMs }, icon }) {
  const { t } = useTranslation('sync');
  const { formatDate } = useFormatter();
  // An old and a new phone can have the same name.
  const captionLines = [
    t('peers.paired', { date: formatDate(pairedAtMs, { style: 'date' }) }),
    lastSyncAtMs
      ? t('peers.lastSync', { time: formatDate(lastSyncAtMs, { style: 'dateTime' }) })
      : t('peers.neverSynced'),
  ];
  const [unpairDevice] = useUnpairDeviceMutation();
  const confirmation = useConfirmation(() => unpairDevice(id).unwrap());
  return (
    <>
      <ListRow
        icon={icon}
        title={name}
        caption={captionLines.join('\n')}
        trailing={
          <TextButton
            label={t('peers.unpair')}
            aria-label={t('peers.unpairNamed', { name })}
            color="dangerText"
            onPress={confirmation.open}
          />
        }
      />
      <ConfirmDialog
        isDestructive
        {...confirmation.dialogProps}
        title={t('peers.unpairTitle', { name })}
        message={t('peers.unpairMessage')}
        confirmLabel={t('peers.unpair')}
      />
    </>
  );
}

export function PairedDevices({ status: { role, peers } }) {
  const { t } = useTranslation('sync');
  return (
    <>
      <SectionLabel title={t('peers.title', { context: role })} />
      <ListCard>
        {peers.map(peer => (
          <PeerRow key={peer.id} peer={peer} icon={PEER_ICONS[role]} />
        ))}
      </ListCard>
    </>
  );
}
