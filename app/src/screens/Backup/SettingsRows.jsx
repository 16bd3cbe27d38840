import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/content/ListRow.jsx';
import { useLastCopyText } from './useLastCopyText.js';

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
      <ListRow
        isDestructive
        icon="trash-can-outline"
        title={t('delete.title')}
        onPress={() => navigate('DeleteData')}
      />
    </>
  );
}
