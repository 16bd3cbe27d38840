import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/overlay/Toast.jsx';
import { usePlatformAdapters } from '../../data/dependencies.js';
import { useFileImport } from '../../data/import/useFileImport.js';
import { formatCounts } from './importStatuses.js';

/** Imports the files that other apps open, and announces an import that ends off screen. */
export function ImportWatcher() {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { incomingFiles } = usePlatformAdapters();
  const { result, importFiles } = useFileImport();
  const showImport = () => navigation.navigate('Import', { showsResult: true }, { pop: true });

  const handleFiles = useEffectEvent(files => {
    importFiles(files);
    showImport();
  });
  useEffect(() => incomingFiles?.subscribe(files => handleFiles(files)), [incomingFiles]);

  const announceResult = useEffectEvent(() => {
    if (navigation.getCurrentRoute().name === 'Import') return;
    showToast({
      message: formatCounts(result, t),
      actionLabel: t('result.view'),
      onActionPress: showImport,
      isQueued: true,
    });
  });
  useEffect(() => {
    if (result) announceResult();
  }, [result]);

  return null;
}
