import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/content/ListRow.jsx';
import { Text } from '../../components/content/Text.jsx';
import { SectionLabel } from '../../components/layout/SectionLabel.jsx';
import { QueryView } from '../../components/status/QueryView.jsx';
import { useListDatabaseBackupsQuery } from '../../data/recovery/recoveryApi.js';
import { useFormatter } from '../../i18n/useFormatter.js';

/** The desktop's own backups. */
export function DatabaseBackups({ onBackupPress }) {
  const { t } = useTranslation('recovery', { keyPrefix: 'backups' });
  const { formatDate } = useFormatter();
  const renderRow = ({ fileName, timeMs }) => {
    const [kind] = fileName.split('-');
    const title = formatDate(timeMs, { style: 'dateTime' });
    return (
      <ListRow
        key={fileName}
        icon="history"
        title={title}
        caption={kind !== 'daily' && t(kind)}
        onPress={() => onBackupPress(fileName)}
      />
    );
  };
  return (
    <>
      <SectionLabel title={t('title')} />
      <QueryView
        query={useListDatabaseBackupsQuery()}
        empty={<Text color="textSecondary">{t('empty')}</Text>}
      >
        {backups => <ListCard>{backups.map(renderRow)}</ListCard>}
      </QueryView>
    </>
  );
}
