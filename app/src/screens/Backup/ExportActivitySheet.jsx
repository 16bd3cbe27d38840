import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet.jsx';
import { ListGroup, ListRow } from '../../components/ListRow.jsx';
import { LoadingState } from '../../components/LoadingState.jsx';
import { useFileExport } from './useFileExport.js';

export function ExportActivitySheet({ activity, isVisible, onClose }) {
  const { t } = useTranslation('backup');
  const { exportFile, isExporting } = useFileExport('exportActivity');
  const hasRoute = activity.bounds !== null;
  const exportAs = format => exportFile({ activityId: activity.id, format }).then(onClose);
  return (
    <BottomSheet isVisible={isVisible} title={t('activity.title')} onClose={onClose}>
      {isExporting ? (
        <LoadingState />
      ) : (
        <ListGroup>
          <ListRow
            icon="map-marker-path"
            title={t('activity.gpx')}
            caption={t(hasRoute ? 'activity.gpxCaption' : 'errors.gpx_needs_route')}
            isDisabled={!hasRoute}
            onPress={() => exportAs('gpx')}
          />
          <ListRow
            icon="timer-outline"
            title={t('activity.tcx')}
            caption={t('activity.tcxCaption')}
            onPress={() => exportAs('tcx')}
          />
        </ListGroup>
      )}
    </BottomSheet>
  );
}
