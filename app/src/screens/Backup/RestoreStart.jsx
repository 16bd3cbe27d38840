import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Notice } from '../../components/Notice.jsx';
import { Screen } from '../../components/Screen.jsx';
import { getErrorText } from '../../i18n/getErrorText.js';
import { useFilePicking } from '../Import/useFilePicking.js';

export function RestoreStart({ header, error, isReading, onFilePicked }) {
  const { t } = useTranslation('backup');
  const { isPicking, pickFiles } = useFilePicking({ allowMultiple: false }, ([file]) =>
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
      {error && <Notice tone="danger" message={getErrorText(error)} />}
      <EmptyState icon="backup-restore" title={t('restore.row')} message={t('restore.message')} />
    </Screen>
  );
}
