import { useTranslation } from 'react-i18next';
import { OptionSheet } from '../../../components/overlay/OptionSheet.jsx';
import { showToast } from '../../../components/overlay/Toast.jsx';
import { useListView } from '../../../data/list/listView.js';
import { useCountText } from '../../../i18n/useCountText.js';
import { useFormatter } from '../../../i18n/useFormatter.js';
import { useFileExport } from '../../Backup/useFileExport.js';

const FORMAT_ICONS = { csv: 'table', files: 'folder-zip-outline' };

export function ExportSelectionSheet({ isVisible, activityIds, onClose }) {
  const { t } = useTranslation('list');
  const getCountText = useCountText('list');
  const { sort } = useListView();
  const { unitSystem, hasDecimalComma } = useFormatter();
  const { exportFile } = useFileExport('backup.exportList');
  const title = getCountText('selection.export.title', activityIds.length);
  const options = Object.entries(FORMAT_ICONS).map(([value, icon]) => ({
    value,
    icon,
    label: t(`selection.export.${value}`),
    caption: t(`selection.export.${value}Caption`),
  }));

  function exportSelection(format) {
    showToast({ message: t('backup:activity.preparing') });
    exportFile({ activityIds, format, sort, unitSystem, hasDecimalComma });
  }

  return (
    <OptionSheet
      isVisible={isVisible}
      title={title}
      options={options}
      onSelect={exportSelection}
      onClose={onClose}
    />
  );
}
