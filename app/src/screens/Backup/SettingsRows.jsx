import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/content/ListRow.jsx';
import { useRecoveryStatusQuery } from '../../data/recovery/recoveryApi.js';
import { useLastCopyText } from './useLastCopyText.js';

function RecoveryRow() {
  const { t } = useTranslation('recovery');
  const { navigate } = useNavigation();
  const { state = 'ok', damagedFileName } = useRecoveryStatusQuery().data ?? {};
  if (state === 'ok' && !damagedFileName) return null;
  return (
    <ListRow
      icon="database-alert-outline"
      iconColor={state === 'ok' ? undefined : 'dangerText'}
      title={t('title')}
      caption={t(`${state}.notice`)}
      onPress={() => navigate('Recovery')}
    />
  );
}

export function BackupSettingsRows() {
  const { t } = useTranslation('backup');
  const { navigate } = useNavigation();
  return (
    <>
      <ListRow
        icon="export-variant"
        title={t('export.title')}
        caption={useLastCopyText()}
        onPress={() => navigate('ExportData')}
      />
      <ListRow icon="backup-restore" title={t('restore.row')} onPress={() => navigate('Restore')} />
      <RecoveryRow />
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t('delete.title')}
        onPress={() => navigate('DeleteData')}
      />
    </>
  );
}
