import { useTranslation } from 'react-i18next';
import { JobProgress } from '../../components/progress/JobProgress.jsx';

export function ScanProgress() {
  const { t } = useTranslation('segments');
  return <JobProgress kind="effortScan" title={t('scanning')} />;
}
