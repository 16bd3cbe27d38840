import { EmptyState } from '@lapwing/app/src/components/status/EmptyState.jsx';
import { usePlatformAdapters } from '@lapwing/app/src/data/dependencies.js';
import { useTranslation } from 'react-i18next';
import { CenteredCard } from './CenteredCard.jsx';
import { useObservableValue } from './useObservableValue.js';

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
