import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/controls/Chip.jsx';
import { useListView } from '../../data/list/listView.js';
import { useFormatter } from '../../i18n/useFormatter.js';
import { useFileExport } from './useFileExport.js';

/** Exports the list, as it is filtered and sorted, as CSV. */
export function ExportListChip() {
  const { t } = useTranslation('backup');
  const { filter, sort } = useListView();
  const { unitSystem, hasDecimalComma } = useFormatter();
  const { exportFile, isExporting } = useFileExport('backup.exportList');
  return (
    <Chip
      icon="export-variant"
      label={t(isExporting ? 'list.exporting' : 'list.export')}
      isDisabled={isExporting}
      onPress={() => exportFile({ filter, sort, unitSystem, hasDecimalComma })}
    />
  );
}
