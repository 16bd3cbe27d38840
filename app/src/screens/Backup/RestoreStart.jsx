import { useTranslation } from 'react-i18next';
import { Button } from '../../components/controls/Button.jsx';
import { useFilePicker } from '../../components/controls/useFilePicker.js';
import { Screen } from '../../components/layout/Screen.jsx';
import { EmptyState } from '../../components/status/EmptyState.jsx';
import { ErrorNotice } from '../../components/status/ErrorNotice.jsx';

export function RestoreStart({ header, error, isReading, onFilePicked }) {
  const { t } = useTranslation('backup');
  const { isPicking, pickFiles } = useFilePicker({ allowMultiple: false }, ([file]) =>
    onFilePicked(file),
  );
  return (
    <Screen
      header={header}
      footer={
        <Button
          label={t('restore.choose')}
          isLoading={isPicking || isReading}
          onPress={pickFiles}
        />
      }
    >
      <ErrorNotice error={error} />
      <EmptyState icon="backup-restore" title={t('restore.row')} message={t('restore.message')} />
    </Screen>
  );
}
