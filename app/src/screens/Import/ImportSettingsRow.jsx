import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/content/ListRow.jsx';

export function ImportSettingsRow() {
  const { t } = useTranslation('import');
  const { navigate } = useNavigation();
  return (
    <ListRow
      icon="file-import-outline"
      title={t('settingsRow')}
      onPress={() => navigate('Import')}
    />
  );
}
