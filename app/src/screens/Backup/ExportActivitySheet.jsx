import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../components/overlay/OptionSheet.jsx';
import { showToast } from '../../components/overlay/Toast.jsx';
import { useRouteCommands } from '../Routes/useRouteCommands.js';
import { useFileExport } from './useFileExport.js';

/** It closes before the share sheet opens: iOS freezes if a presenting Modal is unmounted. */
export function ExportActivitySheet({ activity, ...sheetProps }) {
  const { t } = useTranslation('backup');
  const { exportFile } = useFileExport('backup.exportActivity');
  const { saveActivityAsRoute } = useRouteCommands();
  const hasRoute = activity.bounds !== null;
  const options = [
    {
      value: 'gpx',
      icon: 'map-marker-path',
      label: t('activity.gpx'),
      caption: t(hasRoute ? 'activity.gpxCaption' : 'errors.gpx_needs_route'),
      isDisabled: !hasRoute,
    },
    {
      value: 'tcx',
      icon: 'timer-outline',
      label: t('activity.tcx'),
      caption: t('activity.tcxCaption'),
    },
    {
      value: 'route',
      icon: 'directions',
      label: t('routes:detail.save'),
      caption: t('routes:detail.saveCaption'),
      isDisabled: !hasRoute,
    },
  ];

  function exportActivity(format) {
    if (format === 'route') return void saveActivityAsRoute(activity.id);
    showToast({ message: t('activity.preparing') });
    exportFile({ activityId: activity.id, format });
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('activity.title')}
      options={options}
      onSelect={exportActivity}
    />
  );
}
