import { useTranslation } from 'react-i18next';
import { JobProgress } from './JobProgress.jsx';

/** Shown while zone times and training load are recalculated for a new profile or zones. */
export function RecalculationProgress() {
  const { t } = useTranslation('settings');
  return <JobProgress kind="recalculation" title={t('recalculation.title')} />;
}
