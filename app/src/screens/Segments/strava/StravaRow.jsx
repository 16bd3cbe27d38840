import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/content/ListRow.jsx';
import { useOverlay } from '../../../components/overlay/useOverlay.js';
import { useGetSegmentSourceStatusQuery } from '../../../data/segments/segmentsApi.js';
import { StravaSheet } from './StravaSheet.jsx';
import { useHasConnections } from './useHasConnections.js';

export function StravaRow() {
  const { t } = useTranslation('segments');
  const { data: status } = useGetSegmentSourceStatusQuery();
  const sheet = useOverlay();
  const context = useHasConnections() ? 'desktop' : undefined;
  return (
    <>
      <ListRow
        icon="link-variant"
        title={t('strava.title')}
        value={status && t(`strava.states.${status.state}`, { context })}
        onPress={sheet.open}
      />
      {sheet.isVisible && <StravaSheet onClose={sheet.close} />}
    </>
  );
}
