import { useTranslation } from 'react-i18next';
import { JobProgress } from '../../components/progress/JobProgress.jsx';
import { useRunningTask } from '../../data/tasks.js';

/** True while activities are searched for efforts, when an effort count of 0 is not final. */
export const useIsScanning = () =>
  [useRunningTask('segmentSearch'), useRunningTask('effortScan')].some(Boolean);

export function ScanProgress() {
  const { t } = useTranslation('segments');
  return <JobProgress kind="effortScan" title={t('scanning')} />;
}
