import { Text } from '@lapwing/app/src/components/content/Text.jsx';
import { Button } from '@lapwing/app/src/components/controls/Button.jsx';
import { ProgressBar } from '@lapwing/app/src/components/progress/ProgressBar.jsx';
import { EmptyState } from '@lapwing/app/src/components/status/EmptyState.jsx';
import { usePlatformAdapters } from '@lapwing/app/src/data/dependencies.js';
import { useObservableValue } from '@lapwing/app/src/data/useObservableValue.js';
import { useTranslation } from 'react-i18next';
import { CenteredCard } from './CenteredCard.jsx';

/** The next host has another port and token, so a window cannot reconnect. */
export function HostStoppedOverlay() {
  const { t } = useTranslation('desktop');
  if (useObservableValue(usePlatformAdapters().isHostConnected)) return null;
  return (
    <CenteredCard label={t('stopped.title')}>
      <EmptyState icon="power" title={t('stopped.title')} message={t('stopped.message')} />
    </CenteredCard>
  );
}

export function UploadProgress() {
  const { t } = useTranslation('desktop');
  const upload = useObservableValue(usePlatformAdapters().uploadProgress);
  if (!upload) return null;
  return (
    <CenteredCard label={t('upload.title')}>
      <Text role="heading" variant="title">
        {t('upload.title')}
      </Text>
      <Text color="textSecondary" numberOfLines={1}>
        {upload.name}
      </Text>
      <ProgressBar label={t('upload.title')} fraction={upload.fraction} />
      <Button variant="tonal" label={t('actions.cancel')} onPress={upload.cancelUpload} />
    </CenteredCard>
  );
}
